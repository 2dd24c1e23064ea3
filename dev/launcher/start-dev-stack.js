import path from 'node:path';
import { OffsetClock } from '../stack/clocks.js';
import { startStack } from '../stack/start-stack.js';
import { createToolboxRouter } from '../toolbox/toolbox-router.js';
import { getStateDirectory, prepareDatabase } from './prepare-database.js';

/** Starts the API, the worker and the toolbox on a migrated and seeded database. */
export async function startDevStack({ databaseUrl, target, apiPort, toolboxPort, reportProgress }) {
  await prepareDatabase(databaseUrl, reportProgress);

  const stateDirectory = getStateDirectory(databaseUrl);
  const stack = await startStack({
    databaseUrl,
    stateDirectory,
    clock: new OffsetClock(path.join(stateDirectory, 'clock.json')),
    apiPort,
    toolboxPort,
    host: target.host,
    environment: target.environment,
  });
  stack.toolboxApp.use(createToolboxRouter(stack, target));
  await stack.startWorker();
  return stack;
}
