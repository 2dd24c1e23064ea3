import { findBoundsToReveal } from '../../src/screens/SearchScreen/map/findBoundsToReveal';
import { layOutPins } from '../../src/screens/SearchScreen/map/layOutPins';

// On a map 400 points wide, 0.01° is one point.
const BOUNDS = { west: 0, south: -2, east: 4, north: 2 };

test.each([
  ['a pill when it has room', 80, [{ isDot: false }, { isDot: false }]],
  ['a dot when its pill would overlap', 35, [{ isDot: true }, { isDot: false }]],
  ['stacked under the pill that would hide its dot', 5, [{ cardCount: 2 }]],
])('a second pin is %s', (_name, distancePoints, expectedPins) => {
  const cards = [0, distancePoints].map((offset, id) => ({
    id,
    monthlyPriceCents: 9000,
    approxLat: 0,
    approxLng: 1 + offset / 100,
  }));

  expect(layOutPins(cards, BOUNDS, 400)).toMatchObject(expectedPins);
});

test('the map stays still for a pin above the card', () => {
  expect(findBoundsToReveal({ lat: 1, lng: 2 }, BOUNDS, 0.5)).toBeNull();
});

test('the map pans only as far as a pin under the card needs', () => {
  const bounds = findBoundsToReveal({ lat: -1, lng: 1 }, BOUNDS, 0.5);
  expect(bounds).toMatchObject({ west: 0, south: expect.closeTo(-3.6) });
});
