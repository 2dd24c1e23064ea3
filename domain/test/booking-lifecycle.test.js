import {
  BOOKING_STATUS_GROUPS,
  BOOKING_TRANSITIONS,
  listBookingActions,
} from '../src/booking-lifecycle.js';
import { computeEndDate, findNextRetryDate, getCurrentPeriodEnd } from '../src/booking-rules.js';

test.each([
  ['host', 'requested', {}, ['approve', 'decline']],
  ['host', 'requested', { isExpired: true }, []],
  ['renter', 'requested', {}, ['withdraw']],
  ['renter', 'approved', {}, []],
  ['host', 'active', { hasStarted: false }, ['end', 'cancel']],
  ['renter', 'active', { hasStarted: false }, ['end']],
  ['host', 'active', { hasStarted: true, isPastDue: true }, ['end']],
  ['renter', 'active', { isPastDue: true }, ['pay', 'end']],
  ['renter', 'active', { isPastDue: true, isChargePending: true }, ['end']],
  ['host', 'ending', { hasStarted: true }, []],
])('the %s of a booking that is %s with %j may %j', (role, status, flags, expectedActions) => {
  expect(listBookingActions({ role, status, ...flags })).toEqual(expectedActions);
});

test('no transition leaves a past status', () => {
  expect(
    BOOKING_TRANSITIONS.filter(({ from }) => BOOKING_STATUS_GROUPS.past.includes(from)),
  ).toEqual([]);
});

test('a status and an event select at most one transition', () => {
  const keys = BOOKING_TRANSITIONS.map(({ from, event }) => `${from} ${event}`);

  expect(new Set(keys).size).toBe(keys.length);
});

test.each([
  [1, '2027-02-10', '2027-02-11'],
  [2, '2027-02-11', '2027-02-13'],
  [2, '2027-02-14', '2027-02-17'],
  [4, '2027-02-17', null],
  [1, '2027-02-20', '2027-02-21'],
])(
  'after attempt %i fails on %s, a renewal due Feb 10 is retried on %s',
  (attempt, today, expectedDate) => {
    expect(findNextRetryDate({ dueDate: '2027-02-10', today, attempt })).toBe(expectedDate);
  },
);

test.each([
  ['2027-02-09', '2027-02-09'],
  ['2027-02-10', '2027-02-17'],
])('a rental paid through Feb 9 and ended on %s lasts until %s', (today, expectedDate) => {
  expect(computeEndDate('2027-02-09', today)).toBe(expectedDate);
});

test.each([
  ['2027-01-01', '2027-02-09'],
  ['2027-02-09', '2027-02-09'],
  ['2027-02-10', '2027-03-11'],
])('on %s the current period of a rental from Jan 11 ends on %s', (today, expectedDate) => {
  expect(getCurrentPeriodEnd('2027-01-11', today)).toBe(expectedDate);
});
