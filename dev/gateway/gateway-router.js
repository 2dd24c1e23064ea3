import { setTimeout as sleep } from 'node:timers/promises';
import { CURRENCY } from '@stowhood/domain/money';
import express from 'express';
import { createHostedPagesRouter } from './hosted-pages-router.js';
import { MONEY_OPERATIONS } from './money-operations.js';
import { SandboxError } from './sandbox-error.js';

const SETUP_KINDS = ['card', 'payout_account'];

/** Serves `sandbox` under the contract in docs/payment-gateway.md. */
export function createGatewayRouter(sandbox, apiKey) {
  const router = express.Router();
  router.use('/hosted', createHostedPagesRouter(sandbox));

  router.use(express.json(), (request, _response, next) => {
    if (request.get('Authorization') !== `Bearer ${apiKey}`) {
      throw new SandboxError(401, 'Invalid API key');
    }
    next();
  });

  router.post('/setups', (request, response) => {
    const { kind, customerId, returnUrl } = request.body ?? {};
    if (!SETUP_KINDS.includes(kind) || !customerId || !URL.canParse(returnUrl)) {
      throw new SandboxError(422, 'Expected kind, customerId and returnUrl');
    }
    const { id } = sandbox.createSetup({ kind, customerId, returnUrl });
    const url = `${request.protocol}://${request.host}${request.baseUrl}/hosted/${id}`;
    response.status(201).json({ id, url });
  });

  router.get('/setups/:id', ({ params }, response) => {
    response.json(sandbox.getSetup(params.id));
  });

  router.post('/test/setups/:id/complete', async ({ params, body }, response) => {
    const event = await sandbox.completeSetup(params.id, { behavior: body?.behavior });
    response.json({ event: sandbox.events.serializeEvent(event) });
  });

  router.delete('/cards/:id', ({ params }, response) => {
    sandbox.deleteCard(params.id);
    response.sendStatus(204);
  });

  for (const [operation, { collectionName }] of Object.entries(MONEY_OPERATIONS)) {
    router.post(`/${collectionName}`, createMoneyHandler(sandbox, operation));
  }

  router.use((error, _request, response, next) => {
    if (error instanceof SandboxError) response.status(error.status).json({ error: error.message });
    else next(error);
  });
  return router;
}

function createMoneyHandler(sandbox, operation) {
  return async (request, response) => {
    const idempotencyKey = request.get('Idempotency-Key');
    const { amountCents, currency } = request.body ?? {};
    if (!idempotencyKey) throw new SandboxError(422, 'Idempotency-Key header is missing');
    if (!Number.isInteger(amountCents) || amountCents <= 0 || currency !== CURRENCY) {
      throw new SandboxError(422, `Expected a positive integer amountCents in ${CURRENCY}`);
    }

    const fault = sandbox.chooseFault?.({ operation, idempotencyKey });
    const delayMs = sandbox.latencyMs + (fault === 'slow' ? sandbox.slowDelayMs : 0);
    if (delayMs > 0) await sleep(delayMs);
    if (fault === 'server_error') throw new SandboxError(500, 'Injected server error');

    const { id, status, reason } = sandbox.moveMoney(operation, idempotencyKey, request.body);
    if (fault === 'lost_reply') response.destroy();
    else response.status(status === 'succeeded' ? 200 : 402).json({ id, status, reason });
  };
}
