import { getLongitudeSpan, wrapLongitude } from '@stowhood/domain/geo';

// About a meter, so that a map that settles again in the same place is not searched twice.
const COORDINATE_DECIMALS = 5;
// A pin this close to an edge would be cut off or covered.
const EDGE_MARGIN_FRACTION = 0.06;

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

function formatSearchBox(bounds) {
  const marginX = getLongitudeSpan(bounds) * EDGE_MARGIN_FRACTION;
  const marginY = (bounds.north - bounds.south) * EDGE_MARGIN_FRACTION;
  const edges = [
    wrapLongitude(bounds.west + marginX),
    bounds.south + marginY,
    wrapLongitude(bounds.east - marginX),
    bounds.north - marginY,
  ];
  return edges.map(roundCoordinate).join(',');
}

/** The query parameters of the search routes, for an area and the filters from useSearchFilters. */
export function buildSearchParams({ bounds, origin }, { item, ...spaceFilters }) {
  return {
    bbox: formatSearchBox(bounds),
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
