import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getStartOfDay,
} from '../src/calendar-dates.js';

fc.configureGlobal({ seed: 1, numRuns: 300 });
const DAYLIGHT_SAVING_DATES = ['2027-03-14', '2027-03-15', '2027-11-07', '2027-11-08'];
const dates = fc.oneof(
  fc.constantFrom(...DAYLIGHT_SAVING_DATES),
  fc.nat(1500).map((dayCount) => addCalendarDays('2027-01-01', dayCount)),
);
const timeZones = fc.constantFrom(
  'America/New_York',
  'America/Phoenix',
  'America/Adak',
  'Pacific/Honolulu',
  'Pacific/Guam',
);

test('a day starts one millisecond after the previous day’s last instant', () => {
  fc.assert(
    fc.property(dates, timeZones, (date, timeZone) => {
      const start = getStartOfDay(date, timeZone);
      expect(getCalendarDate(start, timeZone)).toBe(date);
      expect(getCalendarDate(start - 1, timeZone)).toBe(addCalendarDays(date, -1));
    }),
  );
});

test('a date is found without the timeZoneName option, which Hermes supports only in part', () => {
  const createFormat = jest.spyOn(Intl, 'DateTimeFormat');

  getCalendarDate('2027-03-15T05:00:00Z', 'America/Boise');

  expect(createFormat.mock.lastCall[1]).not.toHaveProperty('timeZoneName');
  createFormat.mockRestore();
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
      expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('adding days counts a leap day', () => {
  expect(addCalendarDays('2028-02-01', 30)).toBe('2028-03-02');
});

test.each(['America/New_York', 'Asia/Tokyo'])(
  'a Honolulu date reads the same on a device in %s',
  (deviceTimeZone) => {
    const script = `
    import { formatCalendarDate, getCalendarDate, getStartOfDay } from '@stowhood/domain/calendar-dates';
    const date = getCalendarDate('2027-03-15T05:00:00Z', 'Pacific/Honolulu');
    console.log(formatCalendarDate(date), getStartOfDay(date, 'Pacific/Honolulu').toISOString());`;

    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      env: { TZ: deviceTimeZone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe('Mar 14, 2027 2027-03-14T10:00:00.000Z');
  },
);
