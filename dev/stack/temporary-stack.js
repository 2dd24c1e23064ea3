import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OffsetClock } from './clocks.js';
import { buildDatabaseUrl, cloneDatabase, dropDatabase } from './databases.js';
import { startStack } from './start-stack.js';

/** Starts a stack on a copy of the database `templateName`; `stop()` deletes all of its data. */
export async function startTemporaryStack({ templateName, clock, environment }) {
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await cloneDatabase(templateName, databaseName);
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'stowhood-'));

  const stack = await startStack({
    databaseUrl: buildDatabaseUrl(databaseName),
    stateDirectory,
    clock: clock ?? new OffsetClock(path.join(stateDirectory, 'clock.json')),
    environment,
  });
  return {
    ...stack,
    async stop() {
      await stack.stop();
      await dropDatabase(databaseName);
      await rm(stateDirectory, { recursive: true });
    },
  };
}
