import { IS_REQUESTED } from './booking-tables.js';
import { buildCase, buildChildId, buildCycle, ROW_ID } from './row-expressions.js';

const RENT_CENTS = 10_000;
const IS_PAYOUT_FAILED = 'k = 1 AND n % 500 = 100';
const IS_PAYOUT_UNPAID = 'k = 1 AND n % 20 = 0';
// Leaves the lower ids to the table's sequence.
const FIRST_ENTRY_ID = 1_000_000_000;

/** A booking has two paid periods, each with a payment, a payout and a ledger entry for both. */
export function defineMoneyTables({ createdAt, tomorrow, hostId }) {
  const paidBookings = { step: 2, where: `NOT ${IS_REQUESTED}` };
  const periodStart = `${createdAt}::date + 30 * (k - 1)`;
  const period = {
    id: buildChildId(),
    bookingId: ROW_ID,
    amountCents: RENT_CENTS,
    providerRef: '10 * n + k',
    periodStart,
    createdAt,
  };

  return {
    Payment: {
      ...paidBookings,
      rowCount: 2,
      columns: { ...period, status: `'succeeded'`, attempt: 1, settledAt: createdAt },
    },
    Payout: {
      ...paidBookings,
      rowCount: 2,
      columns: {
        ...period,
        hostId,
        paymentId: buildChildId(),
        status: `CASE WHEN ${IS_PAYOUT_FAILED} THEN 'failed'
                      WHEN ${IS_PAYOUT_UNPAID} THEN 'scheduled' ELSE 'paid' END`,
        scheduledDate: periodStart,
        paidDate: buildCase(IS_PAYOUT_UNPAID, 'NULL', periodStart),
        nextCallAt: buildCase(IS_PAYOUT_UNPAID, tomorrow),
      },
    },
    Refund: {
      step: 100,
      columns: { id: ROW_ID, paymentId: buildChildId(0), status: `'succeeded'`, createdAt },
    },
    LedgerEntry: {
      ...paidBookings,
      rowCount: 4,
      columns: {
        id: `${FIRST_ENTRY_ID} + 4 * n + k`,
        kind: buildCycle(['charge', 'transfer'], 'k'),
        sourceId: buildChildId('k / 2'),
        createdAt,
      },
    },
    LedgerLine: {
      ...paidBookings,
      rowCount: 8,
      columns: {
        entryId: `${FIRST_ENTRY_ID} + 4 * n + k / 2`,
        account: buildCycle(['gateway_balance', 'payouts_payable'], 'k'),
        amountCents: buildCase('k % 4 IN (0, 3)', RENT_CENTS, -RENT_CENTS),
      },
    },
  };
}
