import { REQUEST_TTL_HOURS } from '@stowhood/domain/booking-rules';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatPrice } from '@stowhood/domain/money';
import {
  formatDateRange,
  formatDeadline,
  getBookingPhase,
} from '../../components/bookings/bookingPresentation';

/** Each returns `[title, message]` for the booking's phase, by the viewer's role. */
const DESCRIBERS = {
  requested: ({ expiresAt, startDateIfApproved }) => ({
    renter: [
      'Waiting for the host',
      `They have until ${formatDeadline(expiresAt)}. You pay only if they approve.`,
    ],
    host: [
      'New request',
      `The rental would start on ${formatLongDate(startDateIfApproved)}. Answer by ${formatDeadline(expiresAt)}.`,
    ],
  }),
  approved: () => ({
    renter: ['Confirming your payment', 'The host approved. We’ll tell you when the bank answers.'],
    host: ['Confirming the payment', 'The spot is held. We’ll tell you when the bank answers.'],
  }),
  upcoming: ({ startDate }) => ({
    renter: ['You’re booked', `Move in from ${formatLongDate(startDate)}.`],
    host: ['Your space is booked', `Your renter moves in from ${formatLongDate(startDate)}.`],
  }),
  active: ({ paidThroughDate }) => ({
    renter: ['The space is yours', `You’re paid through ${formatLongDate(paidThroughDate)}.`],
    host: ['Your space is rented', `It’s paid through ${formatLongDate(paidThroughDate)}.`],
  }),
  pastDue: ({ nextChargeDate }) => {
    const retry = nextChargeDate
      ? `We’ll try again on ${formatLongDate(nextChargeDate)}.`
      : 'We’re trying again now.';
    return {
      renter: ['Your payment failed', `${retry} The rental ends if it stays unpaid.`],
      host: [
        'A payment is late',
        `${retry} You can claim any days left unpaid under the host guarantee.`,
      ],
    };
  },
  ending: ({ endDate }) => ({
    renter: ['Your rental is ending', `Move out by ${formatLongDate(endDate)}.`],
    host: ['This rental is ending', `Your renter moves out by ${formatLongDate(endDate)}.`],
  }),
  completed: ({ startDate, endDate }) => {
    const description = ['Rental complete', formatDateRange(startDate, endDate)];
    return { renter: description, host: description };
  },
  declined: () => describeUnpaidOutcome('Request declined'),
  expired: () => ({
    renter: [
      'Request expired',
      `The host didn’t answer in ${REQUEST_TTL_HOURS} hours. You weren’t charged.`,
    ],
    host: ['Request expired', `Requests close after ${REQUEST_TTL_HOURS} hours without an answer.`],
  }),
  cancelled: ({ closeEvent, totalCents }) => {
    if (closeEvent === 'withdraw') return describeUnpaidOutcome('Request withdrawn');
    if (closeEvent === 'fail_first_charge') return describeUnpaidOutcome('Booking cancelled');
    return {
      renter: [
        'Booking cancelled',
        `The host cancelled. You get all ${formatPrice(totalCents)} back.`,
      ],
      host: ['Booking cancelled', 'The renter is refunded in full, and there is no payout.'],
    };
  },
};

export function describeStatus(booking) {
  const [title, message] = DESCRIBERS[getBookingPhase(booking)](booking)[booking.role];
  return { title, message };
}

function describeUnpaidOutcome(title) {
  return { renter: [title, 'You weren’t charged.'], host: [title, 'The renter wasn’t charged.'] };
}

function formatLongDate(calendarDate) {
  return formatCalendarDate(calendarDate, 'EEEE, MMM d');
}
