import { randomUUID } from 'node:crypto';
import {
  buildBookingRequest,
  createActiveBooking,
  createRenter,
  createRequestedBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createDraftListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { BOOKING_RULES } from '@stowhood/domain/booking-rules';
import { createHostWithListing, setUpBookingStack, uploadPhotoIds } from './support.js';

const stack = setUpBookingStack();
let host, listing, renter, plans;

beforeAll(async () => {
  ({ host, listing } = await createHostWithListing(stack));
  plans = (await host.api.get('/protection-plans')).body.items;
});

beforeEach(async () => {
  renter = await createRenter(stack);
});

async function postRequest(overrides, member = renter) {
  return member.api.post('/bookings', await buildBookingRequest(member, listing, overrides));
}

test('three protection plans are on sale', () => {
  expect(plans).toMatchObject([
    { name: 'Basic', coverageCents: 500_000, monthlyCostCents: 900 },
    { name: 'Standard', coverageCents: 1_000_000, monthlyCostCents: 1500 },
    { name: 'Premium', coverageCents: 2_500_000, monthlyCostCents: 2900 },
  ]);
});

test('a quote adds the fee and plan for the renter and leaves the host the full price', async () => {
  const { body } = await renter.api.get(`/listings/${listing.id}/quote?planId=${plans[1].id}`);

  expect(body).toMatchObject({
    renterFeeCents: 1000,
    planCostCents: 1500,
    totalCents: 12_500,
    hostPayoutCents: 10_000,
  });
});

test('a draft has no quote', async () => {
  const draft = await createDraftListing(stack, host);

  expect((await renter.api.get(`/listings/${draft.id}/quote`)).status).toBe(404);
});

test('a request opens the conversation with its event', async () => {
  const { body } = await postRequest();

  const messages = await stack.prisma.message.findMany({
    where: { conversationId: body.conversationId },
  });
  expect(messages).toMatchObject([{ bookingStatus: 'requested', senderId: renter.id }]);
});

test('the host sees the item, its photos and the space that it must fit', async () => {
  const itemPhotoIds = await uploadPhotoIds(renter, 'item', 2);
  const { body } = await postRequest({ itemCategory: 'vehicle', itemLengthFt: 24, itemPhotoIds });

  expect(await fetchBooking(host, body)).toMatchObject({
    itemLengthFt: 24,
    itemPhotos: itemPhotoIds.map((id) => ({ id })),
    space: { spaceType: 'garage', widthFt: 10, lengthFt: 20, heightFt: 8 },
  });
});

test('editing the listing changes none of a booking’s terms', async () => {
  const rental = await createRequestedBooking(stack);
  const edits = {
    title: 'Renamed garage',
    monthlyPriceCents: 20_000,
    widthFt: 5,
    houseRules: 'No visits.',
  };

  await requireSuccess(rental.host.api.patch(`/listings/${rental.listing.id}`, edits));

  expect(await fetchBooking(rental.renter, rental.booking)).toEqual(rental.booking);
});

test('a value above the plan’s coverage is accepted', async () => {
  expect((await postRequest({ planId: plans[0].id, itemValueCents: 500_001 })).status).toBe(201);
});

describe('a request is refused', () => {
  test.each([
    ['verification_required', { idVerified: false }],
    ['verification_required', { phoneVerified: false }],
    ['terms_required', { termsVersion: null }],
    ['account_suspended', { status: 'suspended' }],
  ])('with %s for a renter with %j', async (code, columns) => {
    const response = await postRequest({}, await createRenter(stack, columns));

    expect(response).toMatchObject({ status: 403, body: { code } });
  });

  test.each([
    [422, 'item_not_allowed', { itemCategory: 'boat' }],
    [422, 'rules_not_accepted', { acceptRules: false }],
    [422, 'invalid_start_date', { startsInDays: -1 }],
    [422, 'invalid_start_date', { startsInDays: 61 }],
    [422, 'invalid_input', { startDate: '2027-02-30' }],
    [409, 'price_changed', { expectedTotalCents: 10_999 }],
  ])('with %i %s for %j', async (status, code, overrides) => {
    expect(await postRequest(overrides)).toMatchObject({ status, body: { code } });
  });

  test('for an unknown plan', async () => {
    expect((await postRequest({ planId: randomUUID() })).body.fields).toHaveProperty('planId');
  });

  test('without a card', async () => {
    expect((await postRequest({}, await createMember(stack))).body.code).toBe(
      'payment_method_required',
    );
  });

  test('for the member’s own listing', async () => {
    expect((await postRequest({}, host)).body.code).toBe('own_listing');
  });

  test('when the host has blocked the renter', async () => {
    await host.api.post(`/users/${renter.id}/block`);

    expect((await postRequest()).body.code).toBe('blocked');
  });

  test('while another of the renter’s is open', async () => {
    await postRequest();

    expect((await postRequest()).body.code).toBe('duplicate_request');
  });

  test('for a full listing', async () => {
    const { listing: fullListing } = await createActiveBooking(stack);

    expect((await postRequest({ listingId: fullListing.id })).body.code).toBe('listing_full');
  });

  test('for a paused listing', async () => {
    const other = await createHostWithListing(stack);
    await other.host.api.post(`/listings/${other.listing.id}/pause`);

    expect((await postRequest({ listingId: other.listing.id })).body.code).toBe(
      'listing_unavailable',
    );
  });

  test('with another member’s photo', async () => {
    const photo = await uploadPhoto(host, 'item');

    expect((await postRequest({ itemPhotoIds: [photo.id] })).body.fields).toHaveProperty(
      'itemPhotoIds',
    );
  });
});

test('a request past its 48 hours does not block a new one', async () => {
  await postRequest();
  stack.clock.advanceTime({ hours: 48 });

  expect((await postRequest()).status).toBe(201);
});

describe('limits', () => {
  const measurementLimits = ['itemLengthFt', 'itemWidthFt', 'itemHeightFt', 'itemAreaSqFt'].flatMap(
    (fieldName) => {
      const { min, max } = BOOKING_RULES[fieldName];
      return [
        [fieldName, 'minimum', min, min - 0.01],
        [fieldName, 'maximum', max, max + 0.01],
      ];
    },
  );

  test.each([
    ['itemDescription', 'minimum', 'x', ' '],
    ['itemDescription', 'maximum', '📦'.repeat(500), '📦'.repeat(501)],
    ['itemValueCents', 'minimum', 0, -1],
    ['itemValueCents', 'maximum', 1_000_000_000, 1_000_000_001],
    ['itemValueCents', 'precision', 1, 1.5],
    ['startDate', 'minimum', '2027-01-11', '2027-01-10'],
    ['startDate', 'maximum', '2027-03-12', '2027-03-13'],
    ...measurementLimits,
  ])(
    '%s is accepted at its %s and refused past it',
    async (fieldName, _limitName, atLimit, pastLimit) => {
      const refused = await postRequest({ [fieldName]: pastLimit });
      const accepted = await postRequest({ [fieldName]: atLimit });

      expect(refused).toMatchObject({
        status: 422,
        body: { fields: { [fieldName]: expect.any(String) } },
      });
      expect(accepted).toMatchObject({ status: 201, body: { [fieldName]: atLimit } });
    },
  );

  test('six item photos are accepted and a seventh is refused', async () => {
    const itemPhotoIds = await uploadPhotoIds(renter, 'item', 7);

    expect((await postRequest({ itemPhotoIds })).status).toBe(422);
    expect((await postRequest({ itemPhotoIds: itemPhotoIds.slice(1) })).status).toBe(201);
  });
});
