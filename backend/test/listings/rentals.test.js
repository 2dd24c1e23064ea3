import {
  createActiveBooking,
  createCompletedBooking,
  createDeclinedBooking,
  createEndingBooking,
  createRequestedBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { setUpTestStack } from '../support/test-stack.js';

const PRIVATE_FIELDS = ['address', 'lat', 'lng', 'accessInstructions'];

const stack = setUpTestStack();

async function listVisiblePrivateFields(member, listing) {
  const { status, body } = await member.api.get(`/listings/${listing.id}`);
  expect(status).toBe(200);
  return PRIVATE_FIELDS.filter((field) => field in body);
}

describe('the exact location', () => {
  test.each([
    ['active', createActiveBooking],
    ['ending', createEndingBooking],
  ])('is shown to the renter of an %s booking', async (_status, createBooking) => {
    const { renter, listing } = await createBooking(stack);

    expect(await listVisiblePrivateFields(renter, listing)).toEqual(['address', 'lat', 'lng']);
  });

  test.each([
    ['requested', createRequestedBooking],
    ['declined', createDeclinedBooking],
    ['completed', createCompletedBooking],
  ])('is hidden from the renter of a %s booking', async (_status, createBooking) => {
    const { renter, listing } = await createBooking(stack);

    expect(await listVisiblePrivateFields(renter, listing)).toEqual([]);
  });

  test('is hidden from other members while someone rents the space', async () => {
    const { listing } = await createActiveBooking(stack);

    expect(await listVisiblePrivateFields(await createMember(stack), listing)).toEqual([]);
  });

  test('stays the booked one for the renter after the host moves the listing', async () => {
    const { host, renter, listing } = await createActiveBooking(stack);
    await host.api.patch(`/listings/${listing.id}`, {
      address: '9 Elm St, Evanston',
      lat: 42.04,
      lng: -87.69,
    });

    const { body } = await renter.api.get(`/listings/${listing.id}`);

    expect(body).toMatchObject({ address: listing.address, lat: listing.lat, lng: listing.lng });
  });
});

describe.each([
  ['pausing', (host, listing) => host.api.post(`/listings/${listing.id}/pause`)],
  ['deleting', (host, listing) => host.api.delete(`/listings/${listing.id}`)],
])('%s a listing', (_action, unlist) => {
  test.each([
    ['active', createActiveBooking],
    ['ending', createEndingBooking],
  ])('is blocked by an %s booking, which the error names', async (_status, createBooking) => {
    const { host, listing, booking } = await createBooking(stack);

    const { status, body } = await unlist(host, listing);

    expect(status).toBe(409);
    expect(body).toMatchObject({ code: 'listing_has_rentals', details: { bookingId: booking.id } });
  });

  test('declines its open requests', async () => {
    const { host, renter, listing, booking } = await createRequestedBooking(stack);

    await unlist(host, listing);

    expect((await fetchBooking(renter, booking)).status).toBe('declined');
  });

  test('and approving a request in parallel lets only one succeed', async () => {
    const { host, listing, booking } = await createRequestedBooking(stack);

    const responses = await Promise.all([
      unlist(host, listing),
      host.api.post(`/bookings/${booking.id}/approve`),
    ]);

    expect(responses.map(({ status }) => status).filter((status) => status >= 400)).toEqual([409]);
  });
});

test('pausing during a rental that is already ending names its last day', async () => {
  const { host, listing, booking } = await createEndingBooking(stack);

  const { body } = await host.api.post(`/listings/${listing.id}/pause`);

  expect(body.message).toContain(`Try again after ${formatCalendarDate(booking.endDate)}`);
});

test('a past rental keeps its cover photo after the listing is deleted', async () => {
  const { host, renter, listing, booking } = await createCompletedBooking(stack);
  expect((await host.api.delete(`/listings/${listing.id}`)).status).toBe(204);
  await stack.runDueWork();

  const { coverPhoto } = (await fetchBooking(renter, booking)).listing;

  expect((await fetch(coverPhoto.url)).status).toBe(200);
});

describe('a listing with two of three spots rented and one request', () => {
  let host;
  let listing;

  beforeAll(async () => {
    host = await createHost(stack);
    listing = await createListing(stack, host, { spotCount: 3 });
    await createActiveBooking(stack, { host, listing });
    await createActiveBooking(stack, { host, listing });
    await createRequestedBooking(stack, { host, listing });
  });

  test('shows those counts to its host', async () => {
    expect((await host.api.get('/me/listings')).body.items).toMatchObject([
      { id: listing.id, spotCount: 3, takenSpotCount: 2, openRequestCount: 1, isFull: false },
    ]);
  });

  test('cannot be reduced to one spot', async () => {
    const { body } = await host.api.patch(`/listings/${listing.id}`, { spotCount: 1 });

    expect(body.fields.spotCount).toBe('2 spots are rented, so you need at least 2.');
  });
});

test('removing the last free spot declines the open requests', async () => {
  const host = await createHost(stack);
  const listing = await createListing(stack, host, { spotCount: 2 });
  await createActiveBooking(stack, { host, listing });
  const { renter, booking } = await createRequestedBooking(stack, { host, listing });

  await host.api.patch(`/listings/${listing.id}`, { spotCount: 1 });

  expect((await fetchBooking(renter, booking)).status).toBe('declined');
});
