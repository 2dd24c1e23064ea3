import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@stowhood/backend/database/migrate-database';
import { buildDatabaseUrl, dropDatabase, listDatabaseNames } from './databases.js';

/** Creates a migrated database for `startTemporaryStack` to copy, and returns its name. */
export async function createTemplateDatabase() {
  const templateName = `stowhood_test_${randomBytes(4).toString('hex')}`;
  await migrateDatabase(buildDatabaseUrl(templateName));
  return templateName;
}

/** Also drops the copies that a crashed test left behind. */
export async function dropTemplateDatabase(templateName) {
  const databaseNames = await listDatabaseNames();
  await Promise.all(
    databaseNames.filter((name) => name.startsWith(templateName)).map(dropDatabase),
  );
}
