import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatPrice } from '@stowhood/domain/money';

/**
 * How each lifecycle event is offered. `describeEffect(booking)` is shown before it is sent.
 * An action with `reasonSuggestions` also asks a host for an optional reason.
 */
export const BOOKING_ACTIONS = {
  approve: {
    label: 'Approve',
    variant: 'primary',
    title: 'Approve this request?',
    confirmLabel: 'Approve request',
    cancelLabel: 'Not yet',
    successMessage: 'Approved. Your payout is scheduled.',
    describeEffect: describeApproval,
  },
  decline: {
    label: 'Decline',
    variant: 'secondary',
    title: 'Decline this request?',
    confirmLabel: 'Decline request',
    successMessage: 'Request declined.',
    reasonSuggestions: ['It won’t fit.', 'The dates don’t work.', 'I can’t store that item.'],
    describeEffect: ({ renter }) =>
      `${renter.displayName} won’t be charged and won’t see your address.`,
  },
  withdraw: {
    label: 'Withdraw request',
    variant: 'danger',
    title: 'Withdraw your request?',
    confirmLabel: 'Withdraw',
    cancelLabel: 'Keep request',
    successMessage: 'Request withdrawn.',
    describeEffect: ({ host }) => `We’ll tell ${host.displayName}, and you won’t be charged.`,
  },
  pay: {
    label: 'Pay now',
    variant: 'primary',
    title: 'Pay now?',
    confirmLabel: 'Charge my card',
    cancelLabel: 'Not yet',
    successMessage: 'Payment received. Thank you!',
    describeEffect: ({ totalCents }) =>
      `We’ll charge ${formatPrice(totalCents)} to your default card.`,
  },
  end: {
    label: 'End rental',
    variant: 'danger',
    title: 'End this rental?',
    confirmLabel: 'End rental',
    cancelLabel: 'Keep rental',
    successMessage: 'The rental won’t renew.',
    reasonSuggestions: ['I need the space back.', 'The rules weren’t followed.'],
    describeEffect: describeEnding,
  },
  cancel: {
    label: 'Cancel and refund',
    variant: 'danger',
    title: 'Cancel this booking?',
    confirmLabel: 'Cancel and refund',
    successMessage: 'Booking cancelled.',
    reasonSuggestions: ['The renter asked me to.', 'The space is no longer free.'],
    describeEffect: ({ renter, totalCents, monthlyPriceCents }) =>
      `${renter.displayName} gets all ${formatPrice(totalCents)} back, and you give up your ${formatPrice(monthlyPriceCents)} payout. This can’t be undone.`,
  },
};

function describeApproval({
  renter,
  monthlyPriceCents,
  startDateIfApproved,
  competingRequestCount,
}) {
  const effect = `We’ll charge ${renter.displayName} now and share your address. The rental starts on ${formatCalendarDate(startDateIfApproved)}, and you earn ${formatPrice(monthlyPriceCents)} every ${PERIOD_DAYS} days.`;
  if (!competingRequestCount) return effect;
  const requests = competingRequestCount === 1 ? 'request' : `${competingRequestCount} requests`;
  return `${effect} This fills the space, so we’ll decline the other ${requests}.`;
}

function describeEnding({ role, renter, endDateIfEnded, isChargePending }) {
  const subject = role === 'host' ? `${renter.displayName} has` : 'You have';
  const billing = isChargePending
    ? `A payment is under way: if it goes through, the rental runs until those ${PERIOD_DAYS} days are over.`
    : 'There are no more charges, and paid days aren’t refunded.';
  return `${subject} until ${formatCalendarDate(endDateIfEnded)} to move out. ${billing} This can’t be undone.`;
}
