import { lockRow } from '../database/lock-row.js';
import { ConflictError, NotFoundError } from '../http/api-errors.js';

/** Returns the claim that matches `where`. It locks the booking, whose claims share their limits. */
export async function lockUndecidedClaim(transaction, where) {
  const match = await transaction.claim.findUnique({ where, select: { bookingId: true } });
  if (!match) throw new NotFoundError('claim');
  await lockRow(transaction, 'Booking', match.bookingId);

  const claim = await transaction.claim.findUniqueOrThrow({
    where,
    include: { booking: { include: { claims: true } } },
  });
  if (claim.decidedAt)
    throw new ConflictError('claim_decided', 'This claim has already been decided.');
  return claim;
}
