import { CURRENCY } from '@stowhood/domain/money';
import { stringify } from 'csv-stringify/sync';

const COLUMNS = {
  paidDate: 'Date paid',
  kind: 'Type',
  listingTitle: 'Listing',
  periodStart: 'Period start',
  periodEnd: 'Period end',
  amount: `Amount (${CURRENCY})`,
  id: 'Payout ID',
};

/** `payouts` are API responses. A cell that a spreadsheet would run as a formula is escaped. */
export function formatEarningsCsv(payouts) {
  const rows = payouts.map((payout) => ({
    ...payout,
    amount: (payout.amountCents / 100).toFixed(2),
  }));
  return stringify(rows, {
    columns: COLUMNS,
    header: true,
    // Excel reads a file without a byte order mark in the system's legacy encoding.
    bom: true,
    escape_formulas: true,
    // Where the list separator is ";", an unquoted title could otherwise start a new cell.
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
