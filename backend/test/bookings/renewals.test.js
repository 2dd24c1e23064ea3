import {
  createActiveBooking,
  createPastDueBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { addCard } from '@stowhood/dev/fixtures/payments.js';
import {
  DECLINE_REASON,
  listGatewayCharges,
  listNotifications,
  listNotificationTitles,
  postAction,
  runWorkAfter,
  runWorkAt,
  runWorkOnDays,
  setUpBookingStack,
} from './support.js';

const stack = setUpBookingStack();

test('the renter is told the amount and date three days ahead', async () => {
  const { renter, booking } = await createActiveBooking(stack);

  await runWorkOnDays(stack, booking, [27]);

  expect((await listNotifications(stack, renter)).at(-1).body).toMatch(/\$110 .* on Feb 10, 2027/);
});

test('a renewal is charged when its period starts, and no earlier', async () => {
  const { renter } = await createActiveBooking(stack);

  await runWorkAt(stack, '2027-02-10T05:59:59.999Z');
  expect(listGatewayCharges(stack, renter)).toHaveLength(1);

  await runWorkAt(stack, '2027-02-10T06:00:00Z');
  expect(listGatewayCharges(stack, renter)).toHaveLength(2);
});

test('a failed renewal leaves the rental active, with the reason and the next retry', async () => {
  const { booking } = await createPastDueBooking(stack);

  expect(booking).toMatchObject({
    status: 'active',
    isPastDue: true,
    paymentFailureReason: DECLINE_REASON,
    nextChargeDate: '2027-02-11',
  });
});

describe('when every retry fails', () => {
  let host, booking;

  beforeAll(async () => {
    const rental = await createPastDueBooking(stack);
    await runWorkOnDays(stack, rental.booking, [31, 32, 33, 36, 37, 38]);
    host = rental.host;
    booking = await fetchBooking(host, rental.booking);
  });

  test('the attempts fall 0, 1, 3 and 7 days after the due date', () => {
    const failures = booking.payments.filter(({ status }) => status === 'failed');

    expect(failures.map(({ createdAt }) => createdAt.slice(0, 10))).toEqual([
      '2027-02-17',
      '2027-02-13',
      '2027-02-11',
      '2027-02-10',
    ]);
  });

  test('the rental is ending, with 7 days to move out', () => {
    expect(booking).toMatchObject({
      status: 'ending',
      endDate: '2027-02-24',
      unpaidDayCount: 15,
      unpaidRentCents: 5000,
    });
  });

  test('the host is told', async () => {
    expect(await listNotificationTitles(stack, host)).toContain('A rental is ending unpaid');
  });

  test('the host does not see the renter’s card', () => {
    expect(booking.payments[0]).toMatchObject({ cardBrand: null, cardLast4: null });
  });
});

describe('paying now', () => {
  test('with a new card keeps the billing dates', async () => {
    const { renter, booking } = await createPastDueBooking(stack);
    await addCard(stack, renter);
    stack.clock.advanceTime({ days: 2 });

    expect((await postAction(renter, booking, 'pay')).body).toMatchObject({
      isPastDue: false,
      nextChargeDate: '2027-03-12',
    });
  });

  describe('11 times with a bad card', () => {
    const statuses = [];
    let host, booking;

    beforeAll(async () => {
      const rental = await createPastDueBooking(stack);
      while (statuses.length < 11) {
        statuses.push((await postAction(rental.renter, rental.booking, 'pay')).status);
      }
      host = rental.host;
      booking = await fetchBooking(host, rental.booking);
    });

    test('is declined 10 times and then rate limited', () => {
      expect(statuses).toEqual([...Array(10).fill(402), 429]);
    });

    test('uses up no scheduled retry', () => {
      expect(booking).toMatchObject({ status: 'active', nextChargeDate: '2027-02-11' });
    });

    test('notifies the host only of the first failure', async () => {
      const titles = await listNotificationTitles(stack, host);

      expect(titles.filter((title) => title === 'A payment is late')).toHaveLength(1);
    });
  });

  test('is refused when nothing is due', async () => {
    const { renter, booking } = await createActiveBooking(stack);

    expect((await postAction(renter, booking, 'pay')).body.code).toBe('nothing_due');
  });
});

test('ending an unpaid rental stops the retries and gives 7 days', async () => {
  const { host, booking } = await createPastDueBooking(stack);

  const { body } = await postAction(host, booking, 'end');

  expect(booking.endDateIfEnded).toBe('2027-02-17');
  expect(body).toMatchObject({ status: 'ending', endDate: '2027-02-17', nextChargeAt: null });
});

test('ending before a late worker has billed still charges the period that began', async () => {
  const { renter, booking } = await createActiveBooking(stack);
  stack.clock.advanceTime({ days: 32 });

  expect((await postAction(renter, booking, 'end')).body.endDate).toBe('2027-03-11');
  expect(listGatewayCharges(stack, renter)).toHaveLength(2);
});

test('a charge that turns out paid after the ending extends the rental', async () => {
  const { renter, booking } = await createActiveBooking(stack);
  stack.sandbox.chooseFault = () => 'lost_reply';
  await runWorkOnDays(stack, booking, [30]);
  await postAction(renter, booking, 'end');

  stack.sandbox.resetFaults();
  await runWorkAfter(stack, { minutes: 1 });

  expect(await fetchBooking(renter, booking)).toMatchObject({
    status: 'ending',
    endDate: '2027-03-11',
  });
});

test('the move-out date stated during a pending renewal is the one that ending sets', async () => {
  const { renter, booking } = await createActiveBooking(stack);
  stack.sandbox.chooseFault = () => 'server_error';
  await runWorkOnDays(stack, booking, [30]);
  const { endDateIfEnded } = await fetchBooking(renter, booking);

  const { body } = await postAction(renter, booking, 'end');

  expect(body.endDate).toBe(endDateIfEnded);
});
