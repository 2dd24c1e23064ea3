import { getLongitudeSpan, normalizeBounds } from '@stowhood/domain/geo';

const EDGE_MARGIN_FRACTION = 0.06;

/**
 * Pans `bounds` so that `point` is centered above the card that covers `coveredFraction` of their
 * height. Returns null when the point is already in the clear.
 */
export function findBoundsToReveal(point, bounds, coveredFraction) {
  const width = getLongitudeSpan(bounds);
  const height = bounds.north - bounds.south;
  const fractionX = ((point.lng - bounds.west + 360) % 360) / width;
  const fractionY = (point.lat - bounds.south) / height;
  const isClear = (fraction, min) =>
    fraction >= min + EDGE_MARGIN_FRACTION && fraction <= 1 - EDGE_MARGIN_FRACTION;
  if (isClear(fractionX, 0) && isClear(fractionY, coveredFraction)) return null;

  const west = point.lng - width / 2;
  const south = point.lat - (height * (1 + coveredFraction)) / 2;
  return normalizeBounds({ west, south, east: west + width, north: south + height });
}
