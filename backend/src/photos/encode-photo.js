import { encode as encodeBlurhash } from 'blurhash';
import sharp from 'sharp';
import { convertToJpeg } from './convert-to-jpeg.js';

export const PHOTO_VARIANTS = ['large', 'thumbnail'];

const LARGE_SIDE = 1600;
const THUMBNAIL_SIDE = 800;
const BLURHASH_SIDE = 16;
const JPEG_QUALITY = 82;

/** Re-encodes an upload as one JPEG per variant, with a blurred placeholder. */
export async function encodePhoto(bytes) {
  const large = await convertToJpeg(bytes, { maxSide: LARGE_SIDE, quality: JPEG_QUALITY });
  const thumbnail = await sharp(large.bytes)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  const previewPixels = await sharp(thumbnail)
    .resize(BLURHASH_SIDE, BLURHASH_SIDE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();

  return {
    width: large.width,
    height: large.height,
    blurhash: encodeBlurhash(previewPixels, BLURHASH_SIDE, BLURHASH_SIDE, 4, 3),
    variants: { large: large.bytes, thumbnail },
  };
}
