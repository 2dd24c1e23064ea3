import { BOOKING_TIMELINE_STEPS } from '@stowhood/domain/booking-timeline';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import {
  formatBookingDate,
  formatDeadline,
  getBookingPhase,
} from '../../components/bookings/bookingPresentation';

/** The Timeline steps of a booking, past and future. Renewals are left to the payment history. */
export function buildTimelineSteps(booking) {
  const futureSteps = listFutureSteps(booking).map((step, index) => ({
    ...step,
    state: index === 0 ? 'current' : 'upcoming',
  }));
  return [...listPastSteps(booking), ...futureSteps];
}

function listPastSteps(booking) {
  return booking.timeline
    .filter(({ event }) => event in BOOKING_TIMELINE_STEPS)
    .map(({ event, actor, createdAt }) => {
      const { title, state } = BOOKING_TIMELINE_STEPS[event];
      return {
        title: event === 'end' ? `${title} by the ${actor}` : title,
        detail: formatBookingDate(createdAt, booking),
        state,
      };
    });
}

function listFutureSteps(booking) {
  const { startDate, startDateIfApproved, endDate, expiresAt } = booking;
  const payment = { title: 'First payment', detail: 'Charged on approval' };
  const moveIn = {
    title: 'Move in',
    detail: `From ${formatCalendarDate(startDateIfApproved ?? startDate)}`,
  };
  const moveOut = {
    title: 'Move out',
    detail: endDate ? `By ${formatCalendarDate(endDate)}` : 'Either of you can end it at any time',
  };

  switch (getBookingPhase(booking)) {
    case 'requested':
      return [
        { title: 'Host’s answer', detail: `By ${formatDeadline(expiresAt)}` },
        payment,
        moveIn,
      ];
    case 'approved':
      return [payment, moveIn];
    case 'upcoming':
      return [moveIn, moveOut];
    case 'active':
    case 'pastDue':
      return [{ title: 'In storage', detail: `Since ${formatCalendarDate(startDate)}` }, moveOut];
    case 'ending':
      return [moveOut, { title: 'Review each other' }];
    default:
      return [];
  }
}
