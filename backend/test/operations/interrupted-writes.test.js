import { createRequestedBooking } from '@stowhood/dev/fixtures/bookings.js';
import { setUpTestStack } from '../support/test-stack.js';
import { interruptRequest, terminateBlockedBackends } from './table-lock.js';

const HEADERS = { 'Idempotency-Key': 'first-key' };

const stack = setUpTestStack({ LOG_LEVEL: 'silent' });
let host, booking;

beforeEach(async () => {
  ({ host, booking } = await createRequestedBooking(stack));
});

function approveBooking() {
  return host.api.post(`/bookings/${booking.id}/approve`, {}, HEADERS);
}

function interruptBeforeCommit(tableName, sendRequest) {
  return interruptRequest(stack, tableName, sendRequest, () => terminateBlockedBackends(stack));
}

/** Leaves what a crash between the write's commit and the storing of its outcome would. */
async function interruptAfterCommit(sendRequest) {
  await sendRequest();
  await stack.prisma.idempotentRequest.updateMany({ data: { outcome: null } });
}

function countPayments() {
  return stack.prisma.payment.count({ where: { bookingId: booking.id } });
}

describe('the retry of a write that is safe to rerun', () => {
  test('succeeds at once if the first request did not commit', async () => {
    await interruptBeforeCommit('Booking', approveBooking);

    const { status } = await approveBooking();

    expect([status, await countPayments()]).toEqual([200, 1]);
  });

  test('has its response replayed to later retries', async () => {
    await interruptBeforeCommit('Booking', approveBooking);
    const { body: firstBody } = await approveBooking();

    const { status, body } = await approveBooking();

    expect([status, body]).toEqual([200, firstBody]);
  });

  test('writes nothing if the first request committed', async () => {
    await interruptAfterCommit(approveBooking);

    const { body } = await approveBooking();

    expect([body.code, await countPayments()]).toEqual(['request_in_progress', 1]);
  });

  test('is not run after a minute, when nothing may refuse it any more', async () => {
    await interruptAfterCommit(approveBooking);
    stack.clock.advanceTime({ seconds: 61 });

    const { body } = await approveBooking();

    expect([body.code, await countPayments()]).toEqual(['request_interrupted', 1]);
  });

  test('charges once when it overlaps the first request', async () => {
    await Promise.all(Array.from({ length: 5 }, approveBooking));

    expect(await countPayments()).toBe(1);
  });
});

test('the retry of a request for a code is not run while the outcome is unknown', async () => {
  const requestCode = () => host.api.post('/auth/step-up', {}, HEADERS);
  await interruptAfterCommit(requestCode);

  expect((await requestCode()).body.code).toBe('request_in_progress');
});
