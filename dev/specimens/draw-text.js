import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import opentype from 'opentype.js';

const { resolve } = createRequire(import.meta.url);

const FONT_PATHS = {
  regular: resolve('@fontsource/inter/files/inter-latin-500-normal.woff'),
  bold: resolve('@fontsource/inter/files/inter-latin-800-normal.woff'),
  ocrB: path.join(resolve('bwip-js'), '../../fonts/OCRB7.ttf'),
};
const fonts = new Map();

function loadFont(name) {
  if (!fonts.has(name)) {
    fonts.set(name, opentype.parse(Uint8Array.from(readFileSync(FONT_PATHS[name])).buffer));
  }
  return fonts.get(name);
}

/**
 * Returns `text` as SVG outlines, so that a specimen does not depend on the installed fonts.
 * `pitch` gives every character the same advance.
 */
export function drawText(text, { x, y, size, color = '#1b2433', font = 'regular', pitch }) {
  const typeface = loadFont(font);
  let cursorX = x;
  let pathData = '';
  for (const character of text) {
    const glyph = typeface.charToGlyph(character);
    pathData += glyph.getPath(cursorX, y, size).commands.map(formatPathCommand).join('');
    cursorX += pitch ?? (glyph.advanceWidth * size) / typeface.unitsPerEm;
  }
  return `<path fill="${color}" d="${pathData}"/>`;
}

function formatPathCommand({ type, x1, y1, x2, y2, x, y }) {
  const coordinates = [x1, y1, x2, y2, x, y].filter((value) => value !== undefined);
  return type + coordinates.map((value) => value.toFixed(1)).join(' ');
}

/** A small `label` above its `value`. */
export function drawField(label, value, x, y) {
  return (
    drawText(label, { x, y, size: 17, color: '#4a6280' }) +
    drawText(value, { x, y: y + 33, size: 30, font: 'bold' })
  );
}

export function drawSpecimenMark({ x, y, size }) {
  const mark = drawText('SPECIMEN', { x, y, size, font: 'bold', color: '#d11a2a' });
  return `<g opacity="0.22" transform="rotate(-12 ${x} ${y})">${mark}</g>`;
}
