export const RENTER_FEE_PERCENT = 10;

/** Rounds half a cent up. */
export function computeRenterFeeCents(monthlyPriceCents) {
  return Math.round((monthlyPriceCents * RENTER_FEE_PERCENT) / 100);
}

/** What the renter pays for one period. Takes a quote or a booking. */
export function computeTotalCents({ monthlyPriceCents, renterFeeCents, planCostCents }) {
  return monthlyPriceCents + renterFeeCents + planCostCents;
}

/** The price of one period. `plan` is a protection plan, or nullish for none. */
export function buildQuote(monthlyPriceCents, plan) {
  const lineItems = {
    monthlyPriceCents,
    renterFeeCents: computeRenterFeeCents(monthlyPriceCents),
    planCostCents: plan?.monthlyCostCents ?? 0,
  };
  return {
    ...lineItems,
    totalCents: computeTotalCents(lineItems),
    hostPayoutCents: monthlyPriceCents,
  };
}
