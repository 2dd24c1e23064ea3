import { buildBoxAround, createSpatialIndex, measureDistance } from './geometry.js';
import { listLabelCandidates } from './label-candidates.js';
import { measureTextWidth } from './text-outlines.js';

const CELL_SIZE = 8;
const MIN_REPEAT_DISTANCE = 340;

/**
 * Chooses non-overlapping labels for a whole zoom level, and returns their spatial index.
 * Every tile draws from this one layout, so a label continues across tile edges.
 */
export function layOutLabels(mapData, zoom) {
  const occupiedCells = new Set();
  const centersByText = new Map();
  const labels = [];

  for (const label of listLabelCandidates(mapData, zoom)) {
    const centers = centersByText.get(label.text) ?? [];
    if (centers.some((center) => measureDistance(center, label.center) < MIN_REPEAT_DISTANCE))
      continue;
    const width = measureTextWidth(label.text, label.style);
    const cells = listCoveredCells(label, width);
    if (cells.some((cell) => occupiedCells.has(cell))) continue;

    for (const cell of cells) occupiedCells.add(cell);
    centersByText.set(label.text, [...centers, label.center]);
    labels.push({ ...label, radius: width / 2 + label.style.size });
  }
  return createSpatialIndex(labels, ({ center, radius }) => buildBoxAround(center, radius));
}

function listCoveredCells({ center: [x, y], angle, style }, width) {
  const halfWidth = width / 2 + style.margin;
  const halfHeight = (style.size + style.margin) / 2;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const cells = [];
  for (let along = -halfWidth; along < halfWidth + CELL_SIZE / 2; along += CELL_SIZE) {
    for (let across = -halfHeight; across < halfHeight + CELL_SIZE / 2; across += CELL_SIZE) {
      const column = Math.floor((x + along * cosine - across * sine) / CELL_SIZE);
      const row = Math.floor((y + along * sine + across * cosine) / CELL_SIZE);
      cells.push(column * 2 ** 26 + row);
    }
  }
  return cells;
}
