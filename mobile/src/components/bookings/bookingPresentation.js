import { formatCalendarDate, getCalendarDate } from '@stowhood/domain/calendar-dates';
import { isReviewWindowOpen } from '@stowhood/domain/review-rules';
import { format } from 'date-fns/format';

/** The status, refined by the flags that the server computes: also "upcoming" and "pastDue". */
export function getBookingPhase({ status, isExpired, isPastDue, hasStarted }) {
  if (isExpired) return 'expired';
  if (isPastDue) return 'pastDue';
  return status === 'active' && !hasStarted ? 'upcoming' : status;
}

export function getCounterparty({ role, renter, host }) {
  return role === 'host' ? renter : host;
}

/** What the viewer pays or earns per period. */
export function getPeriodAmountCents({ role, monthlyPriceCents, totalCents }) {
  return role === 'host' ? monthlyPriceCents : totalCents;
}

export function canReviewBooking(booking) {
  return !booking.hasReviewed && isReviewWindowOpen(booking, new Date(booking.serverTime));
}

/** "Wed, Jan 13 at 9:00 AM", in the phone's time zone. */
export function formatDeadline(instant) {
  return format(instant, "EEE, MMM d 'at' h:mm\u00a0a");
}

/** The date of `instant` where the space is, like every other date of a booking. */
export function formatBookingDate(instant, { timeZone }) {
  return formatCalendarDate(getCalendarDate(instant, timeZone));
}

/** "Jan 11 – Feb 9, 2027", which wraps only at the dash. The first year is shown if it differs. */
export function formatDateRange(firstDate, lastDate) {
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const firstPattern = isSameYear ? 'MMM d' : undefined;
  return [formatCalendarDate(firstDate, firstPattern), formatCalendarDate(lastDate)]
    .map((text) => text.replaceAll(' ', '\u00a0'))
    .join(' – ');
}
