/** Text as outlines, so that a picture does not depend on the installed fonts. */
import { readFileSync } from 'node:fs';
import opentype from 'opentype.js';

const fontsByPath = {};

/** `tracking` is added to each character's advance, and `pitch` replaces it. */
export function layOutText(text, { fontPath, size, tracking = 0, pitch }) {
  fontsByPath[fontPath] ??= opentype.parse(Uint8Array.from(readFileSync(fontPath)).buffer);
  const font = fontsByPath[fontPath];
  const glyphs = [...text].map((character) => {
    const glyph = font.charToGlyph(character);
    return { glyph, advance: pitch ?? (glyph.advanceWidth * size) / font.unitsPerEm + tracking };
  });
  return { glyphs, size, width: glyphs.reduce((sum, { advance }) => sum + advance, 0) };
}

/** SVG path data for the result of `layOutText`, with its baseline starting at `[x, y]`. */
export function traceText({ glyphs, size }, [x, y]) {
  let cursorX = x;
  let pathData = '';
  for (const { glyph, advance } of glyphs) {
    pathData += glyph.getPath(cursorX, y, size).commands.map(formatPathCommand).join('');
    cursorX += advance;
  }
  return pathData;
}

function formatPathCommand({ type, x1, y1, x2, y2, x, y }) {
  const coordinates = [x1, y1, x2, y2, x, y].filter((value) => value !== undefined);
  return type + coordinates.map((value) => value.toFixed(1)).join(' ');
}
