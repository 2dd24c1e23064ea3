import { SPOT_HOLDING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { buildPartyFilter } from '../bookings/booking-access.js';

const MAX_RENTAL_COUNT = 20;

/** The oldest of the bookings that block the deletion of `userId`. */
export function findBlockingRentals(transaction, userId, include) {
  return transaction.booking.findMany({
    where: { ...buildPartyFilter(userId), status: { in: SPOT_HOLDING_STATUSES } },
    include,
    orderBy: { id: 'asc' },
    take: MAX_RENTAL_COUNT,
  });
}
