import pLimit from 'p-limit';
import sharp from 'sharp';
import { ValidationError } from '../http/api-errors.js';
import { decodeHeic } from './decode-heic.js';

const MAX_MEGAPIXELS = 65;
const MAX_PIXEL_COUNT = MAX_MEGAPIXELS * 1_000_000;
const NOT_AN_IMAGE_MESSAGE = 'That file isn’t a photo we can read. Use a JPEG, PNG, WebP or HEIC.';

// Checked before decoding, so that an upload never reaches sharp's SVG or TIFF parser.
const SIGNATURE_LENGTH = 12;
const JPEG_PNG_OR_WEBP_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIF_SIGNATURE = /^.{4}ftyp/s;

// Bounds memory, and leaves threads of libuv's pool free for the file reads of other requests.
const limitConcurrency = pLimit(2);

/**
 * Decodes an upload into upright RGB pixels, at most `maxSide` wide and high, and returns them as
 * a sharp pipeline. Only pixels survive, so no metadata can reach an output.
 */
export async function decodeImage(bytes, maxSide) {
  try {
    const { data, info } = await limitConcurrency(() => readPixels(bytes, maxSide));
    return sharp(data, {
      raw: { width: info.width, height: info.height, channels: info.channels },
    });
  } catch (error) {
    if (error instanceof ValidationError) throw error;
    throw new ValidationError({ file: NOT_AN_IMAGE_MESSAGE });
  }
}

async function readPixels(bytes, maxSide) {
  const image = await openImage(bytes);
  return image
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

async function openImage(bytes) {
  const signature = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
  if (JPEG_PNG_OR_WEBP_SIGNATURE.test(signature)) {
    assertPixelCount(await sharp(bytes, { limitInputPixels: false }).metadata());
    return sharp(bytes, { autoOrient: true, failOn: 'error' });
  }
  if (HEIF_SIGNATURE.test(signature)) {
    const { width, height, pixels } = await decodeHeic(bytes, MAX_PIXEL_COUNT);
    assertPixelCount({ width, height });
    return sharp(Buffer.from(pixels.buffer), { raw: { width, height, channels: 4 } });
  }
  throw new ValidationError({ file: NOT_AN_IMAGE_MESSAGE });
}

function assertPixelCount({ width, height }) {
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ValidationError({
      file: `That photo is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`,
    });
  }
}
