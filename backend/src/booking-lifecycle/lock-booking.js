/** The Booking columns that transitions, billing and notices read. */
export const LIFECYCLE_SELECT = {
  id: true,
  listingId: true,
  renterId: true,
  hostId: true,
  conversationId: true,
  status: true,
  startDate: true,
  endDate: true,
  paidThroughDate: true,
  paymentFailureReason: true,
  remindAt: true,
  expiresAt: true,
  renewalNoticeAt: true,
  nextChargeAt: true,
  completesAt: true,
  listingTitle: true,
  monthlyPriceCents: true,
  renterFeeCents: true,
  planCostCents: true,
  timeZone: true,
};

/** Locks the booking's listing, whose spots an event may change, then the booking, and reads it. */
export async function lockBooking(transaction, bookingId) {
  await transaction.$executeRaw`
    SELECT 1 FROM "Booking" WHERE id = ${bookingId}::uuid AND "listingId" = (
      SELECT id FROM "Listing"
      WHERE id = (SELECT "listingId" FROM "Booking" WHERE id = ${bookingId}::uuid)
      FOR NO KEY UPDATE
    ) FOR NO KEY UPDATE`;
  return transaction.booking.findUniqueOrThrow({
    where: { id: bookingId },
    select: LIFECYCLE_SELECT,
  });
}

/** Serializes against the suspension, deletion or card removal of either party. */
export async function lockParties(transaction, { renterId, hostId }) {
  await transaction.$executeRaw`
    SELECT 1 FROM "User" WHERE id IN (${renterId}::uuid, ${hostId}::uuid)
    ORDER BY id FOR NO KEY UPDATE`;
}
