/**
 * A point is `{ lat, lng }` and bounds are `{ west, south, east, north }`, all in degrees.
 * Bounds cross the antimeridian when `west` is greater than `east`.
 */

export const METERS_PER_MILE = 1609.344;

/** How far a listing's public point lies from its exact one. */
export const PUBLIC_POINT_OFFSET_METERS = { min: 100, max: 350 };

export const COORDINATE_RULES = {
  lat: { label: 'Latitude', min: -90, max: 90 },
  lng: { label: 'Longitude', min: -180, max: 180 },
};

const EARTH_RADIUS_METERS = 6_371_008.8;
// The projection is infinite at the poles.
const MAX_MERCATOR_LATITUDE = 89;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;
const clampMagnitude = (value, limit) => Math.max(-limit, Math.min(limit, value));

/** Great-circle distance, by the haversine formula. */
export function computeDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** "0.4 mi" or "12 mi". Public points are approximate, so nothing is finer than 0.1 mi. */
export function formatDistance(meters) {
  const miles = Math.max(0.1, meters / METERS_PER_MILE);
  return `${miles.toLocaleString('en-US', { maximumFractionDigits: miles < 10 ? 1 : 0 })} mi`;
}

/** Mercator coordinates, scaled so that `x` is the longitude. */
export function projectToMercator({ lat, lng }) {
  const latitudeRadians = toRadians(clampMagnitude(lat, MAX_MERCATOR_LATITUDE));
  return { x: lng, y: toDegrees(Math.asinh(Math.tan(latitudeRadians))) };
}

export function wrapLongitude(lng) {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function getLongitudeSpan({ west, east }) {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds) {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

/** The distance from the center of `bounds` to their north edge. */
export function computeHalfHeightMeters({ south, north }) {
  return (toRadians(north - south) * EARTH_RADIUS_METERS) / 2;
}

export function containsPoint({ west, south, east, north }, { lat, lng }) {
  const isInLongitudeRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}

/** Brings bounds whose edges run past a pole or the antimeridian into range. */
export function normalizeBounds({ west, south, east, north }) {
  const isWholeWorld = east - west >= 360;
  return {
    west: isWholeWorld ? -180 : wrapLongitude(west),
    south: clampMagnitude(south, 90),
    east: isWholeWorld ? 180 : wrapLongitude(east),
    north: clampMagnitude(north, 90),
  };
}

/** The square that extends `radiusMeters` from `center` on each side. */
export function buildBoundsAround(center, radiusMeters) {
  const latitudeRadius = toDegrees(radiusMeters / EARTH_RADIUS_METERS);
  const longitudeRadius = latitudeRadius / Math.cos(toRadians(center.lat));
  return normalizeBounds({
    west: center.lng - longitudeRadius,
    south: center.lat - latitudeRadius,
    east: center.lng + longitudeRadius,
    north: center.lat + latitudeRadius,
  });
}
