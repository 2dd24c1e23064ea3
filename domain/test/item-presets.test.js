import {
  describeItem,
  describeItemSize,
  estimateAreaSqFt,
  findPreset,
  listPresets,
} from '../src/item-presets.js';
import { VEHICLE_CATEGORIES } from '../src/item-suggestions.js';

test.each(VEHICLE_CATEGORIES)('each %s preset is found again from its sides', (itemCategory) => {
  const presets = listPresets(itemCategory);
  expect(presets.length).toBeGreaterThan(0);
  expect(presets.map((preset) => findPreset({ ...preset, itemCategory }))).toEqual(presets);
});

test.each([
  [{}, 0],
  [{ small_box: 1 }, 1],
  [{ sofa: 1, bed: 1, large_box: 10 }, 43],
  [{ removed_object: 3 }, 0],
])('estimates %j at %d sq ft', (objectCounts, areaSqFt) => {
  expect(estimateAreaSqFt(objectCounts)).toBe(areaSqFt);
});

test.each([
  [{ itemCategory: 'vehicle', itemLengthFt: 16, itemWidthFt: 6, itemHeightFt: 4.75 }, 'Sedan'],
  [{ itemCategory: 'boat', itemLengthFt: 24 }, '24 ft boat'],
  [{ itemCategory: 'boxes', itemAreaSqFt: 15 }, 'Boxes · 15 sq ft'],
  [{ itemCategory: 'rv' }, 'RV'],
])('describes %j as %j', (item, expected) => {
  expect(describeItem(item)).toBe(expected);
});

test('describes only the sides that are known', () => {
  const item = { itemLengthFt: 24, itemWidthFt: null, itemHeightFt: 7.5 };
  expect(describeItemSize(item)).toBe('24 ft long, 7 ft 6 in high');
});
