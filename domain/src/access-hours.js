/** Weekly access hours: `[{ day, opensAt, closesAt }]`, with day 0 for Sunday and "HH:mm" times. */

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const ACCESS_HOURS_RULES = {
  day: { label: 'Day', min: 0, max: 6, isInteger: true },
  time: {
    label: 'Time',
    maxLength: 5,
    pattern: /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/,
    patternMessage: 'Enter a time from 00:00 to 24:00.',
  },
};

/** Checks the rules that span fields. Returns a message, or undefined when the hours are valid. */
export function validateAccessHours(accessHours) {
  if (new Set(accessHours.map(({ day }) => day)).size < accessHours.length) {
    return 'Each day can have only one set of hours.';
  }
  const invalidEntry = accessHours.find(({ opensAt, closesAt }) => closesAt <= opensAt);
  return invalidEntry && `${WEEKDAY_NAMES[invalidEntry.day]}’s hours must end after they start.`;
}

/** Joins consecutive days with equal hours: `[{ days: 'Mon–Fri', hours: '8 AM – 6 PM' }]`. */
export function formatAccessHours(accessHours) {
  const groups = [];
  for (const day of WEEKDAYS_FROM_MONDAY) {
    const entry = accessHours.find((candidate) => candidate.day === day);
    const hours = entry ? formatTimeRange(entry) : null;
    const previousGroup = groups[groups.length - 1];
    if (previousGroup?.hours === hours) previousGroup.lastDay = day;
    else groups.push({ firstDay: day, lastDay: day, hours });
  }
  return groups
    .filter(({ hours }) => hours)
    .map(({ firstDay, lastDay, hours }) => ({ days: formatDayRange(firstDay, lastDay), hours }));
}

/** "08:00" is "8 AM", "17:30" is "5:30 PM" and "24:00" is "Midnight". */
export function formatTimeOfDay(time, { showsZeroMinutes = false } = {}) {
  if (time === '00:00' || time === '24:00') return 'Midnight';
  const [hour, minute] = time.split(':');
  const minuteText = minute === '00' && !showsZeroMinutes ? '' : `:${minute}`;
  return `${Number(hour) % 12 || 12}${minuteText} ${Number(hour) < 12 ? 'AM' : 'PM'}`;
}

export function abbreviateWeekday(day) {
  return WEEKDAY_NAMES[day].slice(0, 3);
}

export function formatTimeRange({ opensAt, closesAt }) {
  if (opensAt === '00:00' && closesAt === '24:00') return 'All day';
  return `${formatTimeOfDay(opensAt)} – ${formatTimeOfDay(closesAt)}`;
}

function formatDayRange(firstDay, lastDay) {
  if (firstDay === lastDay) return abbreviateWeekday(firstDay);
  if (firstDay === 1 && lastDay === 0) return 'Every day';
  return `${abbreviateWeekday(firstDay)}–${abbreviateWeekday(lastDay)}`;
}
