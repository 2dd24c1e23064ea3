import { readFileSync } from 'node:fs';
import { createPlainImage } from '@stowhood/dev/fixtures/photos.js';
import sharp from 'sharp';
import { convertToJpeg } from '../../src/photos/convert-to-jpeg.js';
import { decodeHeic } from '../../src/photos/decode-heic.js';

const HEIC = readFileSync(new URL('./rotated.heic', import.meta.url));
const OPTIONS = { maxSide: 64, quality: 80 };

/** Starts converting a HEIC and then `bytes`, and resolves to the order in which they finish. */
async function convertAfterHeic(bytes) {
  const finishedNames = [];
  await Promise.all([
    convertToJpeg(HEIC, OPTIONS).then(() => finishedNames.push('HEIC')),
    convertToJpeg(bytes, OPTIONS).then(() => finishedNames.push('other')),
  ]);
  return finishedNames;
}

// Without the limit, these tiny images finish long before the HEIC's thread has started.
test.each([
  ['a progressive JPEG', createPlainImage().jpeg({ progressive: true })],
  ['an interlaced PNG', createPlainImage().png({ progressive: true })],
  ['a lossless WebP', createPlainImage().webp({ lossless: true })],
])('%s waits for another full-size decode', async (_format, image) => {
  expect(await convertAfterHeic(await image.toBuffer())).toEqual(['HEIC', 'other']);
});

test('a HEIC’s full-size pixels stay in its worker thread', async () => {
  const { pixels } = await decodeHeic(HEIC, { maxPixelCount: Infinity, maxSide: 64 });

  expect(pixels).toHaveLength(32 * 64 * 4);
});

test('decoding a HEIC leaves the cache of libvips off', async () => {
  await convertToJpeg(HEIC, OPTIONS);

  expect(sharp.cache().items.max).toBe(0);
});
