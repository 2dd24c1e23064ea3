/**
 * Finds a passport's machine-readable zone at any angle by its shape: two parallel rows of 44
 * evenly spaced characters. A line is `{ start, end, glyphSize }`: the centers of its outer
 * characters, and the mean size of all of them.
 */

// Blur joins some characters and splits others.
const MIN_ROW_GLYPHS = 36;
const MAX_ROW_GLYPHS = 52;
const MAX_GAP_PER_GLYPH_SIZE = 1.5;
const MAX_GLYPH_SIZE_RATIO = 2;
const MAX_LINE_SPACING_PER_LENGTH = 0.09;

/** Returns each candidate as `{ nameLine, dataLine }`, once for either way up, likeliest first. */
export function locateMrz(glyphs) {
  const lines = groupAdjacentGlyphs(glyphs)
    .filter((row) => row.length >= MIN_ROW_GLYPHS && row.length <= MAX_ROW_GLYPHS)
    .map(buildLine)
    .flatMap((line) => [line, { ...line, start: line.end, end: line.start }]);
  const candidates = lines.flatMap((nameLine) =>
    lines
      .filter((dataLine) => isDirectlyBelow(dataLine, nameLine))
      .map((dataLine) => ({ nameLine, dataLine })),
  );
  return candidates.sort((first, second) => scoreCandidate(second) - scoreCandidate(first));
}

// The name line usually has more fillers (<), which are smaller than letters and digits.
function scoreCandidate({ nameLine, dataLine }) {
  return dataLine.glyphSize / nameLine.glyphSize;
}

function measureDistance(first, second) {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

function areAdjacent(first, second) {
  const largerSize = Math.max(first.size, second.size);
  return (
    largerSize < Math.min(first.size, second.size) * MAX_GLYPH_SIZE_RATIO &&
    measureDistance(first, second) < largerSize * MAX_GAP_PER_GLYPH_SIZE
  );
}

function groupAdjacentGlyphs(glyphs) {
  const ungroupedGlyphs = new Set(glyphs);
  const groups = [];
  for (const firstGlyph of ungroupedGlyphs) {
    ungroupedGlyphs.delete(firstGlyph);
    const group = [firstGlyph];
    // A breadth-first search: the loop also visits the glyphs that it appends.
    for (const member of group) {
      for (const glyph of ungroupedGlyphs) {
        if (!areAdjacent(member, glyph)) continue;
        ungroupedGlyphs.delete(glyph);
        group.push(glyph);
      }
    }
    groups.push(group);
  }
  return groups;
}

function buildLine(row) {
  const findFarthest = (origin) =>
    row.reduce((farthest, glyph) =>
      measureDistance(origin, glyph) > measureDistance(origin, farthest) ? glyph : farthest,
    );
  const start = findFarthest(row[0]);
  const glyphSize = row.reduce((sum, { size }) => sum + size, 0) / row.length;
  return { start, end: findFarthest(start), glyphSize };
}

function isDirectlyBelow(lowerLine, { start, end }) {
  const maxSpacing = measureDistance(start, end) * MAX_LINE_SPACING_PER_LENGTH;
  const crossProduct =
    (end.x - start.x) * (lowerLine.start.y - start.y) -
    (end.y - start.y) * (lowerLine.start.x - start.x);
  return (
    crossProduct > 0 &&
    measureDistance(start, lowerLine.start) < maxSpacing &&
    measureDistance(end, lowerLine.end) < maxSpacing
  );
}
