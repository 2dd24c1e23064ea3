import { renderHook } from '@testing-library/react-native';
import { useMountOrder } from '../../src/platform/useMountOrder';
import { findBoundsToReveal } from '../../src/screens/SearchScreen/map/findBoundsToReveal';
import { layOutPins } from '../../src/screens/SearchScreen/map/layOutPins';

// On a map 400 points wide, 0.01° is one point.
const BOUNDS = { west: 0, south: -2, east: 4, north: 2 };

test.each([
  ['a pill when it has room', 80, false],
  ['a dot when its pill would overlap', 35, true],
  ['left out when its dot would be hidden', 5, undefined],
])('a second pin is %s', (_name, distancePoints, expectedIsDot) => {
  const cards = [0, distancePoints].map((offset, id) => ({
    id,
    monthlyPriceCents: 9000,
    approxLat: 0,
    approxLng: 1 + offset / 100,
  }));

  const secondPin = layOutPins(cards, BOUNDS, 400).find(({ card }) => card.id === 1);

  expect(secondPin?.isDot).toBe(expectedIsDot);
});

test('the map stays still for a pin above the card', () => {
  expect(findBoundsToReveal({ lat: 1, lng: 2 }, BOUNDS, 0.5)).toBeNull();
});

test('the map pans to center a pin that the card would cover', () => {
  const bounds = findBoundsToReveal({ lat: -1, lng: 2 }, BOUNDS, 0.5);
  expect(bounds).toEqual({ west: 0, south: -4, east: 4, north: 0 });
});

test('a new marker is appended after those already on the map', () => {
  const { result, rerender } = renderHook(useMountOrder, {
    initialProps: [{ key: 'a' }, { key: 'b' }],
  });

  rerender([{ key: 'c' }, { key: 'b' }, { key: 'a' }]);

  expect(result.current.map(({ key }) => key)).toEqual(['a', 'b', 'c']);
});
