import { createApiClient } from '@stowhood/dev/fixtures/api-client.js';
import { ManualClock } from '@stowhood/dev/stack/clocks.js';
import { startTemporaryStack } from '@stowhood/dev/stack/temporary-stack.js';

// 09:00 on a Monday in Chicago.
const START_TIME = '2027-01-11T15:00:00Z';

/**
 * Gives the test file its own database, API and stand-ins, on a clock that stands still.
 * The returned object is filled in before the first test; `stack.api` calls without a session.
 */
export function setUpTestStack(environment = {}) {
  const stack = {};

  beforeAll(async () => {
    const startedStack = await startTemporaryStack({
      templateName: process.env.TEMPLATE_DATABASE_NAME,
      clock: new ManualClock(START_TIME),
      environment: {
        // The clock stands still, so a one-minute window would never end.
        WRITES_PER_USER_PER_MINUTE: '1000000',
        WORKER_CONCURRENCY: '4',
        ...environment,
      },
    });
    Object.assign(stack, startedStack, { api: createApiClient(startedStack.apiUrl) });
  });
  afterAll(() => stack.stop());

  return stack;
}
