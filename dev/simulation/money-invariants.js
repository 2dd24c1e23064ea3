/** Each check resolves to the rows that violate it. None reuses the code that it checks. */

function findOverbookedListings({ prisma }) {
  return prisma.$queryRaw`
    SELECT listing.id FROM "Listing" listing
    LEFT JOIN "Booking" booking
      ON booking."listingId" = listing.id AND booking.status IN ('approved', 'active', 'ending')
    GROUP BY listing.id
    HAVING count(booking.id) > listing."spotCount" OR count(booking.id) <> listing."takenSpotCount"`;
}

/** The nth successful payment is for the nth period, and for the exact total. */
function findMisbilledPayments({ prisma }) {
  return prisma.$queryRaw`
    SELECT payment.id FROM (
      SELECT *, row_number() OVER (PARTITION BY "bookingId" ORDER BY "periodStart")::int - 1 AS period_index
      FROM "Payment" WHERE status IN ('succeeded', 'refunded')
    ) payment JOIN "Booking" booking ON booking.id = payment."bookingId"
    WHERE "periodStart" <> "startDate" + 30 * period_index
       OR "amountCents" <> "monthlyPriceCents" + round("monthlyPriceCents" * 0.1) + "planCostCents"`;
}

/** A rental runs past its last paid period only if the charge for the next one was refused. */
function findUnbilledBookings({ prisma, clock }) {
  return prisma.$queryRaw`
    SELECT booking.id FROM "Booking" booking, LATERAL (
      SELECT booking."startDate" + 30 * count(*)::int AS first_unpaid_date FROM "Payment"
      WHERE "bookingId" = booking.id AND status IN ('succeeded', 'refunded')
    ) paid
    WHERE booking.status IN ('active', 'ending', 'completed')
      AND first_unpaid_date <= coalesce("endDate", (${clock.now()}::timestamptz AT TIME ZONE "timeZone")::date)
      AND NOT EXISTS (
        SELECT 1 FROM "Payment"
        WHERE "bookingId" = booking.id AND "periodStart" = first_unpaid_date AND status = 'failed'
      )`;
}

function findPaymentsWithWrongPayout({ prisma }) {
  return prisma.$queryRaw`
    SELECT payment.id FROM "Payment" payment JOIN "Booking" booking ON booking.id = payment."bookingId"
    WHERE ARRAY(SELECT "amountCents" FROM "Payout" WHERE "paymentId" = payment.id AND status <> 'cancelled')
      <> CASE WHEN payment.status IN ('succeeded', 'refunded') AND booking.status <> 'cancelled'
              THEN ARRAY["monthlyPriceCents"] ELSE '{}' END`;
}

function findUnfinishedMovements({ prisma, clock }) {
  return prisma.$queryRaw`
    SELECT payment.id FROM "Payment" payment JOIN "Booking" booking ON booking.id = payment."bookingId"
    WHERE payment.status = 'pending'
       OR (payment.status = 'succeeded' AND booking.status = 'cancelled' AND "chargedBackAt" IS NULL)
    UNION ALL SELECT id FROM "Refund" WHERE status = 'pending'
    UNION ALL SELECT payout.id FROM "Payout" payout JOIN "Booking" booking ON booking.id = payout."bookingId"
    WHERE payout.status IN ('scheduled', 'failed')
      AND "periodStart" < (${clock.now()}::timestamptz AT TIME ZONE "timeZone")::date`;
}

async function findLedgerDiscrepancies({ prisma, sandbox }) {
  const totals = await prisma.ledgerLine.groupBy({ by: 'account', _sum: { amountCents: true } });
  const getBalance = (name) =>
    totals.find(({ account }) => account === name)?._sum.amountCents ?? 0;
  const sumRecords = (collectionName) => sumAmounts(listMovements(sandbox, collectionName));
  const unpaidPayouts = await prisma.payout.findMany({
    where: { status: { in: ['scheduled', 'failed'] } },
  });
  const gatewayCents =
    sumRecords('charges') -
    sumRecords('refunds') -
    sumRecords('transfers') -
    sumRecords('chargebacks');

  const differences = {
    allAccounts: sumAmounts(totals.map(({ _sum }) => _sum)),
    gatewayBalance: getBalance('gateway_balance') - gatewayCents,
    payoutsPayable: getBalance('payouts_payable') + sumAmounts(unpaidPayouts),
    refundsPayable: getBalance('refunds_payable'),
  };
  return Object.entries(differences).filter(([, differenceCents]) => differenceCents !== 0);
}

/** Movements that only the database or only the sandbox has, or whose amounts differ. */
async function findUnmatchedMovements({ prisma, sandbox }) {
  const records = ['charges', 'refunds', 'transfers'].flatMap((name) =>
    listMovements(sandbox, name),
  );
  return prisma.$queryRaw`
    SELECT stored."providerRef", record.id FROM (
      SELECT "providerRef", "amountCents" FROM "Payment" WHERE status IN ('succeeded', 'refunded')
      UNION ALL SELECT refund."providerRef", "amountCents" FROM "Refund" refund
        JOIN "Payment" payment ON payment.id = "paymentId" WHERE refund.status = 'succeeded'
      UNION ALL SELECT "providerRef", "amountCents" FROM "Payout" WHERE status = 'paid'
    ) stored
    FULL JOIN jsonb_to_recordset(${JSON.stringify(records)}::jsonb) AS record (id text, "amountCents" int)
      ON record.id = stored."providerRef"
    WHERE stored."amountCents" IS DISTINCT FROM record."amountCents"`;
}

function listMovements(sandbox, collectionName) {
  return sandbox.listRecords(collectionName).filter(({ status }) => status === 'succeeded');
}

function sumAmounts(rows) {
  return rows.reduce((sumCents, { amountCents }) => sumCents + amountCents, 0);
}

/** These hold after every transaction. */
export const CONTINUOUS_CHECKS = [findOverbookedListings];

/** These hold once the gateway has been healthy long enough for every retry. */
export const FINAL_CHECKS = [
  findOverbookedListings,
  findMisbilledPayments,
  findUnbilledBookings,
  findPaymentsWithWrongPayout,
  findUnfinishedMovements,
  findLedgerDiscrepancies,
  findUnmatchedMovements,
];

export async function findViolations(stack, checks) {
  const violations = [];
  for (const check of checks) {
    const rows = await check(stack);
    violations.push(...rows.map((row) => ({ check: check.name, row })));
  }
  return violations;
}
