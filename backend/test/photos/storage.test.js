import { createMember } from '@stowhood/dev/fixtures/members.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
let member;

beforeEach(async () => {
  member = await createMember(stack);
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
