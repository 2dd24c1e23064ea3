import { randomUUID } from 'node:crypto';
import { RefundsService } from '@stowhood/backend/billing/refunds.service';
import { LedgerService } from '@stowhood/backend/ledger/ledger.service';
import { createActiveBooking, fetchBooking } from '@stowhood/dev/fixtures/bookings.js';
import {
  getLedgerBalances,
  listGatewayCharges,
  listGatewayRefunds,
  listPayouts,
  postAction,
  runWorkAfter,
  runWorkOnDays,
  setUpBookingStack,
} from './support.js';

const stack = setUpBookingStack();
const CHARGED_BACK_BALANCES = {
  chargeback_expense: 11_000,
  fee_revenue: -1000,
  payouts_payable: -10_000,
};

async function chargeBack(renter) {
  await stack.sandbox.createChargeback(listGatewayCharges(stack, renter)[0].id);
  await stack.runDueWork();
}

function refundAtPlatformCost(booking) {
  return stack.prisma.$transaction((transaction) =>
    stack.app.get(RefundsService).refundAtPlatformCost(transaction, booking.payments[0].id),
  );
}

test('a charge is split between the host, the fee and the plan', async () => {
  const plan = await stack.prisma.protectionPlan.findUnique({ where: { name: 'Standard' } });
  const { booking } = await createActiveBooking(stack, { planId: plan.id });

  expect(await getLedgerBalances(stack, booking)).toEqual({
    gateway_balance: 12_500,
    payouts_payable: -10_000,
    fee_revenue: -1000,
    protection_revenue: -1500,
  });
});

describe('the database rejects', () => {
  test.each([
    ['an unbalanced entry', { gateway_balance: 100, fee_revenue: -99 }],
    ['an entry without lines', {}],
  ])('%s', async (_description, lines) => {
    const append = stack.app
      .get(LedgerService)
      .appendEntry(stack.prisma, 'charge', randomUUID(), lines);

    await expect(append).rejects.toThrow('unbalanced');
  });

  test.each([
    'UPDATE "LedgerLine" SET "amountCents" = 0',
    'DELETE FROM "LedgerLine"',
    'DELETE FROM "LedgerEntry"',
    'TRUNCATE "LedgerLine"',
  ])('%s', async (statement) => {
    await expect(stack.prisma.$executeRawUnsafe(statement)).rejects.toThrow('append-only');
  });
});

describe('a chargeback', () => {
  test('does not stop the host’s payout', async () => {
    const { host, renter, booking } = await createActiveBooking(stack);

    await chargeBack(renter);
    await runWorkOnDays(stack, booking, [1]);

    expect(await listPayouts(host)).toMatchObject([{ status: 'paid', amountCents: 10_000 }]);
  });

  test('that is delivered twice is booked once', async () => {
    const { renter, booking } = await createActiveBooking(stack);
    await chargeBack(renter);

    await stack.sandbox.events.deliverEvent(stack.sandbox.listRecords('events').at(-1));
    await stack.runDueWork();

    expect(await getLedgerBalances(stack, booking)).toEqual(CHARGED_BACK_BALANCES);
  });

  test('that arrives before the result of its charge is booked', async () => {
    stack.sandbox.chooseFault = () => 'lost_reply';
    const { renter, booking } = await createActiveBooking(stack);
    await chargeBack(renter);

    stack.sandbox.resetFaults();
    await runWorkAfter(stack, { minutes: 1 });

    expect(await getLedgerBalances(stack, booking)).toEqual(CHARGED_BACK_BALANCES);
  });

  test('before a cancellation takes the place of the refund', async () => {
    const { host, renter, booking } = await createActiveBooking(stack, { startsInDays: 5 });
    await chargeBack(renter);

    await postAction(host, booking, 'cancel');
    await stack.runDueWork();

    expect(listGatewayRefunds(stack, renter)).toEqual([]);
    expect(await getLedgerBalances(stack, booking)).toEqual({});
  });

  test('that overtakes a pending refund closes it', async () => {
    const { host, renter, booking } = await createActiveBooking(stack, { startsInDays: 5 });
    await postAction(host, booking, 'cancel');

    await chargeBack(renter);
    await runWorkAfter(stack, { days: 1 });

    expect((await fetchBooking(renter, booking)).payments).toMatchObject([
      { isRefundPending: false, refundedAt: null },
    ]);
    expect(await getLedgerBalances(stack, booking)).toEqual({});
  });
});

describe('a refund at the platform’s cost', () => {
  test('returns the total and leaves the payout owed', async () => {
    const { renter, booking } = await createActiveBooking(stack);

    await refundAtPlatformCost(booking);
    await stack.runDueWork();

    expect(listGatewayRefunds(stack, renter)).toMatchObject([{ amountCents: 11_000 }]);
    expect(await getLedgerBalances(stack, booking)).toEqual({
      goodwill_expense: 11_000,
      fee_revenue: -1000,
      payouts_payable: -10_000,
    });
  });

  test('cannot be made twice', async () => {
    const { booking } = await createActiveBooking(stack);
    await refundAtPlatformCost(booking);

    await expect(refundAtPlatformCost(booking)).rejects.toMatchObject({ code: 'already_refunded' });
  });

  test('is not repeated by a later cancellation', async () => {
    const { host, renter, booking } = await createActiveBooking(stack, { startsInDays: 5 });
    await refundAtPlatformCost(booking);

    await postAction(host, booking, 'cancel');
    await stack.runDueWork();

    expect(listGatewayRefunds(stack, renter)).toHaveLength(1);
    expect(await getLedgerBalances(stack, booking)).toEqual({});
  });
});
