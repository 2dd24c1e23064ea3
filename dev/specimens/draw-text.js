import { createRequire } from 'node:module';
import path from 'node:path';
import { layOutText, traceText } from '../scenes/engine/glyphs.js';

const { resolve } = createRequire(import.meta.url);

const FONT_PATHS = {
  regular: resolve('@fontsource/inter/files/inter-latin-500-normal.woff'),
  bold: resolve('@fontsource/inter/files/inter-latin-800-normal.woff'),
  ocrB: path.join(resolve('bwip-js'), '../../fonts/OCRB7.ttf'),
};

/** `pitch` gives every character the same advance. */
export function drawText(text, { x, y, size, color = '#1b2433', font = 'regular', pitch }) {
  const layout = layOutText(text, { fontPath: FONT_PATHS[font], size, pitch });
  return `<path fill="${color}" d="${traceText(layout, [x, y])}"/>`;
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
