import { Prisma } from '../../database/prisma.service.js';
import { listIntegers } from './list-integers.js';
import { computeTotalWidth } from './segments.js';

const { sql } = Prisma;

const TARGET_CELL_COUNT = 36;
const MAX_CELLS_PER_SIDE = 12;
const MIN_CELL_SIZE = 1e-6;

/**
 * The side of the square cells that cover `segments`. It moves in steps of √2 and cells start at
 * its multiples, so the grid stays fixed to the ground while the map pans.
 */
export function chooseCellSize(segments) {
  const width = computeTotalWidth(segments);
  const height = segments[0].maxY - segments[0].minY;
  const minSize = Math.max(
    Math.sqrt((width * height) / TARGET_CELL_COUNT),
    Math.max(width, height) / MAX_CELLS_PER_SIDE,
    MIN_CELL_SIZE,
  );
  return Math.SQRT2 ** Math.ceil(2 * Math.log2(minSize));
}

/**
 * Selects the `area` of each cell that overlaps `segment`, and the `anchor` to probe it from. Anchors
 * shift in odd rows and columns, so that the pins of a dense city do not line up and overlap.
 */
export function buildCellsQuery({ minX, maxX, minY, maxY }, cellSize) {
  const scale = sql`point(${cellSize}, 0)`;
  return sql`
    SELECT
      box(point(col, row), point(col + 1, row + 1)) * ${scale} AS area,
      point(col + 0.25 + 0.5 * abs(row % 2), row + 0.25 + 0.5 * abs(col % 2)) * ${scale} AS anchor
    FROM unnest(${listCellIndexes(minX, maxX, cellSize)}::int[]) col,
      unnest(${listCellIndexes(minY, maxY, cellSize)}::int[]) row`;
}

function listCellIndexes(min, max, cellSize) {
  return listIntegers(Math.floor(min / cellSize), Math.floor(max / cellSize));
}
