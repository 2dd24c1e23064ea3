import { createMember } from '@stowhood/dev/fixtures/members.js';
import { buildPhotoForm, createPlainImage, uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { MAX_PHOTO_BYTES } from '@stowhood/domain/photos';
import sharp from 'sharp';
import { setUpTestStack } from './support/test-stack.js';

const stack = setUpTestStack();
let member;

beforeEach(async () => {
  member = await createMember(stack);
});

async function downloadMetadata(url) {
  const response = await fetch(url);
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

async function uploadPaddedImage(byteCount) {
  const bytes = Buffer.concat([await createPlainImage().jpeg().toBuffer()], byteCount);
  return member.api.post('/photos', buildPhotoForm('listing', bytes));
}

test('a photo comes out upright and without metadata', async () => {
  const bytes = await createPlainImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const photo = await uploadPhoto(member, 'listing', bytes);

  const { width, height, exif } = await downloadMetadata(photo.url);

  expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
});

test('a file of exactly 10 MB is accepted', async () => {
  expect((await uploadPaddedImage(MAX_PHOTO_BYTES)).status).toBe(201);
});

test('a file over 10 MB is refused', async () => {
  const { status, body } = await uploadPaddedImage(MAX_PHOTO_BYTES + 1);

  expect(status).toBe(413);
  expect(body.message).toMatch(/over 10 MB/);
});

test('a file that is no image is refused', async () => {
  const { body } = await member.api.post('/photos', buildPhotoForm('listing', 'plain text'));

  expect(body.fields.file).toMatch(/isn’t a photo/);
});

test('a private photo is served only through its signed link', async () => {
  const { url } = await uploadPhoto(member, 'message');

  expect((await fetch(url)).status).toBe(200);
  expect((await fetch(url.split('?')[0])).status).toBe(404);
});

test('a signed link expires', async () => {
  const { url } = await uploadPhoto(member, 'message');
  stack.clock.advanceTime({ hours: 2 });

  expect((await fetch(url)).status).toBe(404);
});

test('another user’s upload cannot be attached', async () => {
  const photo = await uploadPhoto(await createMember(stack), 'profile');

  expect((await member.api.patch('/me', { photoId: photo.id })).status).toBe(422);
});

test('only unattached uploads are deleted after 7 days', async () => {
  const attachedPhoto = await uploadPhoto(member, 'profile');
  await uploadPhoto(member, 'profile');
  await member.api.patch('/me', { photoId: attachedPhoto.id });
  stack.clock.advanceTime({ days: 7 });

  await stack.runDueWork();

  const photos = await stack.prisma.photo.findMany({ where: { ownerId: member.id } });
  expect(photos.map(({ id }) => id)).toEqual([attachedPhoto.id]);
});
