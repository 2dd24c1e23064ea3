import { projectToMercator } from '@stowhood/domain/geo';

// About 0.1 mm. PostgreSQL and JavaScript can round a projected latitude differently.
const TOLERANCE_DEGREES = 1e-9;

/**
 * Splits `bounds` into Mercator rectangles `{ minX, maxX, minY, maxY, origin }` in which longitude
 * does not wrap. Each one's `origin` is shifted by whole turns to lie within 180° of all of it.
 */
export function splitIntoSegments({ west, south, east, north }, origin) {
  const minY = projectToMercator({ lat: south, lng: west }).y - TOLERANCE_DEGREES;
  const maxY = projectToMercator({ lat: north, lng: east }).y + TOLERANCE_DEGREES;
  const { x: originX, y: originY } = projectToMercator(origin);
  const antipodeX = originX > 0 ? originX - 180 : originX + 180;

  return splitAtAntimeridian(west, east)
    .flatMap((range) => splitRange(range, antipodeX))
    .map(({ minX, maxX }) => {
      const turnCount = Math.round(((minX + maxX) / 2 - originX) / 360);
      return { minX, maxX, minY, maxY, origin: { x: originX + 360 * turnCount, y: originY } };
    });
}

function splitAtAntimeridian(west, east) {
  if (west <= east) return [{ minX: west, maxX: east }];
  return [
    { minX: west, maxX: 180 },
    { minX: -180, maxX: east },
  ];
}

function splitRange({ minX, maxX }, splitX) {
  if (splitX <= minX || splitX >= maxX) return [{ minX, maxX }];
  return [
    { minX, maxX: splitX },
    { minX: getNextFloat(splitX), maxX },
  ];
}

// The step is 0.6 to 1.2 times the gap to the next float, so the sum rounds to that float.
function getNextFloat(value) {
  return value + Math.max(0.6 * Number.EPSILON * Math.abs(value), Number.MIN_VALUE);
}

export function computeTotalWidth(segments) {
  return segments.reduce((sum, { minX, maxX }) => sum + (maxX - minX), 0);
}

export function formatPoint({ x, y }) {
  return `(${x},${y})`;
}

export function formatBox({ minX, maxX, minY, maxY }) {
  return `(${minX},${minY}),(${maxX},${maxY})`;
}
