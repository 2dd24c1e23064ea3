const WHOLE_DOLLARS = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});
const DOLLARS_AND_CENTS = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const CURRENCY = 'USD';

/** Omits zero cents: 12000 is "$120" and 12050 is "$120.50". */
export function formatPrice(cents) {
  return cents % 100 === 0 ? WHOLE_DOLLARS.format(cents / 100) : formatAmount(cents);
}

/** Always shows cents, for receipts and columns: 12000 is "$120.00". */
export function formatAmount(cents) {
  return DOLLARS_AND_CENTS.format(cents / 100);
}
