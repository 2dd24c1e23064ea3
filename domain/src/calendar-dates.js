/** A calendar date is a "yyyy-MM-dd" string, so two of them compare with `<` and `===`. */
import { TZDateMini } from '@date-fns/tz/date/mini';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const DATE_FIELDS = { year: 'numeric', month: '2-digit', day: '2-digit' };

const formatsByTimeZone = {};

/** UTC midnight of `calendarDate`, which is how Prisma represents a DATE column. */
export function toUtcDate(calendarDate) {
  return new Date(`${calendarDate}T00:00:00Z`);
}

/** The inverse of `toUtcDate`. Null stays null. */
export function fromUtcDate(date) {
  return date && date.toISOString().slice(0, 10);
}

/** Midnight of `calendarDate` in the device's time zone, for date pickers. */
export function toLocalDate(calendarDate) {
  return parseISO(calendarDate);
}

export function fromLocalDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** The date in `timeZone` at `instant`. */
export function getCalendarDate(instant, timeZone) {
  formatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', { ...DATE_FIELDS, timeZone });
  const [month, day, year] = formatsByTimeZone[timeZone].format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/**
 * The instant at which `calendarDate` begins in `timeZone`. Not for the app: TZDate needs Intl's
 * `timeZoneName: 'longOffset'`, which Hermes lacks.
 */
export function getStartOfDay(calendarDate, timeZone) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(new TZDateMini(year, month - 1, day, timeZone).getTime());
}

export function addCalendarDays(calendarDate, dayCount) {
  return fromUtcDate(new Date(toUtcDate(calendarDate).getTime() + dayCount * millisecondsInDay));
}

/** Negative when `laterDate` is the earlier one. */
export function countDaysBetween(earlierDate, laterDate) {
  return (toUtcDate(laterDate) - toUtcDate(earlierDate)) / millisecondsInDay;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** "Jan 11, 2027" by default, whatever the device's time zone. `pattern` is a date-fns format. */
export function formatCalendarDate(calendarDate, pattern = 'MMM d, yyyy') {
  return format(toLocalDate(calendarDate), pattern);
}
