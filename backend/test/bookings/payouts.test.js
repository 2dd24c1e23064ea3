import { PayoutsService } from '@stowhood/backend/payouts/payouts.service';
import { createActiveBooking } from '@stowhood/dev/fixtures/bookings.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { parse } from 'csv-parse/sync';
import {
  createHostWithListing,
  listGatewayTransfers,
  listNotificationTitles,
  listPayouts,
  runWorkAfter,
  runWorkAt,
  runWorkOnDays,
  setUpBookingStack,
} from './support.js';

const stack = setUpBookingStack();

async function createFailedPayout() {
  const rental = await createActiveBooking(stack);
  await addPayoutAccount(stack, rental.host, 'declines');
  await runWorkOnDays(stack, rental.booking, [1]);
  const [payout] = await listPayouts(rental.host);
  return { ...rental, payout };
}

test('a payout is sent the day after its period starts, and no earlier', async () => {
  const { host } = await createActiveBooking(stack);

  await runWorkAt(stack, '2027-01-12T05:59:59.999Z');
  expect(listGatewayTransfers(stack, host)).toEqual([]);

  await runWorkAt(stack, '2027-01-12T06:00:00Z');
  expect(listGatewayTransfers(stack, host)).toMatchObject([{ amountCents: 10_000 }]);
});

describe('a refused transfer', () => {
  test('is retried the next day, to the current account', async () => {
    const { host, payout } = await createFailedPayout();
    await addPayoutAccount(stack, host);

    await runWorkAfter(stack, { days: 1 });

    expect(payout).toMatchObject({
      status: 'failed',
      failureReason: expect.stringContaining('closed'),
    });
    expect(await listPayouts(host)).toMatchObject([{ status: 'paid', failureReason: null }]);
  });

  test('is reported to the host once', async () => {
    const { host } = await createFailedPayout();

    await runWorkAfter(stack, { days: 1 });

    const titles = await listNotificationTitles(stack, host);
    expect(titles.filter((title) => title === 'Check your payout account')).toHaveLength(1);
  });

  test('can be retried at once', async () => {
    const { host, payout } = await createFailedPayout();
    await addPayoutAccount(stack, host);

    await stack.app.get(PayoutsService).retryPayout(stack.prisma, payout.id);
    await stack.runDueWork();

    expect(listGatewayTransfers(stack, host)).toHaveLength(1);
  });
});

describe('a claim payout', () => {
  let renter, scheduleClaimPayout;

  beforeEach(async () => {
    const rental = await createActiveBooking(stack);
    renter = rental.renter;
    const fields = { bookingId: rental.booking.id, amountCents: 45_050 };
    const claim = await stack.prisma.claim.create({
      data: {
        ...fields,
        filerId: renter.id,
        kind: 'renter_protection',
        description: 'Water damage',
        createdAt: stack.clock.now(),
      },
    });
    scheduleClaimPayout = () =>
      stack.prisma.$transaction((transaction) =>
        stack.app
          .get(PayoutsService)
          .scheduleClaimPayout(transaction, { ...fields, claimId: claim.id, userId: renter.id }),
      );
  });

  test('is sent once however often it is scheduled', async () => {
    await addPayoutAccount(stack, renter);

    await Promise.all([scheduleClaimPayout(), scheduleClaimPayout()]);
    await stack.runDueWork();

    expect(listGatewayTransfers(stack, renter)).toMatchObject([{ amountCents: 45_050 }]);
  });

  test('waits until the filer has a payout account', async () => {
    await scheduleClaimPayout();
    await stack.runDueWork();
    expect(await listPayouts(renter)).toMatchObject([{ kind: 'claim', status: 'scheduled' }]);

    await addPayoutAccount(stack, renter);
    await runWorkAfter(stack, { minutes: 1 });

    expect(await listPayouts(renter)).toMatchObject([{ kind: 'claim', status: 'paid' }]);
  });
});

describe('earnings', () => {
  let host;

  beforeAll(async () => {
    const space = await createHostWithListing(stack, {
      title: '=SUM(A1), "dry"',
      monthlyPriceCents: 10_005,
    });
    const { booking } = await createActiveBooking(stack, space);
    await runWorkOnDays(stack, booking, [1, 31, 60]);
    host = space.host;
  });

  test('the summary splits paid months from the pending balance', async () => {
    const { body } = await host.api.get('/earnings');

    expect(body).toMatchObject({
      year: 2027,
      yearCents: 20_010,
      pendingCents: 10_005,
      nextPayoutDate: '2027-03-13',
    });
    expect(body.months.map(({ amountCents }) => amountCents)).toEqual([
      10_005,
      10_005,
      ...Array(10).fill(0),
    ]);
  });

  test('another year holds none of them', async () => {
    expect((await host.api.get('/earnings?year=2026')).body).toMatchObject({
      yearCents: 0,
      lifetimeCents: 20_010,
    });
  });

  test('the paid history is newest first', async () => {
    const { body } = await host.api.get('/payouts?group=paid');

    expect(body.items.map(({ paidDate }) => paidDate)).toEqual(['2027-02-11', '2027-01-12']);
  });

  test('the CSV has exact amounts and no formula', async () => {
    const { body } = await host.api.get('/earnings/csv?year=2027');

    expect(parse(body, { columns: true, bom: true })).toMatchObject([
      { 'Date paid': '2027-01-12', Listing: `'=SUM(A1), "dry"`, 'Amount (USD)': '100.05' },
      { 'Date paid': '2027-02-11', 'Period start': '2027-02-10', 'Period end': '2027-03-11' },
    ]);
  });
});
