import fc from 'fast-check';
import { buildQuote, computeRenterFeeCents } from '../src/pricing.js';

fc.configureGlobal({ seed: 1, numRuns: 500 });
const prices = fc.integer({ min: 500, max: 500_000 });
const plans = fc.option(fc.record({ monthlyCostCents: fc.constantFrom(900, 1500, 2900) }));

test.each([
  [504, 50],
  [505, 51],
  [10_000, 1000],
])('the fee on %i cents is %i', (priceCents, expectedFeeCents) => {
  expect(computeRenterFeeCents(priceCents)).toBe(expectedFeeCents);
});

test('the fee equals a tenth of the price, rounded half up in integer arithmetic', () => {
  fc.assert(
    fc.property(prices, (priceCents) => {
      expect(computeRenterFeeCents(priceCents)).toBe(Number((BigInt(priceCents) + 5n) / 10n));
    }),
  );
});

test('every cent of the total goes to the host, the fee or the plan', () => {
  fc.assert(
    fc.property(prices, plans, (priceCents, plan) => {
      const { totalCents, hostPayoutCents, renterFeeCents } = buildQuote(priceCents, plan);
      expect(totalCents - hostPayoutCents - renterFeeCents).toBe(plan?.monthlyCostCents ?? 0);
    }),
  );
});

test('the host receives the full price whatever the plan', () => {
  fc.assert(
    fc.property(prices, plans, (priceCents, plan) => {
      expect(buildQuote(priceCents, plan).hostPayoutCents).toBe(priceCents);
    }),
  );
});

test('a higher price always gives a higher total', () => {
  fc.assert(
    fc.property(prices, plans, (priceCents, plan) => {
      expect(buildQuote(priceCents + 1, plan).totalCents).toBeGreaterThan(
        buildQuote(priceCents, plan).totalCents,
      );
    }),
  );
});
