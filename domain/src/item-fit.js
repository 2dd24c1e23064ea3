import { hasRoof, isEnclosedSpace } from './listing-options.js';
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
    adjective: 'long',
    spare: 'in length',
  },
  {
    dimension: 'width',
    itemKey: 'itemWidthFt',
    spaceKey: 'widthFt',
    adjective: 'wide',
    spare: 'in width',
  },
  {
    dimension: 'height',
    itemKey: 'itemHeightFt',
    spaceKey: 'heightFt',
    adjective: 'tall',
    spare: 'overhead',
  },
  {
    dimension: 'entranceWidth',
    itemKey: 'itemWidthFt',
    spaceKey: 'entranceWidthFt',
    adjective: 'wide',
    spare: 'across',
    isEntrance: true,
  },
  {
    dimension: 'entranceHeight',
    itemKey: 'itemHeightFt',
    spaceKey: 'entranceHeightFt',
    adjective: 'tall',
    spare: 'under',
    isEntrance: true,
  },
];

/**
 * Compares an item with a space and its entrance. Returns `{ verdict, dimension, message }`, where
 * `verdict` is fits, tight, too_big or unknown, and `dimension` is the one that decided it.
 */
export function assessFit(item, space) {
  const sideResults = assessSides(item, space);
  const hasAreas = item.itemAreaSqFt && space.areaSqFt;
  const results = hasAreas ? [...sideResults, assessArea(item, space)] : sideResults;

  if (results.length === 0) {
    return {
      verdict: 'unknown',
      dimension: null,
      message: 'No size given, so the fit isn’t checked',
    };
  }
  return (
    results.find(({ verdict }) => verdict === 'too_big') ??
    results.find(({ verdict }) => verdict === 'tight') ??
    findUncheckedSide(item, space) ?? {
      verdict: 'fits',
      dimension: null,
      message: 'Fits with room to spare',
    }
  );
}

/** A message for each side of `item` that is too big, the worst first. */
export function listExcessMessages(item, space) {
  return assessSides(item, space)
    .filter(({ verdict }) => verdict === 'too_big')
    .map(({ message }) => message);
}

export function getEntranceName({ spaceType }) {
  return isEnclosedSpace(spaceType) ? 'door' : 'entrance';
}

/** The lowest thing that an item must pass under, as `{ name, heightFt }`, or null when unlisted. */
export function findHeightLimit(space) {
  const { heightFt, entranceHeightFt } = space;
  if (entranceHeightFt && (!heightFt || entranceHeightFt <= heightFt)) {
    return { name: getEntranceName(space), heightFt: entranceHeightFt };
  }
  return heightFt ? { name: 'ceiling', heightFt } : null;
}

// A measured item is said to fit only when every side that could fail has been compared.
function findUncheckedSide(item, space) {
  if (item.itemAreaSqFt) return undefined;

  const hasHeightLimit = findHeightLimit(space) !== null;
  const dimension = [
    !item.itemLengthFt && 'length',
    !item.itemWidthFt && 'width',
    !item.itemHeightFt && hasHeightLimit && 'height',
  ].find(Boolean);
  if (dimension) {
    return {
      verdict: 'unknown',
      dimension,
      message: `Fits so far, but its ${dimension} is missing`,
    };
  }
  if (hasRoof(space) && !hasHeightLimit) {
    const message = 'Fits the floor, but the space’s height isn’t listed';
    return { verdict: 'unknown', dimension: 'height', message };
  }
  return undefined;
}

/** Each known side of `item` against its tightest limit, by ascending clearance. */
function assessSides(item, space) {
  return SIDE_CHECKS.filter(({ itemKey, spaceKey }) => item[itemKey] && space[spaceKey])
    .map((check) => ({ ...check, clearanceFt: space[check.spaceKey] - item[check.itemKey] }))
    .sort((first, second) => first.clearanceFt - second.clearanceFt)
    .filter(
      (check, _index, checks) => check === checks.find(({ itemKey }) => itemKey === check.itemKey),
    )
    .map((check) => assessSide(check, getEntranceName(space)));
}

function assessSide({ dimension, clearanceFt, adjective, spare, isEntrance }, entranceName) {
  if (clearanceFt < 0) {
    const excess = formatFeet(Math.max(-clearanceFt, ONE_INCH_FT));
    const message = `${excess} too ${adjective} for the ${isEntrance ? entranceName : 'space'}`;
    return { verdict: 'too_big', dimension, message };
  }
  // Rounded, because 8.2 - 7.2 is just under 1 in floating point.
  if (Number(clearanceFt.toFixed(6)) < TIGHT_CLEARANCE_FT) {
    const amount = clearanceFt < ONE_INCH_FT / 2 ? 'nothing' : formatFeet(clearanceFt);
    const position = isEntrance ? `${spare} the ${entranceName}` : spare;
    return { verdict: 'tight', dimension, message: `Tight fit: ${amount} to spare ${position}` };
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
