import { normalizeEmail, normalizePhone } from '@stowhood/domain/account';
import { validateNumber } from '@stowhood/domain/field-rules';
import express from 'express';
import { createSpecimensRouter } from '../specimens/specimens-router.js';
import { createTileRouter } from '../base-map/tile-router.js';

const ADVANCE_HOURS_RULE = { label: 'advanceHours', min: 0, max: 366 * 24 };

export function createToolboxRouter(stack) {
  const router = express.Router();
  router.use(createSpecimensRouter(stack.clock));
  router.use('/tiles', createTileRouter(stack));

  router.get('/api/inbox', ({ query }, response) => {
    const to = String(query.to ?? '');
    const recipient = to.includes('@') ? normalizeEmail(to) : (normalizePhone(to) ?? to);
    response.json({ items: stack.inbox.listMessages(recipient) });
  });

  router.post('/api/clock', express.json(), async ({ body }, response) => {
    const message = validateNumber(body?.advanceHours, ADVANCE_HOURS_RULE);
    if (message) {
      response.status(422).json({ code: 'invalid_input', message });
      return;
    }
    stack.clock.advanceTime({ hours: body.advanceHours });
    await stack.runDueWork();
    response.json({ now: stack.clock.now() });
  });

  return router;
}
