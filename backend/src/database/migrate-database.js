import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { runMigrations } from 'graphile-worker';
import { loadGazetteer } from '../places/gazetteer/load-gazetteer.js';
import { withConnection } from './with-connection.js';

const BACKEND_DIRECTORY = path.join(import.meta.dirname, '../..');
const PRISMA_CLI_PATH = createRequire(import.meta.url).resolve('prisma/build/index.js');

export function runPrismaCommand(databaseUrl, commandArguments) {
  return promisify(execFile)(process.execPath, [PRISMA_CLI_PATH, ...commandArguments], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, CHECKPOINT_DISABLE: '1' },
  });
}

/** Creates the database if it is missing, and applies our migrations and the job queue's. */
export async function applyMigrations(databaseUrl) {
  await runPrismaCommand(databaseUrl, ['migrate', 'deploy']);
  await runMigrations({ connectionString: databaseUrl });
}

/** Applies all migrations, and loads towns and ZIP codes. */
export async function migrateDatabase(databaseUrl) {
  await applyMigrations(databaseUrl);
  await withConnection(databaseUrl, loadGazetteer);
}
