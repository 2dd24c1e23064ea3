import { formatArea, formatFeet } from './typed-numbers.js';

const TIGHT_CLEARANCE_FT = 1;
const TIGHT_AREA_RATIO = 0.9;
const ONE_INCH_FT = 1 / 12;

// An item enters lengthwise, so it is never turned to fit.
const SIDE_CHECKS = [
  {
    dimension: 'length',
    itemKey: 'itemLengthFt',
    spaceKey: 'lengthFt',
    excess: 'too long for the space',
    spare: 'in length',
  },
  {
    dimension: 'width',
    itemKey: 'itemWidthFt',
    spaceKey: 'widthFt',
    excess: 'too wide for the space',
    spare: 'in width',
  },
  {
    dimension: 'height',
    itemKey: 'itemHeightFt',
    spaceKey: 'heightFt',
    excess: 'too tall for the space',
    spare: 'overhead',
  },
  {
    dimension: 'entranceWidth',
    itemKey: 'itemWidthFt',
    spaceKey: 'entranceWidthFt',
    excess: 'too wide for the door',
    spare: 'across the door',
  },
  {
    dimension: 'entranceHeight',
    itemKey: 'itemHeightFt',
    spaceKey: 'entranceHeightFt',
    excess: 'too tall for the door',
    spare: 'under the door',
  },
];

/**
 * Compares an item with a space and its entrance. Returns `{ verdict, dimension, message }`, where
 * `verdict` is fits, tight, too_big or unknown, and `dimension` is the one that decided it.
 */
export function assessFit(item, space) {
  const sideResults = SIDE_CHECKS.filter(
    ({ itemKey, spaceKey }) => item[itemKey] && space[spaceKey],
  )
    .map((check) => ({ ...check, clearanceFt: space[check.spaceKey] - item[check.itemKey] }))
    .sort((first, second) => first.clearanceFt - second.clearanceFt)
    .map(assessSide);
  const hasAreas = item.itemAreaSqFt && space.areaSqFt;
  const results = hasAreas ? [...sideResults, assessArea(item, space)] : sideResults;

  if (results.length === 0) {
    return { verdict: 'unknown', dimension: null, message: 'Add measurements to check the fit' };
  }
  return (
    results.find(({ verdict }) => verdict === 'too_big') ??
    results.find(({ verdict }) => verdict === 'tight') ?? {
      verdict: 'fits',
      dimension: null,
      message: 'Fits with room to spare',
    }
  );
}

function assessSide({ dimension, clearanceFt, excess, spare }) {
  if (clearanceFt < 0) {
    const message = `${formatFeet(Math.max(-clearanceFt, ONE_INCH_FT))} ${excess}`;
    return { verdict: 'too_big', dimension, message };
  }
  // Rounded, because 8.2 - 7.2 is just under 1 in floating point.
  if (Number(clearanceFt.toFixed(6)) < TIGHT_CLEARANCE_FT) {
    return {
      verdict: 'tight',
      dimension,
      message: `Tight fit: ${formatFeet(clearanceFt)} to spare ${spare}`,
    };
  }
  return { verdict: 'fits' };
}

function assessArea({ itemAreaSqFt }, { areaSqFt }) {
  if (itemAreaSqFt > areaSqFt) {
    const message = `Needs about ${formatArea(Math.ceil(itemAreaSqFt - areaSqFt))} more floor`;
    return { verdict: 'too_big', dimension: 'area', message };
  }
  if (itemAreaSqFt > areaSqFt * TIGHT_AREA_RATIO) {
    return {
      verdict: 'tight',
      dimension: 'area',
      message: 'Tight fit: it fills nearly all the floor',
    };
  }
  return { verdict: 'fits' };
}
