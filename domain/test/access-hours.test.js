import { formatAccessHours, validateAccessHours } from '../src/access-hours.js';

function buildHours(days, opensAt = '08:00', closesAt = '18:00') {
  return days.map((day) => ({ day, opensAt, closesAt }));
}

describe('formatAccessHours', () => {
  test('joins consecutive days with equal hours, starting on Monday', () => {
    const accessHours = [...buildHours([0, 6], '10:30', '12:00'), ...buildHours([1, 2, 3, 4, 5])];

    expect(formatAccessHours(accessHours)).toEqual([
      { days: 'Mon–Fri', hours: '8 AM – 6 PM' },
      { days: 'Sat–Sun', hours: '10:30 AM – 12 PM' },
    ]);
  });

  test('does not join across a closed day', () => {
    expect(formatAccessHours(buildHours([1, 3])).map(({ days }) => days)).toEqual(['Mon', 'Wed']);
  });

  test('names a whole week and a whole day', () => {
    expect(formatAccessHours(buildHours([0, 1, 2, 3, 4, 5, 6], '00:00', '24:00'))).toEqual([
      { days: 'Every day', hours: 'All day' },
    ]);
  });
});

describe('validateAccessHours', () => {
  test('accepts hours that end at midnight', () => {
    expect(validateAccessHours(buildHours([1], '23:30', '24:00'))).toBeUndefined();
  });

  test('names the day whose hours do not end after they start', () => {
    expect(validateAccessHours(buildHours([2], '09:00', '09:00'))).toMatch(/^Tuesday/);
  });

  test('refuses a repeated day', () => {
    expect(validateAccessHours(buildHours([1, 1]))).toMatch(/only one/);
  });
});
