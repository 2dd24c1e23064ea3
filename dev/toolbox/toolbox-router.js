import express from 'express';
import { createTileRouter } from '../base-map/tile-router.js';
import { createSpecimensRouter } from '../specimens/specimens-router.js';
import { createClockRouter } from './clock-router.js';
import { createInboxRouter } from './inbox-router.js';
import { createPageRouter } from './page-router.js';
import { createSandboxRouter } from './sandbox-router.js';
import { createStaffRouter } from './staff-router.js';
import { sendToolboxError, ToolboxError } from './toolbox-error.js';

/** `app` is `{ appUrl, framePorts }`: the page shows one phone frame for each of `framePorts`. */
export function createToolboxRouter(stack, app) {
  return express
    .Router()
    .use(createPageRouter(stack, app))
    .use(createSpecimensRouter(stack.clock))
    .use('/tiles', createTileRouter(stack))
    .use('/api', requireJsonWrites, express.json())
    .use('/api/clock', createClockRouter(stack))
    .use('/api/inbox', createInboxRouter(stack))
    .use('/api/sandbox', createSandboxRouter(stack))
    .use('/api/staff', createStaffRouter(stack))
    .use(sendToolboxError);
}

// A browser does not let another site send JSON here, but it does let one submit a form.
function requireJsonWrites(request, _response, next) {
  if (request.method === 'POST' && !request.is('json')) {
    throw new ToolboxError(415, 'Expected a body with Content-Type application/json');
  }
  next();
}
