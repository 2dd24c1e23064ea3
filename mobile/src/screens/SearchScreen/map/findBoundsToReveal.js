import {
  getBoundsCenter,
  getLongitudeSpan,
  normalizeBounds,
  wrapLongitude,
} from '@stowhood/domain/geo';

// As fractions of the map's size: a pin nearer to an edge than `min` is moved to `target` from it.
const EDGE_MARGIN = { min: 0.05, target: 0.15 };

/** The pan along one axis that brings `position` between `start` and 1, all as fractions. */
function computePanFraction(position, start) {
  if (position < start + EDGE_MARGIN.min) return position - (start + EDGE_MARGIN.target);
  if (position > 1 - EDGE_MARGIN.min) return position - (1 - EDGE_MARGIN.target);
  return 0;
}

/**
 * Pans `bounds` just far enough to show `point` above the card that covers `coveredFraction` of
 * their height. Returns null when the point is already visible.
 */
export function findBoundsToReveal(point, bounds, coveredFraction) {
  const width = getLongitudeSpan(bounds);
  const height = bounds.north - bounds.south;
  const positionX = 0.5 + wrapLongitude(point.lng - getBoundsCenter(bounds).lng) / width;
  const panX = computePanFraction(positionX, 0);
  const panY = computePanFraction((point.lat - bounds.south) / height, coveredFraction);
  if (panX === 0 && panY === 0) return null;

  const west = bounds.west + panX * width;
  const south = bounds.south + panY * height;
  return normalizeBounds({ west, south, east: west + width, north: south + height });
}
