/** A position is `[x, y]` in Web Mercator, from 0 to 1, with y growing southward. */
import { projectToMercator } from '@stowhood/domain/geo';
import Flatbush from 'flatbush';

export const TILE_SIZE = 256;

export function projectPoint(point) {
  const { x, y } = projectToMercator(point);
  return [0.5 + x / 360, 0.5 - y / 360];
}

export function unprojectPosition([x, y]) {
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI;
  return { lat: Number(lat.toFixed(6)), lng: Number((x * 360 - 180).toFixed(6)) };
}

export function computeWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns `[minX, minY, maxX, maxY]`. */
export function computeBox(positions) {
  const xs = positions.map(([x]) => x);
  const ys = positions.map(([, y]) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

export function buildBoxAround([x, y], radius) {
  return [x - radius, y - radius, x + radius, y + radius];
}

export function isInBox([x, y], [minX, minY, maxX, maxY]) {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

/** By the even-odd rule, so that `rings` may include holes. */
export function isInPolygon([x, y], rings) {
  const crossings = rings.flatMap((ring) =>
    ring.filter(([endX, endY], index) => {
      const [startX, startY] = ring.at(index - 1);
      return (
        startY > y !== endY > y && x < startX + ((y - startY) * (endX - startX)) / (endY - startY)
      );
    }),
  );
  return crossings.length % 2 === 1;
}

export function measureDistance([fromX, fromY], [toX, toY]) {
  return Math.hypot(toX - fromX, toY - fromY);
}

export function measureLine(line) {
  return line
    .slice(1)
    .reduce((length, end, index) => length + measureDistance(line[index], end), 0);
}

/** The position at `distance` from the start of `line`. */
export function interpolateLine(line, distance) {
  let remainingDistance = distance;
  for (let index = 1; index < line.length; index += 1) {
    const [start, end] = [line[index - 1], line[index]];
    const length = measureDistance(start, end);
    if (remainingDistance < length) {
      return start.map((value, axis) => value + ((end[axis] - value) * remainingDistance) / length);
    }
    remainingDistance -= length;
  }
  return line.at(-1);
}

/** Indexes `items` by `getBox(item)`, and returns a function that finds those touching a box. */
export function createSpatialIndex(items, getBox) {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...getBox(item));
  index.finish();
  return (box) => index.search(...box).map((itemIndex) => items[itemIndex]);
}
