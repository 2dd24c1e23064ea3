import { randomInt } from 'node:crypto';
import {
  buildBoundsAround,
  computeDistanceMeters,
  getLongitudeSpan,
  PUBLIC_POINT_OFFSET_METERS,
  wrapLongitude,
} from '@stowhood/domain/geo';

const { min: MIN_OFFSET_METERS, max: MAX_OFFSET_METERS } = PUBLIC_POINT_OFFSET_METERS;
const FRACTION_STEP_COUNT = 2 ** 32;

/** Draws uniformly from the ring around `exactPoint`, by rejection sampling of its bounding square. */
export function drawPublicPoint(exactPoint) {
  const bounds = buildBoundsAround(exactPoint, MAX_OFFSET_METERS);
  while (true) {
    const candidate = {
      lat: bounds.south + drawFraction() * (bounds.north - bounds.south),
      lng: wrapLongitude(bounds.west + drawFraction() * getLongitudeSpan(bounds)),
    };
    const offsetMeters = computeDistanceMeters(exactPoint, candidate);
    if (offsetMeters >= MIN_OFFSET_METERS && offsetMeters <= MAX_OFFSET_METERS) return candidate;
  }
}

function drawFraction() {
  return randomInt(FRACTION_STEP_COUNT) / FRACTION_STEP_COUNT;
}
