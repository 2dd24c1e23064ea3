/** The lines of each kind of entry, as cents by account. A debit is positive. */
import { computeTotalCents } from '@stowhood/domain/pricing';

const ACCOUNT_PAIRS = {
  transfer: { debit: 'payouts_payable', credit: 'gateway_balance' },
  claim: { debit: 'claim_expense', credit: 'payouts_payable' },
  chargeback: { debit: 'chargeback_expense', credit: 'gateway_balance' },
  goodwill_refund: { debit: 'goodwill_expense', credit: 'refunds_payable' },
  refund: { debit: 'refunds_payable', credit: 'gateway_balance' },
  refund_superseded: { debit: 'refunds_payable', credit: 'chargeback_expense' },
};

export function buildMovementLines(kind, amountCents) {
  const { debit, credit } = ACCOUNT_PAIRS[kind];
  return { [debit]: amountCents, [credit]: -amountCents };
}

export function buildChargeLines(booking) {
  return {
    gateway_balance: computeTotalCents(booking),
    payouts_payable: -booking.monthlyPriceCents,
    fee_revenue: -booking.renterFeeCents,
    protection_revenue: -booking.planCostCents,
  };
}

/** Reverses a charge's credits. After a goodwill refund, that recovers the platform's cost. */
export function buildCancellationLines(booking, { hasGoodwillRefund }) {
  return {
    payouts_payable: booking.monthlyPriceCents,
    fee_revenue: booking.renterFeeCents,
    protection_revenue: booking.planCostCents,
    [hasGoodwillRefund ? 'goodwill_expense' : 'refunds_payable']: -computeTotalCents(booking),
  };
}
