import { daysInWeek, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function formatClockTime(instant) {
  return format(instant, 'h:mm a');
}

/** "Today", "Yesterday", "Monday", "Jan 4" or "Dec 28, 2026". */
export function formatRelativeDay(instant, now = new Date()) {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < daysInWeek) return format(instant, 'EEEE');
  return format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "47h 12m left", rounded up to the minute. */
export function formatTimeLeft(remainingMs) {
  if (remainingMs <= 0) return 'Time is up';
  const minuteCount = Math.ceil(remainingMs / millisecondsInMinute);
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  return [hours > 0 && `${hours}h`, minutes > 0 && `${minutes}m`, 'left'].filter(Boolean).join(' ');
}

/** The time for today, and the day otherwise. */
export function formatListTime(instant, now = new Date()) {
  const isToday = differenceInCalendarDays(now, instant) === 0;
  return isToday ? formatClockTime(instant) : formatRelativeDay(instant, now);
}
