import { restoreBackup } from '../backup/backups.js';
import { loadSettings } from '../settings/settings.js';
import { runCommand, UsageError } from './run-command.js';

await runCommand(async () => {
  const [backupDirectory, ...extraArguments] = process.argv.slice(2);
  if (!backupDirectory || extraArguments.length > 0) {
    throw new UsageError('Usage: npm run restore -- BACKUP_DIRECTORY');
  }
  const settings = loadSettings(process.env, ['DATABASE_URL', 'PHOTO_DIRECTORY']);
  await restoreBackup(settings, backupDirectory);
  console.log(`Restored the backup in ${backupDirectory}.`);
});
