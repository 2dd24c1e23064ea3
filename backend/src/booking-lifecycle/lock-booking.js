import { lockRow } from '../database/lock-row.js';

/** Locks the booking's listing, whose spots an event may change, then the booking, and reads it. */
export async function lockBooking(transaction, bookingId) {
  await transaction.$executeRaw`
    SELECT 1 FROM "Booking" WHERE id = ${bookingId}::uuid AND "listingId" = (
      SELECT id FROM "Listing"
      WHERE id = (SELECT "listingId" FROM "Booking" WHERE id = ${bookingId}::uuid)
      FOR NO KEY UPDATE
    ) FOR NO KEY UPDATE`;
  return transaction.booking.findUniqueOrThrow({ where: { id: bookingId } });
}

/** Serializes against the suspension, deletion or card removal of either party. */
export async function lockParties(transaction, { renterId, hostId }) {
  for (const userId of [renterId, hostId].sort()) await lockRow(transaction, 'User', userId);
}
