import { ValidationError } from '../../http/api-errors.js';
import { convertToJpeg } from '../../photos/convert-to-jpeg.js';

// Enough for about 4 pixels to a barcode module when the card fills half of the photo.
const MAX_SIDE = 2400;
const MIN_SIDE = 240;

/** Re-encodes an upload as a JPEG without metadata, or throws a ValidationError. */
export async function encodeIdentityImage(bytes) {
  const image = await convertToJpeg(bytes, { maxSide: MAX_SIDE, quality: 92 });
  if (Math.min(image.width, image.height) < MIN_SIDE) {
    throw new ValidationError({ file: 'That photo is too small or too narrow. Take another one.' });
  }
  return image.bytes;
}
