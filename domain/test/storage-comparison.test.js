import { compareWithSelfStorage, estimateSelfStorageCents } from '../src/storage-comparison.js';

const GARAGE = { spaceType: 'garage', areaSqFt: 200, monthlyPriceCents: 10_000 };

test.each([
  [24.9, null],
  [25, 3961],
  [75, 7507],
  [200, 14_065],
  [900, 14_065],
])('estimates a unit of %d sq ft at %j cents', (areaSqFt, expectedCents) => {
  expect(estimateSelfStorageCents(areaSqFt)).toBe(expectedCents);
});

test('compares the price including the fee', () => {
  expect(compareWithSelfStorage(GARAGE)).toMatchObject({
    totalCents: 11_000,
    selfStorageCents: 14_100,
    savingCents: 3100,
  });
});

test('claims no saving when the fee makes the space cost more', () => {
  expect(compareWithSelfStorage({ ...GARAGE, monthlyPriceCents: 13_500 }).savingCents).toBe(0);
});

test('names the largest unit as the basis for a larger space', () => {
  expect(compareWithSelfStorage({ ...GARAGE, areaSqFt: 400 }).unitAreaSqFt).toBe(200);
});

test.each([
  ['an open-air space', { spaceType: 'driveway' }],
  ['a space under 25 sq ft', { areaSqFt: 24 }],
])('does not compare %s', (_name, changes) => {
  expect(compareWithSelfStorage({ ...GARAGE, ...changes })).toBeNull();
});
