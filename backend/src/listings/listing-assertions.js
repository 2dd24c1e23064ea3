import { validateAccessHours } from '@stowhood/domain/access-hours';
import { SPOT_HOLDING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { listPublishBlockers, validateSpotCount } from '@stowhood/domain/listing-rules';
import { ConflictError, ForbiddenError, ValidationError } from '../http/api-errors.js';

class ListingRentedError extends ConflictError {
  constructor(action, bookingId) {
    super(
      'listing_has_rentals',
      `You can’t ${action} this listing while it has an active rental. End the rental first, and try again once the renter has moved out.`,
    );
    this.details = { bookingId };
  }
}

/** Checks the rules that span several fields of `changes`, or depend on the stored `listing`. */
export function assertConsistentChanges(listing, { lat, lng, accessHours, spotCount }) {
  const errors = Object.entries({
    lat: typeof lat !== typeof lng && 'lat and lng must be sent together.',
    accessHours: accessHours && validateAccessHours(accessHours),
    spotCount: spotCount && validateSpotCount(spotCount, listing.takenSpotCount),
  }).filter(([, message]) => message);
  if (errors.length > 0) throw new ValidationError(Object.fromEntries(errors));
}

/** `fields` holds the listing's columns and its `photoIds`. */
export function assertPublishable(fields) {
  const errors = listPublishBlockers(fields).map(({ field, message }) => [field, message]);
  if (errors.length > 0)
    throw new ValidationError(Object.fromEntries(errors), 'listing_incomplete');
}

export async function assertPayoutAccountReady(transaction, userId) {
  const payoutAccount = await transaction.payoutAccount.findUnique({ where: { userId } });
  if (payoutAccount?.status !== 'ready') {
    throw new ForbiddenError('payout_account_required', 'Set up payouts before you publish.');
  }
}

/** `action` is the verb for the message: 'pause' or 'delete'. */
export async function assertNotRented(transaction, listingId, action) {
  const booking = await transaction.booking.findFirst({
    where: { listingId, status: { in: SPOT_HOLDING_STATUSES } },
    // In the enum's order, a booking that the host still has to end precedes an ending one.
    orderBy: { status: 'asc' },
    select: { id: true },
  });
  if (booking) throw new ListingRentedError(action, booking.id);
}
