import {
  buildBoundsAround,
  computeDistanceMeters,
  containsPoint,
  formatDistance,
  getBoundsCenter,
  normalizeBounds,
  projectToMercator,
} from '../src/geo.js';

const CHICAGO = { lat: 41.8781, lng: -87.6298 };
const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const ALEUTIAN_BOUNDS = { west: 172, south: 50, east: -168, north: 56 };

test('measures the great-circle distance between two cities', () => {
  expect(computeDistanceMeters(CHICAGO, NEW_YORK) / 1000).toBeCloseTo(1144, 0);
});

test.each([
  [20, '0.1 mi'],
  [650, '0.4 mi'],
  [19_500, '12 mi'],
  [2_000_000, '1,243 mi'],
])('formats %d meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test('projects a pole to a finite coordinate', () => {
  expect(projectToMercator({ lat: 90, lng: 0 }).y).toBeCloseTo(271.66, 2);
});

test('finds the center of bounds that cross the antimeridian', () => {
  expect(getBoundsCenter(ALEUTIAN_BOUNDS)).toEqual({ lat: 53, lng: -178 });
});

test.each([
  [175, true],
  [-170, true],
  [0, false],
])('bounds across the antimeridian contain longitude %d: %s', (lng, expected) => {
  expect(containsPoint(ALEUTIAN_BOUNDS, { lat: 52, lng })).toBe(expected);
});

test('normalizes bounds wider than the world to the whole world', () => {
  const bounds = normalizeBounds({ west: -300, south: -95, east: 200, north: 95 });
  expect(bounds).toEqual({ west: -180, south: -90, east: 180, north: 90 });
});

test('builds bounds that reach the radius from the center', () => {
  const { east } = buildBoundsAround(CHICAGO, 1000);
  expect(computeDistanceMeters(CHICAGO, { ...CHICAGO, lng: east })).toBeCloseTo(1000, 0);
});
