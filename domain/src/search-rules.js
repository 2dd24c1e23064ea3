export const SEARCH_PAGE_SIZE = 50;

/** Matches are counted up to this number. More are reported as "500+". */
export const MAX_MATCH_COUNT = 500;

export const MAX_SAVED_SPACES = 500;

/** `spread` returns one page that covers the whole box, for a map. */
export const SEARCH_SORTS = ['distance', 'price', 'spread'];

export const SEARCH_RULES = {
  areaSqFt: { label: 'Size', min: 0, max: 1_000_000 },
  maxPriceCents: { label: 'Maximum price', min: 0, max: 100_000_000, isInteger: true },
};

/** The query parameters that make up each filter. */
export const PARAMETERS_BY_FILTER = {
  item: ['itemType', 'itemLengthFt', 'itemWidthFt', 'itemHeightFt', 'itemAreaSqFt'],
  spaceType: ['spaceType'],
  maxPriceCents: ['maxPriceCents'],
  minAreaSqFt: ['minAreaSqFt'],
  accessType: ['accessType'],
  climateControlled: ['climateControlled'],
  features: ['features'],
};

/** "1 space", "312 spaces" or "500+ spaces". */
export function formatMatchCount({ matchCount, isCountCapped }) {
  const count = matchCount.toLocaleString('en-US') + (isCountCapped ? '+' : '');
  return `${count} ${matchCount === 1 ? 'space' : 'spaces'}`;
}
