import { fromUtcDate, getCalendarDate } from '@stowhood/domain/calendar-dates';

/** The Booking columns that `computeBookingState` reads. */
export const BOOKING_STATE_SELECT = {
  status: true,
  timeZone: true,
  startDate: true,
  expiresAt: true,
  nextChargeAt: true,
  paymentFailureReason: true,
};

export function isDue(deadline, now) {
  return deadline !== null && deadline <= now;
}

export function getBookingRole(booking, userId) {
  return booking.hostId === userId ? 'host' : 'renter';
}

/** Null for the actor "system". */
export function getPartyId(booking, role) {
  return { renter: booking.renterId, host: booking.hostId }[role] ?? null;
}

/** What the guards of the lifecycle table read, as of `now`. */
export function computeBookingState(booking, now) {
  const { status } = booking;
  const today = getCalendarDate(now, booking.timeZone);
  return {
    status,
    today,
    isExpired: status === 'expired' || isDue(booking.expiresAt, now),
    hasStarted: today >= fromUtcDate(booking.startDate),
    isPastDue: status === 'active' && booking.paymentFailureReason !== null,
    // Starting a renewal clears nextChargeAt, and its result sets it again.
    isChargePending: status === 'approved' || (status === 'active' && !booking.nextChargeAt),
  };
}
