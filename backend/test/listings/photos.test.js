import { createDraftListing, createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
let host;

beforeEach(async () => {
  host = await createHost(stack);
});

async function uploadListingPhotos(count) {
  const photos = await Promise.all(
    Array.from({ length: count }, () => uploadPhoto(host, 'listing')),
  );
  return photos.map(({ id }) => id);
}

async function isPhotoServed(photoId) {
  return (await stack.api.get(`/photos/${photoId}/thumbnail`)).status === 200;
}

test('photos come back in the order that the host set', async () => {
  const [firstId, secondId] = await uploadListingPhotos(2);
  const listing = await createListing(stack, host, { photoIds: [firstId, secondId] });

  const { body } = await host.api.patch(`/listings/${listing.id}`, {
    photoIds: [secondId, firstId],
  });

  expect(body.photos.map(({ id }) => id)).toEqual([secondId, firstId]);
});

test('a listing takes 20 photos and refuses the 21st', async () => {
  const photoIds = await uploadListingPhotos(21);
  const listing = await createDraftListing(stack, host, { photoIds: photoIds.slice(0, 20) });

  const { body } = await host.api.patch(`/listings/${listing.id}`, { photoIds });

  expect(listing.photos).toHaveLength(20);
  expect(body.fields.photoIds).toBe('A listing can have at most 20 photos.');
});

test('another user’s upload is refused', async () => {
  const photo = await uploadPhoto(await createHost(stack), 'listing');

  expect((await host.api.post('/listings', { photoIds: [photo.id] })).status).toBe(422);
});

test('a refused photo leaves no draft behind', async () => {
  await host.api.post('/listings', { photoIds: [crypto.randomUUID()] });

  expect((await host.api.get('/me/listings')).body.items).toEqual([]);
});

test('a private photo cannot become a listing photo', async () => {
  const photo = await uploadPhoto(host, 'message');

  expect((await host.api.post('/listings', { photoIds: [photo.id] })).status).toBe(422);
});

test('a removed photo is no longer served', async () => {
  const [keptId, removedId] = await uploadListingPhotos(2);
  const listing = await createListing(stack, host, { photoIds: [keptId, removedId] });

  await host.api.patch(`/listings/${listing.id}`, { photoIds: [keptId] });

  expect([await isPhotoServed(keptId), await isPhotoServed(removedId)]).toEqual([true, false]);
});

test('a photo shared with a duplicate lasts until both listings are deleted', async () => {
  const original = await createListing(stack, host);
  const { body: duplicate } = await host.api.post(`/listings/${original.id}/duplicate`);
  const photoId = original.photos[0].id;

  await host.api.delete(`/listings/${original.id}`);
  expect(await isPhotoServed(photoId)).toBe(true);

  await host.api.delete(`/listings/${duplicate.id}`);
  expect(await isPhotoServed(photoId)).toBe(false);
});

test('a refusal identifies the upload that expired', async () => {
  const [expiredId] = await uploadListingPhotos(1);
  stack.clock.advanceTime({ days: 8 });
  const [recentId] = await uploadListingPhotos(1);

  const { body } = await host.api.post('/listings', { photoIds: [recentId, expiredId] });

  expect(body).toMatchObject({ code: 'photo_unavailable', details: { photoIds: [expiredId] } });
});
