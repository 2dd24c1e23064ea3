import { validateAccessHours } from '@stowhood/domain/access-hours';
import { SPOT_HOLDING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { formatCalendarDate, fromUtcDate } from '@stowhood/domain/calendar-dates';
import { listPublishBlockers } from '@stowhood/domain/listing-rules';
import { ConflictError, ForbiddenError, ValidationError } from '../http/api-errors.js';

/** Checks the rules that span several fields of a request. */
export function assertConsistentFields({ lat, lng, accessHours = [] }) {
  if (typeof lat !== typeof lng)
    throw new ValidationError({ lat: 'lat and lng must be sent together.' });

  const hoursMessage = validateAccessHours(accessHours);
  if (hoursMessage) throw new ValidationError({ accessHours: hoursMessage });
}

export function assertEnoughSpots({ spotCount, takenSpotCount }) {
  if (spotCount < takenSpotCount) {
    throw new ValidationError({
      spotCount: `${takenSpotCount} spots are rented, so you need at least ${takenSpotCount}.`,
    });
  }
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
    orderBy: [{ status: 'asc' }, { endDate: 'desc' }],
    select: { id: true, endDate: true },
  });
  if (booking) {
    const advice = booking.endDate
      ? `Try again after ${formatCalendarDate(fromUtcDate(booking.endDate))}, the rental’s last day.`
      : 'End the rental first, and try again once the renter has moved out.';
    throw new ConflictError(
      'listing_has_rentals',
      `You can’t ${action} this listing while it has an active rental. ${advice}`,
      { bookingId: booking.id },
    );
  }
}

export async function assertNotTakenDown(transaction, listing) {
  if (listing.takedownReason) {
    throw new ForbiddenError(
      'listing_taken_down',
      'Stowhood took this listing down. Contact support to have it reviewed.',
    );
  }
  if (listing.status === 'draft') await assertNoTakedownAtLocation(transaction, listing);
}

/** Keeps a host from replacing a taken-down listing with a new or relocated one. */
export async function assertNoTakedownAtLocation(transaction, { hostId, approxLat, approxLng }) {
  if (approxLat === null) return;
  const where = { hostId, takedownLat: approxLat, takedownLng: approxLng };
  if ((await transaction.listing.count({ where })) > 0) {
    throw new ForbiddenError(
      'listing_taken_down',
      'Stowhood took down your listing at this address. Contact support before you list here again.',
    );
  }
}
