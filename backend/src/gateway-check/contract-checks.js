import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { GatewayClient } from '../integrations/gateway-client.js';
import { isValidEventSignature } from '../integrations/gateway-events.js';

const AMOUNT_CENTS = 12_500;
const PARALLEL_CALL_COUNT = 5;

/** Maps each clause of the contract to a function of `(gateway, settings)` that throws if it fails. */
export const CONTRACT_CHECKS = {
  async 'rejects a wrong API key with 401'(_gateway, settings) {
    const gateway = new GatewayClient({ ...settings, GATEWAY_API_KEY: randomUUID() });
    await assertResponseStatus(createSetup(gateway, 'card'), 401);
  },

  async 'opens a setup with a hosted page'(gateway) {
    const { id, url } = await createSetup(gateway, 'card');
    assert.ok(URL.canParse(url), `url is not a URL: ${url}`);
    assert.equal((await gateway.getSetup(id)).status, 'open');
  },

  async 'reports the card of a completed setup'(gateway) {
    const { status, card } = await completeSetup(gateway, 'card', 'succeeds');
    assert.equal(status, 'completed');
    assert.match(card.brand, /^[a-z_]+$/);
    assert.match(card.last4, /^\d{4}$/);
    assert.ok([card.expiryMonth, card.expiryYear].every(Number.isInteger), 'expiry is not numeric');
  },

  async 'reports the payout account of a completed setup'(gateway) {
    const { payoutAccount } = await completeSetup(gateway, 'payout_account', 'succeeds');
    assert.match(payoutAccount.bankName, /\S/);
    assert.match(payoutAccount.last4, /^\d{4}$/);
  },

  async 'signs its events'(gateway, { GATEWAY_EVENT_SECRET }) {
    const { id: setupId, event } = await completeSetup(gateway, 'card', 'succeeds');
    assert.ok(
      isValidEventSignature(event.body, event.signature, GATEWAY_EVENT_SECRET),
      'signature does not match GATEWAY_EVENT_SECRET',
    );
    const { id, ...fields } = JSON.parse(event.body);
    assert.match(id, /\S/);
    assert.deepEqual(fields, { type: 'setup.completed', objectId: setupId });
  },

  async 'charges a card'(gateway) {
    assertResult(await gateway.chargeCard(await buildCharge(gateway)), 'succeeded');
  },

  async 'refuses a declining card with a reason'(gateway) {
    assertResult(await gateway.chargeCard(await buildCharge(gateway, 'declines')), 'refused');
  },

  async 'charges once for parallel calls with one idempotency key'(gateway) {
    const charge = await buildCharge(gateway);
    const results = await Promise.all(
      Array.from({ length: PARALLEL_CALL_COUNT }, () => gateway.chargeCard(charge)),
    );
    assertResult(results[0], 'succeeded');
    for (const result of results) assert.deepEqual(result, results[0]);
  },

  async 'rejects a reused idempotency key with other parameters with 409'(gateway) {
    const charge = await buildCharge(gateway);
    await gateway.chargeCard(charge);
    await assertResponseStatus(gateway.chargeCard({ ...charge, amountCents: 600 }), 409);
  },

  async 'replays a charge after its card is deleted'(gateway) {
    const charge = await buildCharge(gateway);
    const result = await gateway.chargeCard(charge);
    await gateway.deleteCard(charge.cardRef);
    assert.deepEqual(await gateway.chargeCard(charge), result);
  },

  async 'refuses a card that was deleted, once or twice'(gateway) {
    const charge = await buildCharge(gateway);
    await gateway.deleteCard(charge.cardRef);
    await gateway.deleteCard(charge.cardRef);
    assertResult(await gateway.chargeCard(charge), 'refused');
  },

  async 'refunds once per idempotency key'(gateway) {
    const refund = await buildRefund(gateway);
    await assertSucceedsOnce(() => gateway.refundCharge(refund));
  },

  async 'refuses to refund more than was charged'(gateway) {
    const refund = await buildRefund(gateway);
    await gateway.refundCharge(refund);
    const secondRefund = { ...refund, idempotencyKey: randomUUID() };
    assertResult(await gateway.refundCharge(secondRefund), 'refused');
  },

  async 'transfers once per idempotency key'(gateway) {
    const transfer = await buildTransfer(gateway, 'succeeds');
    await assertSucceedsOnce(() => gateway.sendTransfer(transfer));
  },

  async 'refuses a failing transfer with a reason'(gateway) {
    assertResult(await gateway.sendTransfer(await buildTransfer(gateway, 'declines')), 'refused');
  },
};

function createSetup(gateway, kind) {
  const returnUrl = 'https://stowhood.example/return';
  return gateway.createSetup({ kind, customerId: randomUUID(), returnUrl });
}

// Only test mode has this route, so a live gateway never yields a card or account to use.
async function completeSetup(gateway, kind, behavior) {
  const { id } = await createSetup(gateway, kind);
  const path = `/test/setups/${encodeURIComponent(id)}/complete`;
  const { event } = await gateway.sendRequest('POST', path, { body: { behavior } });
  return { ...(await gateway.getSetup(id)), event };
}

function buildMovement(target) {
  const description = 'Stowhood gateway check';
  return { ...target, idempotencyKey: randomUUID(), amountCents: AMOUNT_CENTS, description };
}

async function buildCharge(gateway, behavior = 'succeeds') {
  const { card } = await completeSetup(gateway, 'card', behavior);
  return buildMovement({ cardRef: card.id });
}

async function buildRefund(gateway) {
  const { providerRef } = await gateway.chargeCard(await buildCharge(gateway));
  return buildMovement({ chargeRef: providerRef });
}

async function buildTransfer(gateway, behavior) {
  const { payoutAccount } = await completeSetup(gateway, 'payout_account', behavior);
  return buildMovement({ accountRef: payoutAccount.id });
}

function assertResult(result, expectedStatus) {
  const message = `expected status "${expectedStatus}", received ${JSON.stringify(result)}`;
  assert.ok(result.status === expectedStatus, message);
}

async function assertSucceedsOnce(sendCall) {
  const result = await sendCall();
  assertResult(result, 'succeeded');
  assert.deepEqual(await sendCall(), result);
}

async function assertResponseStatus(pendingCall, expectedStatus) {
  try {
    await pendingCall;
  } catch (error) {
    if (error.responseStatus === expectedStatus) return;
    throw error;
  }
  assert.fail(`expected status ${expectedStatus}, but the call succeeded`);
}
