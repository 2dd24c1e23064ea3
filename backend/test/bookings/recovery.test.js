import { ChargesService } from '@stowhood/backend/billing/charges.service';
import { RefundSenderService } from '@stowhood/backend/billing/refund-sender.service';
import { enqueueJob } from '@stowhood/backend/jobs/enqueue-job';
import { PayoutSenderService } from '@stowhood/backend/payouts/payout-sender.service';
import {
  createActiveBooking,
  createRequestedBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { addCard, addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { FINAL_CHECKS, findViolations } from '@stowhood/dev/simulation/money-invariants.js';
import { MONEY_OPERATIONS } from '@stowhood/dev/gateway/money-operations.js';
import { startHttpServer } from '@stowhood/dev/stack/servers.js';
import { startWorkerProcess } from '@stowhood/dev/stack/worker-process.js';
import express from 'express';
import {
  listGatewayCharges,
  listGatewayRefunds,
  listGatewayTransfers,
  listPayouts,
  postAction,
  runWorkAfter,
  runWorkOnDays,
  setUpBookingStack,
} from './support.js';

const stack = setUpBookingStack();

test.each(['lost_reply', 'server_error'])(
  'an approval that meets a %s is finished by the sweep, with one charge',
  async (fault) => {
    const { host, renter, booking } = await createRequestedBooking(stack);
    stack.sandbox.chooseFault = () => fault;
    const approval = await postAction(host, booking, 'approve');

    stack.sandbox.resetFaults();
    await runWorkAfter(stack, { minutes: 1 });

    expect(approval).toMatchObject({
      status: 200,
      body: { status: 'approved', isChargePending: true, accessInstructions: null },
    });
    expect((await fetchBooking(renter, booking)).status).toBe('active');
    expect(listGatewayCharges(stack, renter)).toHaveLength(1);
  },
);

test('a charge with an unknown result keeps its card when the default changes', async () => {
  stack.sandbox.chooseFault = () => 'lost_reply';
  const { renter, booking } = await createActiveBooking(stack);
  await addCard(stack, renter, 'declines');

  stack.sandbox.resetFaults();
  await runWorkAfter(stack, { minutes: 1 });

  expect((await fetchBooking(renter, booking)).payments).toMatchObject([
    { status: 'succeeded', cardLast4: renter.card.last4 },
  ]);
});

test('a transfer with an unknown result is not sent again to a new account', async () => {
  const { host, booking } = await createActiveBooking(stack);
  stack.sandbox.chooseFault = () => 'lost_reply';
  await runWorkOnDays(stack, booking, [1]);
  await addPayoutAccount(stack, host);

  stack.sandbox.resetFaults();
  await runWorkAfter(stack, { minutes: 1 });

  expect(await listPayouts(host)).toMatchObject([{ status: 'paid' }]);
  expect(listGatewayTransfers(stack, host)).toHaveLength(1);
});

describe('a worker killed with SIGKILL', () => {
  const crashStack = setUpBookingStack();

  /** The worker's gateway moves the money and never replies. It dies with one call of each kind open. */
  async function killWorkerMidCall() {
    const gatewayApp = express().use(express.json());
    const openCalls = Object.entries(MONEY_OPERATIONS).map(
      ([operation, { collectionName }]) =>
        new Promise((resolve) => {
          gatewayApp.post(`/${collectionName}`, (request) => {
            resolve(
              crashStack.sandbox.moveMoney(operation, request.get('Idempotency-Key'), request.body),
            );
          });
        }),
    );
    const gateway = await startHttpServer(gatewayApp);
    const worker = await startWorkerProcess(crashStack, { GATEWAY_URL: gateway.url });
    await worker.sendCommand('startWorker');
    await Promise.all(openCalls);
    await worker.kill();
    await gateway.stop();
  }

  let renewing, cancelled, violationsAfterCrash;

  beforeAll(async () => {
    const { app, clock, prisma } = crashStack;
    renewing = await createActiveBooking(crashStack);
    clock.advanceTime({ days: 30 });
    cancelled = await createActiveBooking(crashStack, { startsInDays: 5 });
    await postAction(cancelled.host, cancelled.booking, 'cancel');
    await enqueueJob(prisma, 'billing:renew-bookings', {});
    await enqueueJob(prisma, 'payouts:send-due-payouts', {});

    await killWorkerMidCall();
    violationsAfterCrash = await findViolations(crashStack, FINAL_CHECKS);
    clock.advanceTime({ minutes: 1 });
    await app.get(ChargesService).collectPendingPayments();
    await app.get(RefundSenderService).sendDueRefunds();
    await app.get(PayoutSenderService).sendDuePayouts();
  });

  test('leaves a charge, a refund and a transfer unrecorded', () => {
    expect(
      violationsAfterCrash.filter(({ check }) => check === 'findUnmatchedMovements'),
    ).toHaveLength(3);
  });

  test('has them recorded by the sweeps a minute later', async () => {
    expect(await findViolations(crashStack, FINAL_CHECKS)).toEqual([]);
  });

  test('moves no money twice', () => {
    expect(listGatewayCharges(crashStack, renewing.renter)).toHaveLength(2);
    expect(listGatewayTransfers(crashStack, renewing.host)).toHaveLength(1);
    expect(listGatewayRefunds(crashStack, cancelled.renter)).toHaveLength(1);
  });
});
