import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { migrateDatabase } from '@stowhood/backend/database/migrate-database';
import { withConnection } from '@stowhood/backend/database/with-connection';
import { eraseInterruptedSeed, getSeedStatus } from '../demo/seed-marker.js';
import { ManualClock } from '../stack/clocks.js';
import { getDatabaseName } from '../stack/databases.js';
import { startStack } from '../stack/start-stack.js';

/** Holds what belongs with one database: photos, secrets, the sandbox's records and the clock. */
export function getStateDirectory(databaseUrl) {
  const directoryName = `${getDatabaseName(databaseUrl)}@${new URL(databaseUrl).host}`;
  return path.join(import.meta.dirname, '../.state', directoryName.replace(/[^\w@.-]/g, '-'));
}

/** Migrates the database, and seeds it unless it holds an account that someone may want to keep. */
export async function prepareDatabase(databaseUrl, reportProgress) {
  const stateDirectory = getStateDirectory(databaseUrl);
  reportProgress(`Migrating the database ${getDatabaseName(databaseUrl)}…`);
  await migrateDatabase(databaseUrl);

  await withConnection(databaseUrl, eraseInterruptedSeed);
  if ((await withConnection(databaseUrl, getSeedStatus)) === 'empty') {
    await rm(stateDirectory, { recursive: true, force: true });
    await seedOnPrivateStack({ databaseUrl, stateDirectory }, reportProgress);
  } else if (!existsSync(stateDirectory)) {
    console.warn(
      'This database was filled from another checkout, which has its photos and test cards. For a fresh demo, name a new database in DATABASE_URL.',
    );
  }
}

// The stack listens on random ports, so nobody can use the app while the clock is set back.
async function seedOnPrivateStack(options, reportProgress) {
  // Imported on demand, because only the first start needs them.
  const { seedDemo } = await import('../demo/seed-demo.js');
  const { warmTiles } = await import('./warm-tiles.js');

  const stack = await startStack({ ...options, clock: new ManualClock(new Date()) });
  await Promise.all([seedDemo(stack, { reportProgress }), warmTiles(stack)]);
  await stack.stop();
}
