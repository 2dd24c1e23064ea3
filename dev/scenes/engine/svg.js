import { colord } from 'colord';
import sharp from 'sharp';

/** Calls `draw(value, index)` for each value from `start` up to, but not including, `end`. */
export function mapRange(start, end, step, draw) {
  const length = Math.ceil((end - start) / step - 1e-9);
  return Array.from({ length }, (_, index) => draw(start + index * step, index));
}

/** `amount` is from -1 to 1. */
export function lightenColor(color, amount) {
  return colord(color).lighten(amount).toHex();
}

/** `markup` is SVG text, or nested arrays of it in which falsy entries are skipped. */
export function joinMarkup(markup) {
  return [markup].flat(Infinity).filter(Boolean).join('');
}

export function encodeJpeg(markup, { width, height }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    stroke-linecap="round" stroke-linejoin="round">${joinMarkup(markup)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, optimiseCoding: false }).toBuffer();
}
