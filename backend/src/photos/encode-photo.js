import { encode as encodeBlurhash } from 'blurhash';
import { decodeImage } from './decode-image.js';

export const PHOTO_VARIANTS = ['large', 'thumbnail'];

const LARGE_SIDE = 1600;
const THUMBNAIL_SIDE = 800;
const BLURHASH_SIDE = 16;
const JPEG_OPTIONS = { quality: 82 };

/** Re-encodes an upload as one JPEG per variant, with a blurred placeholder. */
export async function encodePhoto(bytes) {
  const image = await decodeImage(bytes, LARGE_SIDE);
  const [large, thumbnail, previewPixels] = await Promise.all([
    image.clone().jpeg(JPEG_OPTIONS).toBuffer({ resolveWithObject: true }),
    image
      .clone()
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg(JPEG_OPTIONS)
      .toBuffer(),
    image
      .clone()
      .resize(BLURHASH_SIDE, BLURHASH_SIDE, { fit: 'fill' })
      .ensureAlpha()
      .raw()
      .toBuffer(),
  ]);

  return {
    width: large.info.width,
    height: large.info.height,
    blurhash: encodeBlurhash(previewPixels, BLURHASH_SIDE, BLURHASH_SIDE, 4, 3),
    variants: { large: large.data, thumbnail },
  };
}
