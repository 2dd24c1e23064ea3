import { statSync } from 'node:fs';
import { CsvError } from 'csv-parse';
import { withConnection } from '../database/with-connection.js';
import { importAddresses } from '../places/import/import-addresses.js';
import { loadSettings } from '../settings/settings.js';
import { runCommand, UsageError } from './run-command.js';

const PROGRESS_ROW_INTERVAL = 50_000;

function formatCounts({ importedCount, rejectedCount }) {
  return `${importedCount.toLocaleString('en-US')} rows imported, ${rejectedCount.toLocaleString('en-US')} rejected`;
}

function printProgress(counts) {
  const rowCount = counts.importedCount + counts.rejectedCount;
  if (rowCount % PROGRESS_ROW_INTERVAL === 0) console.log(`${formatCounts(counts)}…`);
}

function printRejection({ lineNumber, cause }) {
  console.error(`Line ${lineNumber} rejected: ${cause}`);
}

await runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) {
    throw new UsageError('Usage: npm run addresses:import -- FILE');
  }
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new UsageError(`${filePath} is not a file.`);
  }

  const { DATABASE_URL } = loadSettings(process.env, ['DATABASE_URL']);
  const counts = await withConnection(DATABASE_URL, (database) =>
    importAddresses(database, filePath, { onProgress: printProgress, onRejection: printRejection }),
  ).catch((error) => {
    if (!(error instanceof CsvError)) throw error;
    throw new UsageError(
      `${filePath} is not valid CSV. ${error.message}. Fix it and import it again.`,
    );
  });
  console.log(`Done: ${formatCounts(counts)}.`);
  if (counts.importedCount === 0) throw new UsageError(`${filePath} has no valid address.`);
});
