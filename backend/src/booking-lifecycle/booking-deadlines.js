/** Builds the Booking columns that hold dates and deadlines. */
import {
  computeEndDate,
  getPeriodEnd,
  RENEWAL_NOTICE_DAYS,
  REQUEST_REMINDER_HOURS,
  REQUEST_TTL_HOURS,
} from '@stowhood/domain/booking-rules';
import {
  addCalendarDays,
  fromUtcDate,
  getStartOfDay,
  toUtcDate,
} from '@stowhood/domain/calendar-dates';
import { addHours } from 'date-fns/addHours';

export const NO_DEADLINES = {
  remindAt: null,
  expiresAt: null,
  renewalNoticeAt: null,
  nextChargeAt: null,
  completesAt: null,
};

export function buildRequestDeadlines(now) {
  return {
    remindAt: addHours(now, REQUEST_REMINDER_HOURS),
    expiresAt: addHours(now, REQUEST_TTL_HOURS),
  };
}

/** For a booking that is ended `today`. */
export function buildEndingDeadlines(booking, today) {
  return buildEndDateColumns(booking, computeEndDate(fromUtcDate(booking.paidThroughDate), today));
}

/** For a booking whose period from `periodStart` has just been paid. */
export function buildPaidPeriodDeadlines(booking, periodStart) {
  const periodEnd = getPeriodEnd(periodStart);
  const paidThroughDate = toUtcDate(periodEnd);
  if (booking.status === 'ending') {
    const isExtended = paidThroughDate > booking.endDate;
    return { paidThroughDate, ...(isExtended && buildEndDateColumns(booking, periodEnd)) };
  }

  const renewalDate = addCalendarDays(periodEnd, 1);
  const noticeDate = addCalendarDays(renewalDate, -RENEWAL_NOTICE_DAYS);
  return {
    paidThroughDate,
    renewalNoticeAt: getStartOfDay(noticeDate, booking.timeZone),
    nextChargeAt: getStartOfDay(renewalDate, booking.timeZone),
  };
}

function buildEndDateColumns(booking, endDate) {
  return {
    endDate: toUtcDate(endDate),
    completesAt: getStartOfDay(addCalendarDays(endDate, 1), booking.timeZone),
  };
}
