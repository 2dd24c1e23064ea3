import { buildChargeLines } from '@stowhood/backend/ledger/ledger-lines';
import { LedgerService } from '@stowhood/backend/ledger/ledger.service';
import { ManualClock } from '../../stack/clocks.js';
import { buildRentalRows } from './build-rental-rows.js';

/**
 * Stores the completed rentals behind the listings' reviews, with their money in the sandbox and the
 * ledger. It inserts in bulk, because creating hundreds of them through the API would take minutes.
 */
export async function insertPastRentals({ prisma, sandbox }, rentals) {
  const rowSets = rentals.map((rental) => buildRentalRows(sandbox, rental));
  for (const modelName of Object.keys(rowSets[0])) {
    await prisma[modelName].createMany({ data: rowSets.flatMap((rows) => rows[modelName]) });
  }

  const createLedgerAt = (time) => new LedgerService(new ManualClock(time));
  await prisma.$transaction(async (transaction) => {
    for (const { booking, payment, payout } of rowSets) {
      const chargeLines = buildChargeLines(booking);
      await createLedgerAt(payment.settledAt).appendEntry(
        transaction,
        'charge',
        payment.id,
        chargeLines,
      );
      await createLedgerAt(payout.paidAt).appendMovement(transaction, 'transfer', payout);
    }
  });
  await recomputeRatings(prisma);
}

async function recomputeRatings(prisma) {
  await prisma.$executeRaw`
    UPDATE "Listing" SET (rating, "reviewCount") =
      (SELECT avg(stars), count(*) FROM "Review" WHERE "listingId" = "Listing".id)`;
  await prisma.$executeRaw`
    UPDATE "User" SET (rating, "reviewCount") =
      (SELECT avg(stars), count(*) FROM "Review" WHERE "subjectId" = "User".id)`;
}
