import { existsSync, readdirSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { UsageError } from '../cli/run-command.js';
import { withConnection } from '../database/with-connection.js';
import { copyDirectory } from './copy-directory.js';
import { runPostgresTool } from './run-postgres-tool.js';

const DUMP_FILE_NAME = 'database.dump';
const PHOTO_DIRECTORY_NAME = 'photos';

/** Safe while the API and workers run. The backup is complete once it holds DUMP_FILE_NAME. */
export async function createBackup({ DATABASE_URL, PHOTO_DIRECTORY }, backupDirectory) {
  assertEmptyDirectory(backupDirectory);
  const dumpPath = path.join(backupDirectory, DUMP_FILE_NAME);
  const partialDumpPath = `${dumpPath}.partial`;
  const photoDirectory = path.join(backupDirectory, PHOTO_DIRECTORY_NAME);
  await mkdir(photoDirectory, { recursive: true, mode: 0o700 });

  // The database comes first, so that every upload that it records is already on disk.
  await runPostgresTool('pg_dump', DATABASE_URL, ['--format=custom', '--file', partialDumpPath]);
  if (existsSync(PHOTO_DIRECTORY)) await copyDirectory(PHOTO_DIRECTORY, photoDirectory);
  await rename(partialDumpPath, dumpPath);
}

/** Overwrites nothing: the database and the photo directory must both be empty. */
export async function restoreBackup({ DATABASE_URL, PHOTO_DIRECTORY }, backupDirectory) {
  const dumpPath = path.resolve(backupDirectory, DUMP_FILE_NAME);
  if (!existsSync(dumpPath)) throw new UsageError(`Incomplete backup: ${dumpPath} is missing.`);
  assertEmptyDirectory(PHOTO_DIRECTORY);
  await withConnection(DATABASE_URL, assertEmptyDatabase);

  const restoreOptions = ['--single-transaction', '--no-owner', '--no-privileges'];
  await runPostgresTool('pg_restore', DATABASE_URL, [...restoreOptions, dumpPath]);
  await copyDirectory(path.join(backupDirectory, PHOTO_DIRECTORY_NAME), PHOTO_DIRECTORY);
  // A dump holds no planner statistics, and search depends on index-only scans.
  await withConnection(DATABASE_URL, (client) => client.query('VACUUM ANALYZE'));
}

function assertEmptyDirectory(directory) {
  if (existsSync(directory) && readdirSync(directory).length > 0) {
    throw new UsageError(`Directory ${directory} is not empty.`);
  }
}

async function assertEmptyDatabase(client) {
  const { rowCount } = await client.query('SELECT 1 FROM pg_stat_user_tables LIMIT 1');
  if (rowCount > 0) throw new UsageError(`Database ${client.database} is not empty.`);
}
