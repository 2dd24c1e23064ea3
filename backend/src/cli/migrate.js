import { migrateDatabase } from '../database/migrate-database.js';
import { loadSettings } from '../settings/settings.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { DATABASE_URL } = loadSettings(process.env, ['DATABASE_URL']);
  await migrateDatabase(DATABASE_URL);
  console.log('The database is up to date.');
});
