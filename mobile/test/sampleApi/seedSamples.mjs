import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import {
  createCompletedBooking,
  createRenter,
  createRequestedBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { createProtectedBooking, fileClaim } from '@stowhood/dev/fixtures/claims.js';
import { sendMessage } from '@stowhood/dev/fixtures/conversations.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';

/** Resolves to `{ accounts, ids }`: a session for each account, and a record for each screen. */
export async function seedSamples(stack) {
  const host = await createHost(stack);
  const renter = await createRenter(stack, { email: 'jordan@example.com' });
  const applicant = await createRenter(stack, { displayName: 'Priya Shah' });
  const newcomer = await createUnverifiedMember(stack, { displayName: 'Alex Kim' });
  const listing = await createListing(stack, host, { spotCount: 3, lat: 41.86, lng: -87.66 });

  const completed = await createCompletedBooking(stack, { host, renter, listing });
  const { booking } = await createProtectedBooking(stack, { host, renter, listing });
  const requested = await createRequestedBooking(stack, { host, renter: applicant, listing });
  const claim = await fileClaim(renter, booking);
  const { id: photoId } = await uploadPhoto(host, 'message');
  await sendMessage(host, { id: booking.conversationId }, 'The key is by the door.', { photoId });
  await requireSuccess(renter.api.put(`/saved-spaces/${listing.id}`));
  await requireSuccess(renter.api.post(`/users/${newcomer.id}/block`));

  const toCredentials = ({ id, token }) => ({ userId: id, token });
  return {
    accounts: {
      host: toCredentials(host),
      renter: toCredentials(renter),
      newcomer: toCredentials(newcomer),
    },
    ids: {
      host: host.id,
      listing: listing.id,
      activeBooking: booking.id,
      completedBooking: completed.booking.id,
      requestedBooking: requested.booking.id,
      conversation: booking.conversationId,
      payment: booking.payments[0].id,
      claim: claim.id,
    },
  };
}
