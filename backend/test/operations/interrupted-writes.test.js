import { buildBookingRequest, createParties } from '@stowhood/dev/fixtures/bookings.js';
import { setUpTestStack } from '../support/test-stack.js';
import { interruptRequest, terminateBlockedBackends } from './table-lock.js';

const HEADERS = { 'Idempotency-Key': 'first-key' };

const stack = setUpTestStack({ LOG_LEVEL: 'silent' });
let host, renter, requestBooking;

beforeEach(async () => {
  const parties = await createParties(stack);
  ({ host, renter } = parties);
  const body = await buildBookingRequest(renter, parties.listing);
  requestBooking = () => renter.api.post('/bookings', body, HEADERS);
});

function interruptBeforeCommit(tableName, sendRequest) {
  return interruptRequest(stack, tableName, sendRequest, () => terminateBlockedBackends(stack));
}

/** Leaves what a crash between the write's commit and the storing of its outcome would. */
async function interruptAfterCommit(sendRequest) {
  const { body } = await sendRequest();
  await stack.prisma.idempotentRequest.updateMany({ data: { outcome: null } });
  return body;
}

function countBookings() {
  return stack.prisma.booking.count({ where: { renterId: renter.id } });
}

describe('the retry of a write that is safe to rerun', () => {
  test('succeeds at once if the first request did not commit', async () => {
    await interruptBeforeCommit('Booking', requestBooking);

    const { status } = await requestBooking();

    expect([status, await countBookings()]).toEqual([201, 1]);
  });

  test('has its response replayed to later retries', async () => {
    await interruptBeforeCommit('Booking', requestBooking);
    const { body: booking } = await requestBooking();

    const { status, body } = await requestBooking();

    expect([status, body]).toEqual([201, booking]);
  });

  test('writes nothing if the first request committed', async () => {
    await interruptAfterCommit(requestBooking);

    const { body } = await requestBooking();

    expect([body.code, await countBookings()]).toEqual(['request_in_progress', 1]);
  });

  test('is not run after a minute, when nothing may refuse it any more', async () => {
    const booking = await interruptAfterCommit(requestBooking);
    await host.api.post(`/bookings/${booking.id}/decline`, {});
    stack.clock.advanceTime({ seconds: 61 });

    const { body } = await requestBooking();

    expect([body.code, await countBookings()]).toEqual(['request_interrupted', 1]);
  });

  test('charges once when it overlaps the first request', async () => {
    const { body: booking } = await requestBooking();
    const approveBooking = () => host.api.post(`/bookings/${booking.id}/approve`, {}, HEADERS);

    await Promise.all(Array.from({ length: 5 }, approveBooking));

    expect(await stack.prisma.payment.count({ where: { bookingId: booking.id } })).toBe(1);
  });
});

test('the retry of any other write is not run while the outcome is unknown', async () => {
  const createDraft = () => host.api.post('/listings', {}, HEADERS);
  await interruptBeforeCommit('Listing', createDraft);

  expect((await createDraft()).body.code).toBe('request_in_progress');
});
