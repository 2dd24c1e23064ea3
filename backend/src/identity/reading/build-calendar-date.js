import { isExists } from 'date-fns/isExists';

/** Returns "yyyy-MM-dd", or null when there is no such date. `month` and `day` have two digits. */
export function buildCalendarDate({ year, month, day }) {
  return isExists(Number(year), Number(month) - 1, Number(day)) ? `${year}-${month}-${day}` : null;
}
