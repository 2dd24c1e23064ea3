import {
  createDraftListing,
  createHost,
  createListing,
  GARAGE_FIELDS,
} from '@stowhood/dev/fixtures/listings.js';
import { createMember, createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
let host;

beforeEach(async () => {
  host = await createHost(stack);
});

describe('a draft', () => {
  test('can be partial, and needs no verification', async () => {
    const member = await createUnverifiedMember(stack);

    const { status, body } = await member.api.post('/listings', { spaceType: 'shed' });

    expect(status).toBe(201);
    expect(body).toMatchObject({ status: 'draft', spaceType: 'shed', title: null, areaSqFt: null });
  });

  test('is hidden from other members', async () => {
    const draft = await createDraftListing(stack, host);
    const member = await createMember(stack);

    expect((await member.api.get(`/listings/${draft.id}`)).status).toBe(404);
  });

  test('loses its public location with its pin', async () => {
    const draft = await createDraftListing(stack, host);

    const { body } = await host.api.patch(`/listings/${draft.id}`, { lat: null, lng: null });

    expect(body).toMatchObject({ approxLat: null, approxLng: null, timeZone: null });
  });
});

describe('an edit', () => {
  test('keeps the fields that it leaves out', async () => {
    const listing = await createListing(stack, host);

    const { body } = await host.api.patch(`/listings/${listing.id}`, { title: 'Heated garage' });

    expect(body).toEqual({ ...listing, title: 'Heated garage' });
  });

  test('recomputes the area', async () => {
    const listing = await createListing(stack, host, { widthFt: 10, lengthFt: 20 });

    const { body } = await host.api.patch(`/listings/${listing.id}`, { widthFt: 12.5 });

    expect(body.areaSqFt).toBe(250);
  });

  test('takes the time zone from the location', async () => {
    const listing = await createListing(stack, host);

    const { body } = await host.api.patch(`/listings/${listing.id}`, { lat: 45.52, lng: -122.68 });

    expect([listing.timeZone, body.timeZone]).toEqual(['America/Chicago', 'America/Los_Angeles']);
  });

  test('stores weekly access hours', async () => {
    const listing = await createListing(stack, host);
    const accessHours = [{ day: 6, opensAt: '09:30', closesAt: '24:00' }];

    const { body } = await host.api.patch(`/listings/${listing.id}`, {
      accessType: 'scheduled',
      accessHours,
    });

    expect(body.accessHours).toEqual(accessHours);
  });

  test.each([
    ['title', null],
    ['monthlyPriceCents', null],
    ['allowedItems', []],
    ['photoIds', []],
  ])('cannot clear %s of an active listing', async (field, emptyValue) => {
    const listing = await createListing(stack, host);

    const { body } = await host.api.patch(`/listings/${listing.id}`, { [field]: emptyValue });

    expect(Object.keys(body.fields)).toEqual([field]);
    expect((await host.api.get(`/listings/${listing.id}`)).body).toEqual(listing);
  });

  test('to a published listing is refused while the host is suspended', async () => {
    const listing = await createListing(stack, host);
    await stack.prisma.user.update({ where: { id: host.id }, data: { status: 'suspended' } });

    const { body } = await host.api.patch(`/listings/${listing.id}`, { title: 'Heated garage' });

    expect(body.code).toBe('account_suspended');
  });
});

test('a duplicate is a draft with the same fields and photos, and no history', async () => {
  const listing = await createListing(stack, host);
  const history = { rating: 5, reviewCount: 2, takenSpotCount: 1 };
  await stack.prisma.listing.update({ where: { id: listing.id }, data: history });

  const { body } = await host.api.post(`/listings/${listing.id}/duplicate`);

  expect(body.id).not.toBe(listing.id);
  expect(body).toMatchObject({
    ...GARAGE_FIELDS,
    photos: listing.photos.map(({ id }) => ({ id })),
  });
  expect(body).toMatchObject({ status: 'draft', rating: null, reviewCount: 0, takenSpotCount: 0 });
});

test.each([
  ['patch', ''],
  ['delete', ''],
  ['post', '/publish'],
  ['post', '/pause'],
  ['post', '/duplicate'],
])('%s /listings/:id%s is a 404 for another host', async (method, suffix) => {
  const listing = await createListing(stack, host);
  const otherHost = await createHost(stack);

  expect((await otherHost.api[method](`/listings/${listing.id}${suffix}`, {})).status).toBe(404);
});
