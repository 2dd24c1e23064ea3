import {
  createActiveBooking,
  createEndingBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { addCard } from '@stowhood/dev/fixtures/payments.js';
import {
  createHostWithListing,
  listGatewayTransfers,
  runWorkAt,
  runWorkOnDays,
  setUpBookingStack,
} from './support.js';

const stack = setUpBookingStack();
const HONOLULU = { address: '1000 Bishop St, Honolulu, HI 96813', lat: 21.3085, lng: -157.8614 };

test('a Honolulu rental booked after midnight in New York runs on Honolulu’s calendar', async () => {
  stack.clock.setTime('2027-01-12T01:00:00-05:00');

  const { booking } = await createActiveBooking(
    stack,
    await createHostWithListing(stack, HONOLULU),
  );

  expect(booking).toMatchObject({
    today: '2027-01-11',
    startDate: '2027-01-11',
    nextChargeDate: '2027-02-10',
    nextChargeAt: '2027-02-10T10:00:00.000Z',
  });
});

test.each([
  ['start', '2027-02-20T23:30:00-06:00', '2027-03-22T00:00:00-05:00'],
  ['end', '2027-10-20T00:30:00-05:00', '2027-11-19T00:00:00-06:00'],
])(
  'a period across the %s of daylight saving renews at local midnight',
  async (_change, approvalTime, renewalTime) => {
    stack.clock.setTime(approvalTime);

    const { booking } = await createActiveBooking(stack);

    expect(new Date(booking.nextChargeAt)).toEqual(new Date(renewalTime));
  },
);

describe('after a worker outage', () => {
  test('each missed period is charged and paid out, on its own dates', async () => {
    const { host, renter, booking } = await createActiveBooking(stack);

    await runWorkOnDays(stack, booking, [65]);

    const { payments, nextChargeDate } = await fetchBooking(renter, booking);
    expect(payments.map(({ periodStart }) => periodStart)).toEqual([
      '2027-03-12',
      '2027-02-10',
      '2027-01-11',
    ]);
    expect(nextChargeDate).toBe('2027-04-11');
    expect(listGatewayTransfers(stack, host)).toHaveLength(3);
  });

  test('one declined charge does not use up every retry', async () => {
    const { renter, booking } = await createActiveBooking(stack);
    await addCard(stack, renter, 'declines');

    await runWorkOnDays(stack, booking, [40]);

    expect(await fetchBooking(renter, booking)).toMatchObject({
      status: 'active',
      nextChargeDate: '2027-02-21',
    });
  });

  test('a rental counts as completed when its last day ended', async () => {
    const { renter, booking } = await createEndingBooking(stack);

    await runWorkAt(stack, '2027-02-15T12:00:00Z');

    expect((await fetchBooking(renter, booking)).completedAt).toBe('2027-02-10T06:00:00.000Z');
  });
});
