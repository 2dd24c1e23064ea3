import { createMember } from '@stowhood/dev/fixtures/members.js';
import { MAX_SAVED_SPACES } from '@stowhood/domain/search-rules';
import { setUpTestStack } from '../support/test-stack.js';
import { insertListings } from './search-support.js';

const stack = setUpTestStack();

let host;
let renter;
let listing;

beforeEach(async () => {
  [host, renter] = await Promise.all([createMember(stack), createMember(stack)]);
  [listing] = await insertListings(stack, host, [{}]);
  await renter.api.put(`/saved-spaces/${listing.id}`);
});

async function fetchSavedCards(member = renter) {
  return (await member.api.get('/saved-spaces')).body.items;
}

test('a saved listing is listed as an available card', async () => {
  expect(await fetchSavedCards()).toMatchObject([{ id: listing.id, isAvailable: true }]);
});

test('a saved card has what the fit check needs', async () => {
  const { heightFt, entranceWidthFt, entranceHeightFt, features, allowedItems } =
    await stack.prisma.listing.findUniqueOrThrow({ where: { id: listing.id } });

  expect(await fetchSavedCards()).toMatchObject([
    { heightFt, entranceWidthFt, entranceHeightFt, features, allowedItems },
  ]);
});

test('saving twice keeps one entry', async () => {
  await renter.api.put(`/saved-spaces/${listing.id}`);
  expect((await renter.api.get('/saved-spaces/ids')).body).toEqual({ listingIds: [listing.id] });
});

test('removing a saved listing affects only the caller', async () => {
  await host.api.put(`/saved-spaces/${listing.id}`);

  await renter.api.delete(`/saved-spaces/${listing.id}`);

  expect(await fetchSavedCards(renter)).toHaveLength(0);
  expect(await fetchSavedCards(host)).toHaveLength(1);
});

test('a paused listing stays saved and is marked unavailable', async () => {
  await host.api.post(`/listings/${listing.id}/pause`);
  expect(await fetchSavedCards()).toMatchObject([{ id: listing.id, isAvailable: false }]);
});

test('a deleted listing leaves the list', async () => {
  await host.api.delete(`/listings/${listing.id}`);
  expect(await fetchSavedCards()).toEqual([]);
});

test('a draft cannot be saved', async () => {
  const [draft] = await insertListings(stack, host, [{ status: 'draft' }]);
  expect((await renter.api.put(`/saved-spaces/${draft.id}`)).status).toBe(404);
});

test('saving one more than the limit is refused', async () => {
  const [extra, ...others] = await insertListings(
    stack,
    host,
    new Array(MAX_SAVED_SPACES).fill({}),
  );
  const createdAt = stack.clock.now();
  await stack.prisma.savedSpace.createMany({
    data: others.map(({ id }) => ({ userId: renter.id, listingId: id, createdAt })),
  });

  const { status, body } = await renter.api.put(`/saved-spaces/${extra.id}`);

  expect([status, body.code]).toEqual([409, 'too_many_saved_spaces']);
});
