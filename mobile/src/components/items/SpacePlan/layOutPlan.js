export const CANVAS_WIDTH = 320;

const MARGIN = { top: 32, right: 26, bottom: 6, left: 34 };
const MAX_CONTENT_WIDTH = CANVAS_WIDTH - MARGIN.left - MARGIN.right;
const MAX_CONTENT_HEIGHT = 170;
// Leaves room for the rotated labels beside a narrow space.
const MIN_CONTENT_HEIGHT = 84;
const MAX_BACK_WALL_GAP_FT = 2;

/** The floor that `item` covers, in feet, or null when its size is unknown. */
function measureFootprint(item, space) {
  if (item?.itemLengthFt && item.itemWidthFt) {
    const spareLengthFt = Math.max(0, space.lengthFt - item.itemLengthFt);
    return {
      lengthFt: item.itemLengthFt,
      widthFt: item.itemWidthFt,
      offsetFt: Math.min(spareLengthFt / 2, MAX_BACK_WALL_GAP_FT),
    };
  }
  if (!item?.itemAreaSqFt) return null;

  // Goods form a 2:1 stack on the back wall, which widens before it would pass the entrance.
  const areaSqFt = item.itemAreaSqFt;
  const preferredWidthFt = Math.max(Math.sqrt(2 * areaSqFt), areaSqFt / space.lengthFt);
  const widthFt = Math.min(space.widthFt, preferredWidthFt);
  return { lengthFt: areaSqFt / widthFt, widthFt, offsetFt: 0 };
}

/**
 * The top view in canvas units, with the length running left to right and the entrance on the right.
 * `floor` and `itemFrame` are `{ x, y, width, height }`, and `scale` is units per foot.
 */
export function layOutPlan(space, item) {
  const footprint = measureFootprint(item, space);
  const totalLengthFt = Math.max(space.lengthFt, footprint?.lengthFt ?? 0);
  const totalWidthFt = Math.max(space.widthFt, footprint?.widthFt ?? 0);
  const scale = Math.min(MAX_CONTENT_WIDTH / totalLengthFt, MAX_CONTENT_HEIGHT / totalWidthFt);
  const contentHeight = Math.max(totalWidthFt * scale, MIN_CONTENT_HEIGHT);
  const left = MARGIN.left + (MAX_CONTENT_WIDTH - totalLengthFt * scale) / 2;
  const centerY = MARGIN.top + contentHeight / 2;

  function toFrame({ lengthFt, widthFt, offsetFt = 0 }) {
    const height = widthFt * scale;
    return { x: left + offsetFt * scale, y: centerY - height / 2, width: lengthFt * scale, height };
  }

  return {
    scale,
    centerY,
    canvasHeight: MARGIN.top + contentHeight + MARGIN.bottom,
    contentRight: left + totalLengthFt * scale,
    floor: toFrame(space),
    entranceSpan: Math.min(space.entranceWidthFt ?? Infinity, space.widthFt) * scale,
    itemFrame: footprint && toFrame(footprint),
  };
}
