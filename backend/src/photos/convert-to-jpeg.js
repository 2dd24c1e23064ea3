import pLimit from 'p-limit';
import { ValidationError } from '../http/api-errors.js';
import { sharp } from './configured-sharp.js';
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
// These hold 3 to 11 bytes for each pixel of the upload, where other decodes hold some scanlines.
const limitFullSizeDecodes = pLimit(1);

/**
 * Re-encodes an upload as an upright JPEG without metadata, at most `maxSide` wide and high.
 * Resolves to `{ bytes, width, height }`.
 */
export async function convertToJpeg(uploadedBytes, { maxSide, quality }) {
  try {
    const { openImage, isDecodedAtFullSize } = await selectDecoder(uploadedBytes);
    const convertImage = () =>
      limitConcurrency(async () =>
        encodeJpeg(await openImage(uploadedBytes, maxSide), maxSide, quality),
      );
    const { data, info } = await (isDecodedAtFullSize
      ? limitFullSizeDecodes(convertImage)
      : convertImage());
    return { bytes: data, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof ValidationError) throw error;
    throw new ValidationError({ file: NOT_AN_IMAGE_MESSAGE });
  }
}

function encodeJpeg(image, maxSide, quality) {
  return image
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
}

async function selectDecoder(bytes) {
  const signature = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
  if (JPEG_PNG_OR_WEBP_SIGNATURE.test(signature)) {
    const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
    assertPixelCount(metadata);
    // The metadata does not tell a lossless WebP, which is decoded at full size, from a lossy one.
    const isDecodedAtFullSize = metadata.isProgressive || metadata.format === 'webp';
    return { openImage: openWithSharp, isDecodedAtFullSize };
  }
  if (HEIF_SIGNATURE.test(signature)) return { openImage: openHeic, isDecodedAtFullSize: true };
  throw new ValidationError({ file: NOT_AN_IMAGE_MESSAGE });
}

function openWithSharp(bytes) {
  return sharp(bytes, { autoOrient: true, failOn: 'error' });
}

async function openHeic(bytes, maxSide) {
  const { width, height, pixels } = await decodeHeic(bytes, {
    maxPixelCount: MAX_PIXEL_COUNT,
    maxSide,
  });
  assertPixelCount({ width, height });
  return sharp(Buffer.from(pixels.buffer), { raw: { width, height, channels: 4 } });
}

function assertPixelCount({ width, height }) {
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ValidationError({
      file: `That photo is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`,
    });
  }
}
