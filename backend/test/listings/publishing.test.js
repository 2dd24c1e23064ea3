import { ListingStatusService } from '@stowhood/backend/listings/listing-status.service';
import { createDraftListing, createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { ACCESS_TYPES } from '@stowhood/domain/listing-options';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();

describe('publishing', () => {
  test.each([
    [{ idVerified: false }, 'verification_required'],
    [{ phoneVerified: false }, 'verification_required'],
    [{ termsVersion: 0 }, 'terms_required'],
    [{ status: 'suspended' }, 'account_suspended'],
  ])('by a host with %j is refused with %s', async (data, expectedCode) => {
    const host = await createHost(stack);
    const draft = await createDraftListing(stack, host);
    await stack.prisma.user.update({ where: { id: host.id }, data });

    const { status, body } = await host.api.post(`/listings/${draft.id}/publish`);

    expect([status, body.code]).toEqual([403, expectedCode]);
  });

  test('requires a payout account', async () => {
    const member = await createMember(stack);
    const draft = await createDraftListing(stack, member);

    const { body } = await member.api.post(`/listings/${draft.id}/publish`);

    expect(body.code).toBe('payout_account_required');
  });

  test.each(ACCESS_TYPES)('needs no optional field when access is %s', async (accessType) => {
    const host = await createHost(stack);
    const { body: draft } = await host.api.post('/listings', {
      title: 'Long driveway',
      spaceType: 'driveway',
      widthFt: 10,
      lengthFt: 40,
      monthlyPriceCents: 9000,
      address: '2140 N Damen Ave, Chicago, IL 60647',
      lat: 41.9209,
      lng: -87.678,
      accessType,
      allowedItems: ['boat'],
      photoIds: [(await uploadPhoto(host, 'listing')).id],
    });

    const { body } = await host.api.post(`/listings/${draft.id}/publish`);

    expect(body.status).toBe('active');
  });

  test('names everything that an empty draft lacks', async () => {
    const host = await createHost(stack);
    const { body: draft } = await host.api.post('/listings', {});

    const { body } = await host.api.post(`/listings/${draft.id}/publish`);

    expect(Object.keys(body.fields)).toEqual([
      'spaceType',
      'widthFt',
      'lengthFt',
      'address',
      'lat',
      'photoIds',
      'accessType',
      'allowedItems',
      'monthlyPriceCents',
      'title',
    ]);
  });
});

describe('a published listing', () => {
  let host;
  let listingPath;
  let member;

  beforeEach(async () => {
    host = await createHost(stack);
    listingPath = `/listings/${(await createListing(stack, host)).id}`;
    member = await createMember(stack);
  });

  test('is readable by other members, with its host and town', async () => {
    expect((await member.api.get(listingPath)).body).toMatchObject({
      status: 'active',
      locality: 'Chicago, IL',
      host: { id: host.id, displayName: host.displayName },
      isAvailable: true,
      isOwn: false,
    });
  });

  test('is unavailable while paused', async () => {
    await host.api.post(`${listingPath}/pause`);

    expect((await member.api.get(listingPath)).body).toMatchObject({
      status: 'paused',
      isAvailable: false,
    });
  });

  test('is available again once resumed', async () => {
    await host.api.post(`${listingPath}/pause`);
    await host.api.post(`${listingPath}/publish`);

    expect((await member.api.get(listingPath)).body.isAvailable).toBe(true);
  });

  test('is unavailable while its host is suspended', async () => {
    await stack.prisma.user.update({ where: { id: host.id }, data: { status: 'suspended' } });

    expect((await member.api.get(listingPath)).body.isAvailable).toBe(false);
  });

  test('is gone for its host too once deleted', async () => {
    await host.api.delete(listingPath);

    expect((await host.api.get(listingPath)).status).toBe(404);
    expect((await host.api.post(`${listingPath}/publish`)).status).toBe(404);
    expect((await host.api.get('/me/listings')).body.items).toEqual([]);
  });
});

test('a draft cannot be paused', async () => {
  const host = await createHost(stack);
  const draft = await createDraftListing(stack, host);

  expect((await host.api.post(`/listings/${draft.id}/pause`)).status).toBe(409);
});

test('erasing a host’s listings leaves no location, instructions or photo', async () => {
  const host = await createHost(stack);
  const listing = await createListing(stack, host);

  await stack.prisma.$transaction((transaction) =>
    stack.app.get(ListingStatusService).eraseHostListings(transaction, host.id),
  );

  expect(await stack.prisma.listing.findUnique({ where: { id: listing.id } })).toMatchObject({
    status: 'deleted',
    address: null,
    lat: null,
    lng: null,
    accessInstructions: '',
  });
  expect(await stack.prisma.publicPoint.count({ where: { hostId: host.id } })).toBe(0);
  expect((await fetch(listing.photos[0].url)).status).toBe(404);
});
