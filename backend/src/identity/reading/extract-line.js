import sharp from 'sharp';
import { MRZ_LINE_LENGTH } from './parse-mrz.js';

/**
 * Returns a PNG of one MRZ `line` of `image`: level, evenly lit, `pitch` pixels to a character, and
 * with a margin of half a character.
 */
export function extractLine(image, { start, end }, pitch) {
  const width = (MRZ_LINE_LENGTH + 1) * pitch;
  const height = 2 * pitch;
  const stepX = (end.x - start.x) / ((MRZ_LINE_LENGTH - 1) * pitch);
  const stepY = (end.y - start.y) / ((MRZ_LINE_LENGTH - 1) * pitch);

  const output = new Uint8ClampedArray(width * height);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const x = start.x + (column - pitch) * stepX - (row - pitch) * stepY;
      const y = start.y + (column - pitch) * stepY + (row - pitch) * stepX;
      output[row * width + column] = 255 * sampleBrightness(image, x, y);
    }
  }
  return sharp(output, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}

/** Interpolates bilinearly, relative to the background. Outside the image it returns 1. */
function sampleBrightness({ pixels, background, width, height }, x, y) {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 1;
  const index = Math.floor(y) * width + Math.floor(x);
  const upper = interpolateValue(pixels[index], pixels[index + 1], x % 1);
  const lower = interpolateValue(pixels[index + width], pixels[index + width + 1], x % 1);
  return interpolateValue(upper, lower, y % 1) / background[index];
}

function interpolateValue(from, to, fraction) {
  return from + (to - from) * fraction;
}
