import { NotFoundError } from '../http/api-errors.js';

export function buildPartyFilter(userId) {
  return { OR: [{ renterId: userId }, { hostId: userId }] };
}

/** Throws a 404 unless `userId` is the booking's renter or host. */
export async function findOwnBooking(transaction, userId, bookingId, include) {
  const booking = await transaction.booking.findUnique({
    where: { id: bookingId, ...buildPartyFilter(userId) },
    include,
  });
  if (!booking) throw new NotFoundError('booking');
  return booking;
}
