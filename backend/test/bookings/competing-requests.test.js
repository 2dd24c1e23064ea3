import {
  createRequestedBooking,
  fetchBooking,
  performBookingAction,
} from '@stowhood/dev/fixtures/bookings.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { listNotificationTitles, setUpBookingStack } from './support.js';

const stack = setUpBookingStack();

/** Resolves to the first of two requests for one listing, with the `otherRenter`. */
async function createTwoRequests(spotCount) {
  const host = await createHost(stack);
  const listing = await createListing(stack, host, { spotCount });
  const rental = await createRequestedBooking(stack, { host, listing });
  const { renter: otherRenter } = await createRequestedBooking(stack, { host, listing });
  return { ...rental, otherRenter };
}

test.each([
  ['the host of the last spot sees the competing request', 'host', 1, 1],
  ['requests do not compete while another spot is free', 'host', 2, 0],
  ['a renter is not told of other requests', 'renter', 1, 0],
])('%s', async (_name, role, spotCount, expectedCount) => {
  const rental = await createTwoRequests(spotCount);

  const { competingRequestCount } = await fetchBooking(rental[role], rental.booking);

  expect(competingRequestCount).toBe(expectedCount);
});

test('only the renter is notified of a decline that an approval caused', async () => {
  const { host, booking, otherRenter } = await createTwoRequests(1);

  await performBookingAction(host, booking, 'approve');

  expect(await listNotificationTitles(stack, otherRenter)).toContain('Request declined');
  expect(await listNotificationTitles(stack, host)).not.toContain('Request declined');
});
