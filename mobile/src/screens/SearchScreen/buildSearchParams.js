// About a meter. Rounding makes a resumed map's query key equal to the cached one.
const COORDINATE_DECIMALS = 5;

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** The query parameters of the search routes, for an area and the filters from useSearchFilters. */
export function buildSearchParams({ bounds, origin }, { item, ...spaceFilters }) {
  return {
    bbox: [bounds.west, bounds.south, bounds.east, bounds.north].map(roundCoordinate).join(','),
    lat: roundCoordinate(origin.lat),
    lng: roundCoordinate(origin.lng),
    ...spaceFilters,
    itemType: item?.itemCategory,
    itemLengthFt: item?.itemLengthFt,
    itemWidthFt: item?.itemWidthFt,
    itemHeightFt: item?.itemHeightFt,
    itemAreaSqFt: item?.itemAreaSqFt,
  };
}
