import { RenewalsService } from '@stowhood/backend/billing/renewals.service';
import { BookingSweepsService } from '@stowhood/backend/booking-lifecycle/booking-sweeps.service';
import { createWorker } from '@stowhood/backend/create-worker';
import {
  buildBookingRequest,
  createActiveBooking,
  createParties,
  createRequestedBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { ManualClock } from '@stowhood/dev/stack/clocks.js';
import {
  countTakenSpots,
  listGatewayCharges,
  postAction,
  runWorkOnDays,
  setUpBookingStack,
} from './support.js';

const stack = setUpBookingStack();
const APPROVAL_WON = { approvalStatus: 200, status: 'active', chargeCount: 1, takenSpotCount: 1 };
const APPROVAL_LOST = { approvalStatus: 409, chargeCount: 0, takenSpotCount: 0 };

function runInParallel(callCount, operation) {
  return Promise.all(Array.from({ length: callCount }, operation));
}

function listSortedStatuses(responses) {
  return responses.map(({ status }) => status).sort();
}

async function raceApproval({ host, renter, listing, booking }, startConcurrentCall) {
  const [approval, concurrentResponse] = await Promise.all([
    postAction(host, booking, 'approve'),
    startConcurrentCall(),
  ]);
  return {
    approvalStatus: approval.status,
    concurrentStatus: concurrentResponse?.status,
    status: (await fetchBooking(host, booking)).status,
    chargeCount: listGatewayCharges(stack, renter).length,
    takenSpotCount: await countTakenSpots(stack, listing),
  };
}

test('20 parallel approvals charge once', async () => {
  const { host, renter, booking } = await createRequestedBooking(stack);

  const responses = await runInParallel(20, () => postAction(host, booking, 'approve'));

  expect(listSortedStatuses(responses)).toEqual([200, ...Array(19).fill(409)]);
  expect(listGatewayCharges(stack, renter)).toHaveLength(1);
});

test('two approvals for the last spot have one winner', async () => {
  const first = await createRequestedBooking(stack);
  const { host, listing } = first;
  const rentals = [first, await createRequestedBooking(stack, { host, listing })];

  await Promise.all(rentals.map(({ booking }) => postAction(host, booking, 'approve')));

  const bookings = await Promise.all(rentals.map(({ booking }) => fetchBooking(host, booking)));
  expect(listSortedStatuses(bookings)).toEqual(['active', 'declined']);
  expect(rentals.flatMap(({ renter }) => listGatewayCharges(stack, renter))).toHaveLength(1);
});

test('parallel requests of one renter make one booking', async () => {
  const { renter, listing } = await createParties(stack);
  const request = await buildBookingRequest(renter, listing);

  const responses = await runInParallel(4, () => renter.api.post('/bookings', request));

  expect(listSortedStatuses(responses)).toEqual([201, 409, 409, 409]);
});

test('approval against withdrawal has one consistent result', async () => {
  const rental = await createRequestedBooking(stack);

  const outcome = await raceApproval(rental, () =>
    postAction(rental.renter, rental.booking, 'cancel'),
  );

  expect([
    { ...APPROVAL_WON, concurrentStatus: 409 },
    { ...APPROVAL_LOST, concurrentStatus: 200, status: 'cancelled' },
  ]).toContainEqual(outcome);
});

test('approval against a pause has one consistent result', async () => {
  const rental = await createRequestedBooking(stack);

  const outcome = await raceApproval(rental, () =>
    rental.host.api.post(`/listings/${rental.listing.id}/pause`),
  );

  expect([
    { ...APPROVAL_WON, concurrentStatus: 409 },
    { ...APPROVAL_LOST, concurrentStatus: 200, status: 'declined' },
  ]).toContainEqual(outcome);
});

test('approval against a worker whose clock has reached the expiry has one consistent result', async () => {
  const rental = await createRequestedBooking(stack);
  const worker = await createWorker({
    ...stack.integrations,
    clock: new ManualClock(rental.booking.expiresAt),
  });

  const outcome = await raceApproval(rental, () =>
    worker.get(BookingSweepsService).expireRequests(),
  );
  await worker.close();

  expect([APPROVAL_WON, { ...APPROVAL_LOST, status: 'expired' }]).toContainEqual(outcome);
});

test('paying now against the retry sweep charges the period once', async () => {
  const { renter, booking } = await createActiveBooking(stack);
  stack.sandbox.setBehavior(renter.card.providerRef, 'declines');
  await runWorkOnDays(stack, booking, [30]);
  stack.sandbox.setBehavior(renter.card.providerRef, 'succeeds');
  stack.clock.advanceTime({ days: 1 });

  await Promise.all([
    runInParallel(3, () => postAction(renter, booking, 'pay')),
    runInParallel(3, () => stack.app.get(RenewalsService).renewDueBookings()),
  ]);

  expect(listGatewayCharges(stack, renter)).toHaveLength(2);
});

describe('while the first charge is under way', () => {
  let rental;

  beforeEach(async () => {
    stack.sandbox.chooseFault = () => 'lost_reply';
    rental = await createActiveBooking(stack);
  });

  test('the request cannot be withdrawn', async () => {
    expect((await postAction(rental.renter, rental.booking, 'cancel')).status).toBe(409);
  });

  test('the listing cannot be paused', async () => {
    expect((await rental.host.api.post(`/listings/${rental.listing.id}/pause`)).status).toBe(409);
  });

  test('the request does not expire', async () => {
    await runWorkOnDays(stack, rental.booking, [3]);

    expect((await fetchBooking(rental.host, rental.booking)).status).toBe('approved');
  });
});
