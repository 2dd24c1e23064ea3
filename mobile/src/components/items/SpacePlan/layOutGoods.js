const CELL_FT = 2.2;
// Bounds the number of boxes drawn for a very large area.
const MIN_CELL_SIZE = 14;

// Positions and spans in cells. A piece is drawn when its cells are in the grid and still free.
const FURNITURE_SLOTS = [
  { name: 'sofa', column: 0, row: 0, columnSpan: 1, rowSpan: 3 },
  { name: 'armchair', column: 0, row: 0, columnSpan: 1, rowSpan: 1 },
  { name: 'bed', column: 1, row: 0, columnSpan: 2, rowSpan: 3 },
  { name: 'armchair', column: 0, row: 3, columnSpan: 1, rowSpan: 1 },
  { name: 'table', column: 1, row: 3, columnSpan: 2, rowSpan: 2 },
  { name: 'sofa', column: 4, row: 1, columnSpan: 1, rowSpan: 3 },
];

function coversCell(slot, { column, row }) {
  return (
    column >= slot.column &&
    column < slot.column + slot.columnSpan &&
    row >= slot.row &&
    row < slot.row + slot.rowSpan
  );
}

/** Tiles `frame` with goods. Returns `[{ name, frame }]`, where `name` is a GOODS_DRAWINGS key. */
export function layOutGoods({ frame, scale, hasFurniture }) {
  const cellSize = Math.max(CELL_FT * scale, MIN_CELL_SIZE);
  const columnCount = Math.max(1, Math.round(frame.width / cellSize));
  const rowCount = Math.max(1, Math.round(frame.height / cellSize));
  const cellWidth = frame.width / columnCount;
  const cellHeight = frame.height / rowCount;

  const boxSlots = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    const name = (column + 2 * row) % 3 === 1 ? 'smallBox' : 'largeBox';
    return { name, column, row, columnSpan: 1, rowSpan: 1 };
  });

  const usedSlots = [];
  for (const slot of hasFurniture ? [...FURNITURE_SLOTS, ...boxSlots] : boxSlots) {
    const isInGrid =
      slot.column + slot.columnSpan <= columnCount && slot.row + slot.rowSpan <= rowCount;
    if (isInGrid && !usedSlots.some((used) => coversCell(used, slot))) usedSlots.push(slot);
  }

  return usedSlots.map(({ name, column, row, columnSpan, rowSpan }) => ({
    name,
    frame: {
      x: frame.x + column * cellWidth,
      y: frame.y + row * cellHeight,
      width: columnSpan * cellWidth,
      height: rowSpan * cellHeight,
    },
  }));
}
