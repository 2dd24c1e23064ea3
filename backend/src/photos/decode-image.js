import sharp from 'sharp';
import { ValidationError } from '../http/api-errors.js';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 64;
const NOT_AN_IMAGE_MESSAGE = 'That file isn’t a photo we can read. Use a JPEG, PNG or WebP.';

/**
 * Decodes an upload into upright RGB pixels, at most `maxSide` wide and high, and returns them as
 * a sharp pipeline. Only pixels survive, so no metadata can reach an output.
 */
export async function decodeImage(bytes, maxSide) {
  const { format, width, height } = await rejectOnFailure(() =>
    sharp(bytes, { limitInputPixels: false }).metadata(),
  );
  if (!SUPPORTED_FORMATS.includes(format))
    throw new ValidationError({ file: NOT_AN_IMAGE_MESSAGE });
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ValidationError({
      file: `That photo is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`,
    });
  }

  const { data, info } = await rejectOnFailure(() =>
    sharp(bytes, { autoOrient: true, failOn: 'error' })
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColorspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function rejectOnFailure(readImage) {
  try {
    return await readImage();
  } catch {
    throw new ValidationError({ file: NOT_AN_IMAGE_MESSAGE });
  }
}
