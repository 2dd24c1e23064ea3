/** What each side is told, by event. No notice holds a member's name, which deletion must erase. */
import { buildAppPath } from '@stowhood/domain/app-paths';
import { PERIOD_DAYS, REQUEST_TTL_HOURS } from '@stowhood/domain/booking-rules';
import { formatCalendarDate, fromUtcDate, getCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatPrice } from '@stowhood/domain/money';
import { computeTotalCents } from '@stowhood/domain/pricing';
import { getPartyId } from './booking-state.js';

const PAYMENT_NOTICES = ['renew', 'fail_renewal', 'fail_retry', 'renewal_notice', 'refund'];

const NOTICE_BUILDERS = {
  request: ({ space, startDate }) => ({
    renter: [
      'Request sent',
      `The host of ${space} has ${REQUEST_TTL_HOURS} hours to answer. You pay only if they approve.`,
    ],
    host: [
      'New booking request',
      `A neighbor would like ${space} from ${startDate}. Answer within ${REQUEST_TTL_HOURS} hours.`,
    ],
  }),
  request_reminder: ({ space }) => ({
    host: [
      'A request expires soon',
      `You have less than a day to answer the request for ${space}.`,
    ],
  }),
  // A host caused the decline, or is told of the takedown that did.
  decline: ({ space, reason }) => ({
    renter: [
      'Request declined',
      `Your request for ${space} was declined. You weren’t charged. ${reason}`,
    ],
  }),
  withdraw: ({ space, reason }) => ({
    renter: [
      'Request withdrawn',
      `Your request for ${space} was withdrawn. You weren’t charged. ${reason}`,
    ],
    host: ['Request withdrawn', `The request for ${space} was withdrawn. ${reason}`],
  }),
  expire: ({ space }) => ({
    renter: ['Request expired', `The host of ${space} didn’t answer in time. You weren’t charged.`],
    host: [
      'Request expired',
      `A request for ${space} expired after ${REQUEST_TTL_HOURS} hours without an answer.`,
    ],
  }),
  activate: ({ space, startDate, total, rent }) => ({
    renter: [
      'You’re booked',
      `${space} is yours from ${startDate}. We charged ${total}, and you can now see the address.`,
    ],
    host: [
      'Booking confirmed',
      `${space} is booked from ${startDate}. You earn ${rent} every ${PERIOD_DAYS} days.`,
    ],
  }),
  fail_first_charge: ({ space, reason }) => ({
    renter: [
      'Booking cancelled',
      `Your payment for ${space} didn’t go through. Change your card and request again. ${reason}`,
    ],
    host: ['Booking cancelled', `The renter’s payment for ${space} didn’t go through. ${reason}`],
  }),
  renewal_notice: ({ space, total, nextChargeDate }) => ({
    renter: [
      'Your rental renews soon',
      `We’ll charge ${total} for ${space} on ${nextChargeDate}. Moving out? End the rental before then.`,
    ],
  }),
  renew: ({ space, total, rent, paidThroughDate }) => ({
    renter: [
      'Payment received',
      `We charged ${total} for ${space}. You’re paid through ${paidThroughDate}.`,
    ],
    host: [
      'Rental renewed',
      `${space} is paid through ${paidThroughDate}. Your ${rent} payout is scheduled.`,
    ],
  }),
  fail_renewal: (values) => ({
    ...NOTICE_BUILDERS.fail_retry(values),
    host: [
      'A payment is late',
      `The renewal of ${values.space} didn’t go through. We’ll try again on ${values.nextChargeDate}.`,
    ],
  }),
  fail_retry: ({ space, total, nextChargeDate, reason }) => ({
    renter: [
      'Payment failed',
      `We couldn’t charge ${total} for ${space}. Pay now, or we’ll try again on ${nextChargeDate}. ${reason}`,
    ],
  }),
  exhaust_retries: ({ space, endDate, reason }) => ({
    renter: [
      'Your rental is ending',
      `We couldn’t collect the payment for ${space}. Please move out by ${endDate}. ${reason}`,
    ],
    host: [
      'A rental is ending unpaid',
      `The renter of ${space} must move out by ${endDate}. You can claim the unpaid days under the host guarantee.`,
    ],
  }),
  end: ({ space, endDate, reason }) => ({
    renter: [
      'Your rental is ending',
      `Your rental of ${space} won’t renew. Please move out by ${endDate}. ${reason}`,
    ],
    host: ['A rental is ending', `The rental of ${space} ends on ${endDate}.`],
  }),
  cancel: ({ space, total, reason }) => ({
    renter: [
      'Booking cancelled',
      `The host cancelled your booking of ${space}. You get all ${total} back. ${reason}`,
    ],
    host: [
      'Booking cancelled',
      `You cancelled the booking of ${space}. The renter is refunded, and there is no payout.`,
    ],
  }),
  refund: ({ space, total }) => ({
    renter: ['Refund sent', `We sent ${total} for ${space} back to your card.`],
  }),
  complete: ({ space }) => ({
    renter: [
      'How was your rental?',
      `Your rental of ${space} is complete. Leave a review for your host.`,
    ],
    host: [
      'How was your renter?',
      `The rental of ${space} is complete, and its spot is free again. Leave a review for your renter.`,
    ],
  }),
};

/** Returns the arguments of `notifyUser` for each side that `noticeName` concerns. */
export function buildBookingNotices(noticeName, booking, reason) {
  const textsByRole = NOTICE_BUILDERS[noticeName]?.(formatNoticeValues(booking, reason)) ?? {};
  return Object.entries(textsByRole).map(([role, [title, body]]) => ({
    userId: getPartyId(booking, role),
    topic: PAYMENT_NOTICES.includes(noticeName) ? 'payments' : 'bookings',
    title,
    body: body.trim(),
    path: buildAppPath('rental', booking.id),
  }));
}

function formatNoticeValues(booking, reason) {
  const { nextChargeAt, timeZone } = booking;
  const formatColumn = (date) => date && formatCalendarDate(fromUtcDate(date));
  return {
    space: `“${booking.listingTitle}”`,
    reason: reason ? `Reason: ${reason}` : '',
    total: formatPrice(computeTotalCents(booking)),
    rent: formatPrice(booking.monthlyPriceCents),
    startDate: formatColumn(booking.startDate),
    endDate: formatColumn(booking.endDate),
    paidThroughDate: formatColumn(booking.paidThroughDate),
    nextChargeDate: nextChargeAt && formatCalendarDate(getCalendarDate(nextChargeAt, timeZone)),
  };
}
