import { milliseconds } from 'date-fns/milliseconds';
import { formatListTime, formatTimeLeft } from '../src/relative-times.js';

test.each([
  ['2027-01-11T00:05:00', '12:05 AM'],
  ['2027-01-10T23:59:00', 'Yesterday'],
  ['2027-01-05T12:00:00', 'Tuesday'],
  ['2027-01-04T12:00:00', 'Jan 4'],
  ['2026-12-28T12:00:00', 'Dec 28, 2026'],
])('on January 11, %s is listed as "%s"', (instant, expected) => {
  expect(formatListTime(instant, new Date('2027-01-11T09:00:00'))).toBe(expected);
});

test.each([
  [{ hours: 48 }, '48h left'],
  [{ hours: 3, minutes: 12 }, '3h 12m left'],
  [{ seconds: 1 }, '1m left'],
  [{ seconds: 0 }, 'Time is up'],
])('%j remaining reads "%s"', (duration, expected) => {
  expect(formatTimeLeft(milliseconds(duration))).toBe(expected);
});
