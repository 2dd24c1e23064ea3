import { readFileSync } from 'node:fs';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { buildPhotoForm, createPlainImage, uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { MAX_PHOTO_BYTES } from '@stowhood/domain/photos';
import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';
import { setUpTestStack } from '../support/test-stack.js';

// 256 × 128, red on the left and blue on the right, with GPS tags and a clockwise quarter turn.
const ROTATED_HEIC = readFileSync(new URL('./rotated.heic', import.meta.url));
const STEEL_BLUE = [70, 130, 180];
const MAX_CHANNEL_ERROR = 20;

const stack = setUpTestStack();
let member;

beforeEach(async () => {
  member = await createMember(stack);
});

function postPhoto(bytes, fileName) {
  return member.api.post('/photos', buildPhotoForm('listing', bytes, fileName));
}

async function downloadImage(url) {
  const response = await fetch(url);
  return sharp(Buffer.from(await response.arrayBuffer()));
}

/** The largest channel difference between `expectedColor` and the photo's top-right pixel. */
async function measureColorError({ url, width }, expectedColor) {
  const image = await downloadImage(url);
  const pixel = await image
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return Math.max(...expectedColor.map((channel, index) => Math.abs(channel - pixel[index])));
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createPlainImage().jpeg().toBuffer()], byteCount);
}

/** Overwrites the dimensions in every `ispe` (image spatial extents) box. */
function declareHeicSide(original, side) {
  const bytes = Buffer.from(original);
  for (const { index } of bytes.toString('latin1').matchAll(/ispe/g)) {
    bytes.writeUInt32BE(side, index + 8);
    bytes.writeUInt32BE(side, index + 12);
  }
  return bytes;
}

describe('an accepted photo', () => {
  test.each([
    ['JPEG', createPlainImage().jpeg(), STEEL_BLUE],
    ['PNG', createPlainImage().png(), STEEL_BLUE],
    ['WebP', createPlainImage().webp(), STEEL_BLUE],
    ['CMYK JPEG', createPlainImage().toColorspace('cmyk').jpeg(), STEEL_BLUE],
    ['16-bit PNG', createPlainImage().toColorspace('rgb16').png(), STEEL_BLUE],
    ['grayscale JPEG', createPlainImage().toColorspace('b-w').jpeg(), [125, 125, 125]],
    ['transparent PNG', createPlainImage().ensureAlpha(0).png(), [255, 255, 255]],
  ])(
    'keeps the color of a %s, whatever the file is called',
    async (_format, image, expectedColor) => {
      const { body } = await postPhoto(await image.toBuffer(), 'notes.txt');

      expect(await measureColorError(body, expectedColor)).toBeLessThan(MAX_CHANNEL_ERROR);
    },
  );

  test('is turned upright by its EXIF orientation', async () => {
    const bytes = await createPlainImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await uploadPhoto(member, 'listing', bytes)).toMatchObject({ width: 48, height: 64 });
  });

  test('is turned upright when it is a HEIC', async () => {
    const photo = await uploadPhoto(member, 'listing', ROTATED_HEIC);

    expect(photo).toMatchObject({ width: 128, height: 256 });
    expect(await measureColorError(photo, [255, 0, 0])).toBeLessThan(MAX_CHANNEL_ERROR);
  });

  test.each(['url', 'thumbnailUrl'])('has no metadata at its %s', async (urlField) => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 55/1 15/1' } };
    const bytes = await createPlainImage().withExif(exif).jpeg().toBuffer();
    const photo = await uploadPhoto(member, 'listing', bytes);

    const image = await downloadImage(photo[urlField]);

    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  test('is scaled down for the gallery and for cards', async () => {
    const bytes = await createPlainImage({ width: 4000, height: 3000 }).jpeg().toBuffer();
    const photo = await uploadPhoto(member, 'listing', bytes);

    const thumbnail = await downloadImage(photo.thumbnailUrl);

    expect(photo).toMatchObject({ width: 1600, height: 1200 });
    expect(await thumbnail.metadata()).toMatchObject({ width: 800, height: 600 });
  });

  test('has a blurred placeholder', async () => {
    const { blurhash } = await uploadPhoto(member, 'listing');

    expect(isBlurhashValid(blurhash).result).toBe(true);
  });

  test('can be exactly 10 MB', async () => {
    expect((await postPhoto(await createPaddedJpeg(MAX_PHOTO_BYTES))).status).toBe(201);
  });
});

describe('an upload is refused when it is', () => {
  test('over 10 MB', async () => {
    const { status, body } = await postPhoto(await createPaddedJpeg(MAX_PHOTO_BYTES + 1));

    expect(status).toBe(413);
    expect(body.message).toMatch(/over 10 MB/);
  });

  test.each([
    ['plain text', 'plain text'],
    ['empty', ''],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a truncated HEIC', ROTATED_HEIC.subarray(0, 200)],
  ])('%s', async (_description, bytes) => {
    expect((await postPhoto(bytes)).body.fields.file).toMatch(/isn’t a photo/);
  });

  test('a truncated JPEG', async () => {
    const bytes = await createPlainImage({ width: 800, height: 600 }).jpeg().toBuffer();

    const { body } = await postPhoto(bytes.subarray(0, bytes.length / 2));

    expect(body.fields.file).toMatch(/isn’t a photo/);
  });

  test('a JPEG that declares 3,600 megapixels', async () => {
    const bytes = await createPlainImage().jpeg().toBuffer();
    const frameHeaderIndex = bytes.indexOf('ffc0', 0, 'hex');
    bytes.writeUInt16BE(60_000, frameHeaderIndex + 5);
    bytes.writeUInt16BE(60_000, frameHeaderIndex + 7);

    expect((await postPhoto(bytes)).body.fields.file).toMatch(/over 65 megapixels/);
  });

  test('a HEIC that declares 100 megapixels', async () => {
    const { body } = await postPhoto(declareHeicSide(ROTATED_HEIC, 10_000));

    expect(body.fields.file).toMatch(/over 65 megapixels/);
  });
});
