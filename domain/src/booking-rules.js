import { addCalendarDays, countDaysBetween, formatCalendarDate } from './calendar-dates.js';
import { formatPrice } from './money.js';

export const REQUEST_TTL_HOURS = 48;
export const REQUEST_REMINDER_HOURS = 24;
export const MAX_START_DAYS_AHEAD = 60;
export const PERIOD_DAYS = 30;
export const RENEWAL_NOTICE_DAYS = 3;
export const RENEWAL_RETRY_DAYS = [1, 3, 7];
export const MOVE_OUT_DAYS = 7;

export const HANDOVER_KIND_LABELS = { move_in: 'Move-in', move_out: 'Move-out' };
export const HANDOVER_KINDS = Object.keys(HANDOVER_KIND_LABELS);

export const BOOKING_RULES = {
  itemDescription: { label: 'Description', minLength: 1, maxLength: 500 },
  itemValueCents: {
    label: 'Estimated value',
    min: 0,
    max: 1_000_000_000,
    isInteger: true,
    format: formatPrice,
  },
  itemLengthFt: { label: 'Length', min: 0.1, max: 200 },
  itemWidthFt: { label: 'Width', min: 0.1, max: 200 },
  itemHeightFt: { label: 'Height', min: 0.1, max: 200 },
  itemAreaSqFt: { label: 'Area', min: 0.1, max: 100_000 },
  itemPhotoIds: { maxCount: 6, maxCountMessage: 'You can add up to 6 photos.' },
  reason: { label: 'Reason', maxLength: 300 },
};

export const HANDOVER_RULES = {
  note: { label: 'Note', maxLength: 1000 },
  photoIds: { maxCount: 10, maxCountMessage: 'You can add up to 10 photos.' },
};

/** `today` is the date in the listing's time zone, here and below. */
export function getStartDateRange(today) {
  return {
    earliestStartDate: today,
    latestStartDate: addCalendarDays(today, MAX_START_DAYS_AHEAD),
  };
}

export function validateStartDate(startDate, today) {
  const { earliestStartDate, latestStartDate } = getStartDateRange(today);
  if (startDate >= earliestStartDate && startDate <= latestStartDate) return undefined;
  return `Choose a start date from ${formatCalendarDate(earliestStartDate)} to ${formatCalendarDate(latestStartDate)}.`;
}

/** The last day that the period covers. */
export function getPeriodEnd(periodStart) {
  return addCalendarDays(periodStart, PERIOD_DAYS - 1);
}

/** The end of the period that holds `today`, or of the first period before `startDate`. */
export function getCurrentPeriodEnd(startDate, today) {
  const periodIndex = Math.max(0, Math.floor(countDaysBetween(startDate, today) / PERIOD_DAYS));
  return getPeriodEnd(addCalendarDays(startDate, periodIndex * PERIOD_DAYS));
}

export function getPayoutDate(periodStart) {
  return addCalendarDays(periodStart, 1);
}

/**
 * When to retry a renewal whose attempt number `attempt` failed today, or null to stop. Retries
 * missed during an outage are skipped, but a first failure always leaves a day to fix the card.
 */
export function findNextRetryDate({ dueDate, today, attempt }) {
  const retryDates = RENEWAL_RETRY_DAYS.map((dayCount) => addCalendarDays(dueDate, dayCount));
  const nextRetryDate = retryDates.find((retryDate) => retryDate > today);
  return nextRetryDate ?? (attempt === 1 ? addCalendarDays(today, 1) : null);
}

/** The last day of a rental that is ended today. */
export function computeEndDate(paidThroughDate, today) {
  return paidThroughDate >= today ? paidThroughDate : addCalendarDays(today, MOVE_OUT_DAYS);
}

/** The host's rent for the days after the last paid period, claimable under the guarantee. */
export function computeUnpaidRentCents(monthlyPriceCents, unpaidDayCount) {
  return Math.round((monthlyPriceCents * unpaidDayCount) / PERIOD_DAYS);
}

/** The hand-over records that can be added. Move-out stays open for a week after the last day. */
export function listOpenHandoverKinds({ status, endDate }, today) {
  if (status === 'active') return ['move_in'];
  if (status === 'ending') return HANDOVER_KINDS;
  if (status === 'completed' && today <= addCalendarDays(endDate, MOVE_OUT_DAYS)) {
    return ['move_out'];
  }
  return [];
}
