import path from 'node:path';
import { Sandbox } from '@stowhood/dev/gateway/sandbox.js';
import { checkGateway } from '../../src/gateway-check/check-gateway.js';
import { GatewayClient, GatewayUnavailableError } from '../../src/integrations/gateway-client.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();

afterEach(() => {
  stack.sandbox.resetFaults();
  jest.restoreAllMocks();
});

function buildCharge(behavior = 'succeeds') {
  const card = stack.sandbox.createCard('customer', behavior);
  return { idempotencyKey: crypto.randomUUID(), cardRef: card.id, amountCents: 12_500 };
}

const chargeCard = (charge) => stack.integrations.gateway.chargeCard(charge);
const listCharges = ({ cardRef }) =>
  stack.sandbox.listRecords('charges').filter(({ cardId }) => cardId === cardRef);

describe('GatewayClient', () => {
  test('returns the reason for a refusal', async () => {
    expect(await chargeCard(buildCharge('declines'))).toEqual({
      status: 'refused',
      reason: 'The card was declined by the bank.',
    });
  });

  test('treats a timeout as an unknown result', async () => {
    const gateway = new GatewayClient({ ...stack.settings, GATEWAY_TIMEOUT_MS: 1 });
    stack.sandbox.chooseFault = () => 'slow';
    const charge = buildCharge();

    await expect(gateway.chargeCard(charge)).rejects.toThrow(GatewayUnavailableError);
    expect(await chargeCard(charge)).toMatchObject({ status: 'succeeded' });
  });

  test.each(['server_error', 'lost_reply'])(
    'charges once when repeated after %s',
    async (fault) => {
      const charge = buildCharge();
      stack.sandbox.chooseFault = () => fault;
      await expect(chargeCard(charge)).rejects.toThrow(GatewayUnavailableError);
      stack.sandbox.resetFaults();

      const { providerRef } = await chargeCard(charge);

      expect(listCharges(charge)).toMatchObject([{ id: providerRef, status: 'succeeded' }]);
    },
  );

  test('treats a response without a final status as an unknown result', async () => {
    jest.spyOn(stack.sandbox, 'moveMoney').mockReturnValue({ id: 'charge', status: 'pending' });

    await expect(chargeCard(buildCharge())).rejects.toThrow(GatewayUnavailableError);
  });
});

describe('the sandbox', () => {
  test('declines the renewal card from its second charge on', async () => {
    const charge = buildCharge('declines_on_renewal');

    await chargeCard(charge);
    await chargeCard({ ...charge, idempotencyKey: 'renewal' });

    expect(listCharges(charge).map(({ status }) => status)).toEqual(['succeeded', 'refused']);
  });

  test('keeps its records across a restart', async () => {
    await chargeCard(buildCharge());

    const journalPath = path.join(stack.stateDirectory, 'gateway.jsonl');
    const restartedSandbox = new Sandbox({ clock: stack.clock, journalPath });
    restartedSandbox.events.stop();

    expect(restartedSandbox.listRecords('charges')).toEqual(stack.sandbox.listRecords('charges'));
  });
});

describe('checkGateway', () => {
  async function listFailedChecks(settings) {
    const results = await checkGateway({ ...stack.settings, ...settings });
    return results.filter(({ error }) => error);
  }

  test('passes the sandbox', async () => {
    expect(await listFailedChecks()).toEqual([]);
  });

  test('reports a gateway that signs with another secret', async () => {
    expect(await listFailedChecks({ GATEWAY_EVENT_SECRET: 'other' })).toMatchObject([
      { name: 'signs its events' },
    ]);
  });

  test('reports a gateway that ignores idempotency keys', async () => {
    const moveMoney = stack.sandbox.moveMoney.bind(stack.sandbox);
    jest
      .spyOn(stack.sandbox, 'moveMoney')
      .mockImplementation((operation, _key, body) =>
        moveMoney(operation, crypto.randomUUID(), body),
      );

    expect((await listFailedChecks()).map(({ name }) => name)).toContain(
      'charges once for parallel calls with one idempotency key',
    );
  });
});
