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
// No upload is read twice, and each further thread of libvips holds its own scanline buffers.
sharp.cache(false);
sharp.concurrency(1);

/**
 * Re-encodes an upload as an upright JPEG without metadata, at most `maxSide` wide and high.
 * Resolves to `{ bytes, width, height }`.
 */
export async function convertToJpeg(uploadedBytes, { maxSide, quality }) {
  try {
    const { data, info } = await limitConcurrency(() =>
      encodeJpeg(uploadedBytes, maxSide, quality),
    );
    return { bytes: data, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof ValidationError) throw error;
    throw new ValidationError({ file: NOT_AN_IMAGE_MESSAGE });
  }
}

async function encodeJpeg(bytes, maxSide, quality) {
  const image = await openImage(bytes);
  return image
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .jpeg({ quality })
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
