import { countDaysBetween } from '@stowhood/domain/calendar-dates';

const DATE_FIELD_BY_KIND = { move_in: 'startDate', move_out: 'endDate' };
const MAX_DAYS_FROM_MOVE = 3;

/** True when the viewer has a record to confirm, or none of their own for a move around today. */
export function isHandoverDue(booking) {
  const isAroundToday = (kind) =>
    Math.abs(countDaysBetween(booking.today, booking[DATE_FIELD_BY_KIND[kind]])) <=
    MAX_DAYS_FROM_MOVE;
  return (
    booking.handovers.some(({ canConfirm }) => canConfirm) ||
    booking.openHandoverKinds.some(isAroundToday)
  );
}
