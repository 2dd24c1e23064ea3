import { validateNumber } from '@stowhood/domain/field-rules';
import express from 'express';
import { ToolboxError } from './toolbox-error.js';

const ADVANCE_HOURS_RULE = { label: 'advanceHours', min: 0, max: 366 * 24 };
const MAX_STEP_HOURS = 24;

export function createClockRouter(stack) {
  const router = express.Router();
  const describeClock = () => ({
    now: stack.clock.now(),
    offsetMs: stack.clock.now() - Date.now(),
  });

  router.get('/', (_request, response) => response.json(describeClock()));

  router.post('/', async ({ body }, response) => {
    const message = validateNumber(body.advanceHours, ADVANCE_HOURS_RULE);
    if (message) throw new ToolboxError(422, message);
    await advanceClock(stack, body.advanceHours);
    response.json(describeClock());
  });

  return router;
}

// One long jump would look like an outage to the backend, which skips the retries that it missed.
async function advanceClock(stack, hours) {
  let remainingHours = hours;
  do {
    const stepHours = Math.min(remainingHours, MAX_STEP_HOURS);
    stack.clock.advanceTime({ hours: stepHours });
    await stack.runDueWork();
    remainingHours -= stepHours;
  } while (remainingHours > 0);
}
