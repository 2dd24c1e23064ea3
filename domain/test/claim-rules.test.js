import {
  computeApprovalLimits,
  computeClaimTerms,
  HOST_GUARANTEE_CENTS,
} from '../src/claim-rules.js';

const BOOKING = {
  status: 'completed',
  startDate: '2027-01-11',
  endDate: '2027-02-09',
  planName: 'Basic',
  planCoverageCents: 500_000,
  claims: [],
};
const buildRenterClaim = (approvedCents) => ({ kind: 'renter_protection', approvedCents });

test.each([
  ['the day before the start', {}, '2027-01-10', 'rental_not_started'],
  ['the start date', {}, '2027-01-11', undefined],
  ['the 30th day after the end', {}, '2027-03-11', undefined],
  ['the 31st day after the end', {}, '2027-03-12', 'claim_window_closed'],
  ['a rental with no end date', { status: 'active', endDate: null }, '2030-01-01', undefined],
  ['a cancelled booking', { status: 'cancelled' }, '2027-01-11', 'booking_not_claimable'],
  ['a booking with no plan', { planCoverageCents: 0 }, '2027-01-11', 'no_protection_plan'],
  ['used-up coverage', { claims: [buildRenterClaim(500_000)] }, '2027-01-11', 'coverage_exhausted'],
])('finds the blocker, if any, for %s', (_name, overrides, today, expectedCode) => {
  const { blocker } = computeClaimTerms({ ...BOOKING, ...overrides }, 'renter_protection', today);

  expect(blocker?.code).toBe(expectedCode);
});

test('a renter’s approved claims leave the host guarantee whole', () => {
  const booking = { ...BOOKING, claims: [buildRenterClaim(500_000)] };

  expect(computeClaimTerms(booking, 'host_guarantee', '2027-01-11').remainingCents).toBe(
    HOST_GUARANTEE_CENTS,
  );
});

test('an agent’s limit counts the approved claims of both parties', () => {
  const booking = { ...BOOKING, claims: [buildRenterClaim(400_000)] };

  expect(computeApprovalLimits(booking, { kind: 'host_guarantee', amountCents: 900_000 })).toEqual({
    admin: 900_000,
    agent: 600_000,
  });
});
