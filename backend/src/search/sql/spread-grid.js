import { listIntegers } from './list-integers.js';

const TARGET_CELL_COUNT = 36;
const MAX_CELLS_PER_SIDE = 12;
const MIN_CELL_SIZE = 1e-6;

/**
 * The side of the square cells that cover `segments`. It moves in steps of √2 and cells start at
 * its multiples, so the grid stays fixed to the ground while the map pans.
 */
export function chooseCellSize(segments) {
  const width = segments.reduce((sum, { minX, maxX }) => sum + Math.max(0, maxX - minX), 0);
  const height = segments[0].maxY - segments[0].minY;
  const minSize = Math.max(
    Math.sqrt((width * height) / TARGET_CELL_COUNT),
    Math.max(width, height) / MAX_CELLS_PER_SIDE,
    MIN_CELL_SIZE,
  );
  return Math.SQRT2 ** Math.ceil(2 * Math.log2(minSize));
}

/** The cells that overlap `segment`, clipped to it, each with the `anchor` to probe from. */
export function listCells(segment, cellSize) {
  const rows = listCellIndexes(segment.minY, segment.maxY, cellSize);
  return listCellIndexes(segment.minX, segment.maxX, cellSize).flatMap((column) =>
    rows.map((row) => ({
      minX: Math.max(segment.minX, column * cellSize),
      maxX: Math.min(segment.maxX, (column + 1) * cellSize),
      minY: Math.max(segment.minY, row * cellSize),
      maxY: Math.min(segment.maxY, (row + 1) * cellSize),
      anchor: {
        x: (column + getAnchorOffset(row)) * cellSize,
        y: (row + getAnchorOffset(column)) * cellSize,
      },
    })),
  );
}

function listCellIndexes(min, max, cellSize) {
  return listIntegers(Math.floor(min / cellSize), Math.floor(max / cellSize));
}

// Staggered, so that the pins of a dense city do not line up in rows and overlap.
function getAnchorOffset(cellIndex) {
  return cellIndex % 2 === 0 ? 0.25 : 0.75;
}
