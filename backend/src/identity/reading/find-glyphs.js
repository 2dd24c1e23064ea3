const MIN_GLYPH_SIZE = 9;
const MAX_GLYPH_SIZE = 90;

/**
 * Returns `{ x, y, size }` for each connected dark region that has the size of a character.
 * A pixel is dark when it is below `threshold` times the same pixel of `background`.
 */
export function findGlyphs({ pixels, background, width }, threshold) {
  const mask = Uint8Array.from(pixels).map((value, index) => value < background[index] * threshold);
  const glyphs = [];
  for (let index = mask.indexOf(1); index !== -1; index = mask.indexOf(1, index)) {
    const { left, right, top, bottom } = clearRegion(mask, width, index);
    const size = Math.max(right - left, bottom - top) + 1;
    if (size >= MIN_GLYPH_SIZE && size <= MAX_GLYPH_SIZE) {
      glyphs.push({ x: (left + right) / 2, y: (top + bottom) / 2, size });
    }
  }
  return glyphs;
}

/** Flood-fills the region at `startIndex` with zeros and returns its bounding box. */
function clearRegion(mask, width, startIndex) {
  const box = { left: Infinity, right: 0, top: Infinity, bottom: 0 };
  const neighborOffsets = [-1, 1, -width, width];
  const pendingIndexes = [startIndex];
  mask[startIndex] = 0;

  while (pendingIndexes.length > 0) {
    const index = pendingIndexes.pop();
    const x = index % width;
    const y = Math.floor(index / width);
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);

    for (const offset of neighborOffsets) {
      if (mask[index + offset] === 1) {
        mask[index + offset] = 0;
        pendingIndexes.push(index + offset);
      }
    }
  }
  return box;
}
