import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import {
  formatBookingDate,
  formatDeadline,
  getBookingPhase,
} from '../../components/bookings/bookingPresentation';

const EVENT_STEPS = {
  request: { title: 'Requested', state: 'done' },
  approve: { title: 'Approved by the host', state: 'done' },
  activate: { title: 'First payment made', state: 'done' },
  end: { title: 'Notice given', state: 'done' },
  complete: { title: 'Completed', state: 'done' },
  decline: { title: 'Declined', state: 'failed' },
  withdraw: { title: 'Withdrawn', state: 'failed' },
  expire: { title: 'Expired without an answer', state: 'failed' },
  fail_first_charge: { title: 'First payment failed', state: 'failed' },
  exhaust_retries: { title: 'Ended for non-payment', state: 'failed' },
  cancel: { title: 'Cancelled by the host', state: 'failed' },
};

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
    .filter(({ event }) => event in EVENT_STEPS)
    .map(({ event, actor, createdAt }) => {
      const { title, state } = EVENT_STEPS[event];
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
