import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { estimateTiltDegrees } from './estimate-tilt.js';
import { parseAamva } from './parse-aamva.js';

const READER_OPTIONS = { formats: ['PDF417'], textMode: 'Plain', tryInvert: false };

// ZXing tries quarter turns by itself, but finds a PDF417 symbol only within about 2° of level.
const ANGLES_DEGREES = [0, 3, -3, 6, -6, 9, -9, 12, -12, 15, -15];
const FILTERS = [(image) => image, (image) => image.sharpen({ sigma: 2.5, m1: 2, m2: 3 })];

/** Returns the fields in the barcode on a photo of a license's back, or null. */
export async function readLicense(imageBytes) {
  // Without `wasmBinary` the library downloads its module from a CDN.
  const wasmUrl = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmUrl) } });

  for (const applyFilter of FILTERS) {
    const { data, info } = await applyFilter(sharp(imageBytes).grayscale())
      .raw()
      .toBuffer({ resolveWithObject: true });
    for (const angle of listAngles(estimateTiltDegrees(data, info))) {
      const fields = await scanImage(
        sharp(data, { raw: info }).rotate(angle, { background: 'white' }),
      );
      if (fields) return fields;
    }
  }
  return null;
}

/** The rotation that undoes `tiltDegrees`, then the fixed angles, nearest first. */
function listAngles(tiltDegrees) {
  const measureError = (angle) => Math.abs(angle + tiltDegrees);
  return [-tiltDegrees, ...ANGLES_DEGREES].sort(
    (first, second) => measureError(first) - measureError(second),
  );
}

async function scanImage(image) {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = { data, width: info.width, height: info.height };
  const barcodes = await readBarcodes(pixels, READER_OPTIONS);
  return barcodes.map(({ text }) => parseAamva(text)).find(Boolean);
}
