import fc from 'fast-check';
import { assessFit, findHeightLimit, listExcessMessages } from '../src/item-fit.js';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };
const SEVERITY = { fits: 0, tight: 1, too_big: 2 };

const GARAGE = {
  spaceType: 'garage',
  lengthFt: 20,
  widthFt: 10,
  heightFt: 8,
  areaSqFt: 200,
  entranceWidthFt: 8,
  entranceHeightFt: 7,
};
const DRIVEWAY = { spaceType: 'driveway', lengthFt: 30, widthFt: 10, areaSqFt: 300, features: [] };
const SEDAN = { itemLengthFt: 16, itemWidthFt: 6, itemHeightFt: 5 };

describe('assessFit', () => {
  test.each([
    [{}, 'fits', 'Fits with room to spare'],
    [{ itemLengthFt: 19 }, 'fits', 'Fits with room to spare'],
    [{ itemLengthFt: 19.5 }, 'tight', 'Tight fit: 6 in to spare in length'],
    [{ itemWidthFt: 8 }, 'tight', 'Tight fit: nothing to spare across the door'],
    [{ itemLengthFt: 20.01 }, 'too_big', '1 in too long for the space'],
    [{ itemWidthFt: 8.5 }, 'too_big', '6 in too wide for the door'],
    [{ itemHeightFt: 9 }, 'too_big', '2 ft too tall for the door'],
    [{ itemHeightFt: null }, 'unknown', 'Fits so far, but its height is missing'],
  ])('judges a sedan with %j in a garage as %s', (changes, verdict, message) => {
    expect(assessFit({ ...SEDAN, ...changes }, GARAGE)).toMatchObject({ verdict, message });
  });

  test.each([
    [180, 'fits'],
    [181, 'tight'],
    [200, 'tight'],
    [201, 'too_big'],
  ])('judges %d sq ft of goods on 200 sq ft as %s', (itemAreaSqFt, verdict) => {
    expect(assessFit({ itemAreaSqFt }, GARAGE).verdict).toBe(verdict);
  });

  test('is unknown for an item without a size', () => {
    expect(assessFit({ itemCategory: 'boat' }, GARAGE).verdict).toBe('unknown');
  });

  test('is too big on one side even when the others are missing', () => {
    expect(assessFit({ itemLengthFt: 24 }, GARAGE)).toMatchObject({
      verdict: 'too_big',
      dimension: 'length',
    });
  });

  test('ignores height in the open air', () => {
    expect(assessFit({ ...SEDAN, itemHeightFt: 13 }, DRIVEWAY).verdict).toBe('fits');
  });

  test('promises no fit under a roof of unlisted height', () => {
    expect(assessFit(SEDAN, { ...DRIVEWAY, features: ['covered'] }).verdict).toBe('unknown');
  });

  test('calls the opening of an open-air space an entrance', () => {
    const { message } = assessFit(SEDAN, { ...DRIVEWAY, entranceWidthFt: 5 });
    expect(message).toBe('1 ft too wide for the entrance');
  });

  test('counts exactly 1 ft to spare as fitting despite floating point', () => {
    const space = { ...GARAGE, entranceWidthFt: 8.2 };
    expect(assessFit({ ...SEDAN, itemWidthFt: 7.2 }, space).verdict).toBe('fits');
  });
});

describe('assessFit on generated sizes', () => {
  const generateFeet = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
  const items = fc.record({
    itemLengthFt: generateFeet(1, 10),
    itemWidthFt: generateFeet(1, 10),
    itemHeightFt: generateFeet(1, 10),
  });
  const spaces = fc.record({
    spaceType: fc.constant('garage'),
    lengthFt: generateFeet(6, 14),
    widthFt: generateFeet(6, 14),
    heightFt: generateFeet(6, 14),
    entranceWidthFt: generateFeet(6, 14),
    entranceHeightFt: generateFeet(6, 14),
  });

  /** In whole hundredths of a foot, so that the expected verdict is exact. */
  function measureClearances(item, space) {
    const computeClearance = (limitFt, sizeFt) =>
      Math.round(limitFt * 100) - Math.round(sizeFt * 100);
    return {
      length: computeClearance(space.lengthFt, item.itemLengthFt),
      width: computeClearance(space.widthFt, item.itemWidthFt),
      height: computeClearance(space.heightFt, item.itemHeightFt),
      entranceWidth: computeClearance(space.entranceWidthFt, item.itemWidthFt),
      entranceHeight: computeClearance(space.entranceHeightFt, item.itemHeightFt),
    };
  }

  function assertProperty(...propertyArguments) {
    fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
  }

  test('is too big exactly when a side exceeds its limit', () => {
    assertProperty(items, spaces, (item, space) => {
      const clearances = Object.values(measureClearances(item, space));
      expect(assessFit(item, space).verdict === 'too_big').toBe(Math.min(...clearances) < 0);
    });
  });

  test('fits exactly when every side has 1 ft to spare', () => {
    assertProperty(items, spaces, (item, space) => {
      const clearances = Object.values(measureClearances(item, space));
      expect(assessFit(item, space).verdict === 'fits').toBe(Math.min(...clearances) >= 100);
    });
  });

  test('names the dimension with the least clearance', () => {
    assertProperty(items, spaces, (item, space) => {
      const { verdict, dimension } = assessFit(item, space);
      fc.pre(verdict !== 'fits');
      const clearances = measureClearances(item, space);
      expect(clearances[dimension]).toBe(Math.min(...Object.values(clearances)));
    });
  });

  test('never improves when the item grows', () => {
    const sideKeys = fc.constantFrom(...Object.keys(SEDAN));
    assertProperty(items, spaces, sideKeys, generateFeet(0, 5), (item, space, key, growthFt) => {
      const largerItem = { ...item, [key]: item[key] + growthFt };
      expect(SEVERITY[assessFit(largerItem, space).verdict]).toBeGreaterThanOrEqual(
        SEVERITY[assessFit(item, space).verdict],
      );
    });
  });
});

test.each([
  ['the door under a higher ceiling', GARAGE, { name: 'door', heightFt: 7 }],
  ['a ceiling lower than the door', { ...GARAGE, heightFt: 6 }, { name: 'ceiling', heightFt: 6 }],
  ['null when no height is listed', DRIVEWAY, null],
])('findHeightLimit returns %s', (_name, space, expected) => {
  expect(findHeightLimit(space)).toEqual(expected);
});

test('listExcessMessages reports each failing side once, the worst first', () => {
  const pontoon = { itemLengthFt: 27, itemWidthFt: 7, itemHeightFt: 9 };
  expect(listExcessMessages(pontoon, GARAGE)).toEqual([
    '7 ft too long for the space',
    '2 ft too tall for the door',
  ]);
});
