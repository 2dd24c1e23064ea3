/** What must hold before a request is stored. Each failure has its own error code. */
import { BOOKING_STATUS_GROUPS } from '@stowhood/domain/booking-lifecycle';
import { validateStartDate } from '@stowhood/domain/booking-rules';
import { isListingFull } from '@stowhood/domain/listing-rules';
import { formatPrice } from '@stowhood/domain/money';
import { assertGoodStanding } from '../auth/member-requirements.js';
import { ConflictError, ForbiddenError, ValidationError } from '../http/api-errors.js';

export function assertListingIsBookable(listing, renterId) {
  if (listing.hostId === renterId) {
    throw new ForbiddenError('own_listing', 'You can’t book your own space.');
  }
  if (listing.status !== 'active' || listing.host.status !== 'active') {
    throw new ConflictError('listing_unavailable', 'This space isn’t taking requests right now.');
  }
  assertSpotIsFree(listing);
}

export function assertSpotIsFree(listing) {
  if (isListingFull(listing)) {
    throw new ConflictError('listing_full', 'Every spot in this space is taken.');
  }
}

export function assertRequestMatchesListing(request, listing, { quote, today }) {
  if (!listing.allowedItems.includes(request.itemCategory)) {
    const itemCategory = 'This host doesn’t accept that kind of item.';
    throw new ValidationError({ itemCategory }, 'item_not_allowed');
  }
  if (!request.acceptRules) {
    const acceptRules = 'Accept the host’s rules and the prohibited items list to continue.';
    throw new ValidationError({ acceptRules }, 'rules_not_accepted');
  }

  const startDateError = validateStartDate(request.startDate, today);
  if (startDateError)
    throw new ValidationError({ startDate: startDateError }, 'invalid_start_date');

  const { expectedTotalCents = quote.totalCents } = request;
  if (expectedTotalCents !== quote.totalCents) {
    throw new ConflictError(
      'price_changed',
      `The price has changed. The total is now ${formatPrice(quote.totalCents)}.`,
    );
  }
}

/** Reads the renter under their row lock, as a suspension may have followed the route's check. */
export async function assertRenterCanRequest(transaction, { renterId, listingId }) {
  assertGoodStanding(await transaction.user.findUniqueOrThrow({ where: { id: renterId } }));

  const cardCount = await transaction.paymentMethod.count({ where: { userId: renterId } });
  if (cardCount === 0) {
    throw new ForbiddenError('payment_method_required', 'Add a card before you request a space.');
  }

  const openRequestCount = await transaction.booking.count({
    where: { renterId, listingId, status: { in: BOOKING_STATUS_GROUPS.pending } },
  });
  if (openRequestCount > 0) {
    throw new ConflictError(
      'duplicate_request',
      'You already have an open request for this space.',
    );
  }
}
