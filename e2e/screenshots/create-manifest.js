import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createRenter, createRequestedBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createProtectedBooking, fileClaim } from '@stowhood/dev/fixtures/claims.js';
import { openConversation, sendMessage } from '@stowhood/dev/fixtures/conversations.js';
import { submitIdentityCheck } from '@stowhood/dev/fixtures/identity.js';
import { createDraftListing, createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import {
  createMember,
  createUnverifiedMember,
  startMemberSession,
} from '@stowhood/dev/fixtures/members.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { startStaffSession } from '@stowhood/dev/fixtures/staff.js';
import { renderScene } from '@stowhood/dev/scenes/render-scene.js';

const EMPTY_PROFILE = { displayName: '', city: '', termsAcceptedAt: null, termsVersion: null };
const SUSPENSION = { status: 'suspended', suspensionReason: 'Asking for payment in cash.' };

// The longest values that the field rules allow.
const LONG_HOST_NAME = 'Maximiliana Featherstonehaugh-Montgomery';
const LONG_RENTER_NAME = 'Bartholomew Wolfeschlegelstein Okonkwo V';
const LONG_PRICE_CENTS = 499_999;
const LONG_LISTING_FIELDS = {
  title: 'Extra-wide heated warehouse bay with a loading dock, cameras and overnight guard',
  spaceType: 'warehouse',
  address: '4200 Industrial Parkway Northwest, Building 12, Fargo, ND 58102',
  lat: 46.89,
  lng: -96.8,
  spotCount: 100,
};

// The seed's last step changes each authSubject, so the rows that it returns are stale.
async function signInMember(stack, where) {
  return startMemberSession(stack, await stack.prisma.user.findUniqueOrThrow({ where }));
}

async function createAccounts(stack, { accounts, staff, hostRentals }) {
  const createNewcomer = () => createUnverifiedMember(stack, { displayName: 'Alex Sample' });
  return {
    renter: await signInMember(stack, { id: accounts.renter.id }),
    host: await signInMember(stack, { id: accounts.host.id }),
    pastDue: await signInMember(stack, { id: hostRentals.pastDue.renter.id }),
    inReview: await signInMember(stack, { email: 'noor.rahman@example.com' }),
    staff: await startStaffSession(stack, staff),
    unverified: await createNewcomer(),
    rejected: await createNewcomer(),
    withValidId: await createNewcomer(),
    withExpiredId: await createNewcomer(),
    withBlurredId: await createNewcomer(),
    withoutProfile: await createUnverifiedMember(stack, EMPTY_PROFILE),
    withOldTerms: await createMember(stack, { displayName: 'Robin Hale', termsVersion: 0 }),
    suspended: await createMember(stack, { displayName: 'Dale Mercer', ...SUSPENSION }),
    inquirer: await createRenter(stack, { displayName: 'Kit Alvarez' }),
    longNameHost: await createHost(stack, { displayName: LONG_HOST_NAME }),
    longNameRenter: await createRenter(stack, { displayName: LONG_RENTER_NAME }),
  };
}

async function createLongTextRentals(stack, { longNameHost: host, longNameRenter: renter }) {
  const photoBytes = await renderScene({ spaceType: 'warehouse', seed: 1 });

  async function createRental(createBooking, fields) {
    const photoIds = [(await uploadPhoto(host, 'listing', photoBytes)).id];
    const listing = await createListing(stack, host, {
      ...LONG_LISTING_FIELDS,
      ...fields,
      photoIds,
    });
    return createBooking(stack, { host, renter, listing });
  }

  const active = await createRental(createProtectedBooking);
  await fileClaim(renter, active.booking);
  const repeatedClaim = await fileClaim(renter, active.booking);
  const requested = await createRental(createRequestedBooking, {
    monthlyPriceCents: LONG_PRICE_CENTS,
    spotCount: 1,
  });
  const competing = await createRequestedBooking(stack, { host, listing: requested.listing });
  await createDraftListing(stack, host, { ...LONG_LISTING_FIELDS, photoIds: [] });
  const { conversationId } = requested.booking;
  await sendMessage(renter, { id: conversationId }, `example.com/${'inventory'.repeat(8)}`);
  return {
    longListingId: requested.listing.id,
    longBookingId: active.booking.id,
    longConversationId: conversationId,
    longHostId: host.id,
    competingBookingId: competing.booking.id,
    repeatedClaimId: repeatedClaim.id,
  };
}

/**
 * Adds the states that the seeded `demo` lacks. Resolves to the signed-in `accounts` that the
 * tables name, and the `pathParameters` that fill the `{placeholders}` in their paths.
 */
export async function createManifest(stack, demo) {
  const { hostListings, hostRentals, renterRentals } = demo;
  const accounts = await createAccounts(stack, demo);
  await submitIdentityCheck(stack, accounts.rejected, { specimen: 'expired' });
  await requireSuccess(accounts.inquirer.api.post(`/users/${accounts.longNameHost.id}/block`));

  const pathParameters = {
    apiUrl: stack.apiUrl,
    hostId: accounts.host.id,
    listingId: hostListings.garage.id,
    activeBookingId: renterRentals.active.booking.id,
    completedBookingId: renterRentals.completed.booking.id,
    endingBookingId: renterRentals.ending.booking.id,
    declinedBookingId: renterRentals.declined.booking.id,
    cancelledBookingId: renterRentals.cancelled.booking.id,
    oversizedBookingId: hostRentals.oversized.booking.id,
    pastDueBookingId: hostRentals.pastDue.booking.id,
    activeConversationId: renterRentals.active.booking.conversationId,
    requestConversationId: hostRentals.requested.booking.conversationId,
    emptyConversationId: (await openConversation(accounts.inquirer, hostListings.garage)).id,
    claimId: renterRentals.completed.claim.id,
    approvedClaimId: hostRentals.reviewed.claim.id,
    ...(await createLongTextRentals(stack, accounts)),
  };
  await stack.runDueWork();
  return { accounts, pathParameters };
}
