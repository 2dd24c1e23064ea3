import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runPostgresTool } from '@stowhood/backend/backup/run-postgres-tool';
import { createSampleRecords } from '../routes/sample-records.js';
import { ManualClock } from '../stack/clocks.js';
import { createTemplateDatabase, dropTemplateDatabase } from '../stack/template-database.js';
import { startTemporaryStack } from '../stack/temporary-stack.js';
import { DUMP_APP_SECRET, DUMP_DIRECTORY } from './release-dumps.js';

// `npm run db:migrate` loads the gazetteer again.
const DUMP_OPTIONS = ['--no-owner', '--no-privileges', '--exclude-table-data="Place"'];
const COMMENT_BLOCK_PATTERN = /^--\n(--.*\n)+\n/gm;

const templateName = await createTemplateDatabase();
const stack = await startTemporaryStack({
  templateName,
  clock: new ManualClock('2027-01-11T15:00:00Z'),
  environment: { APP_SECRET: DUMP_APP_SECRET },
});

try {
  await createSampleRecords(stack);
  const { stdout } = await runPostgresTool('pg_dump', stack.settings.DATABASE_URL, DUMP_OPTIONS);
  const dumpPath = path.join(DUMP_DIRECTORY, `${process.env.npm_package_version}.sql`);
  await mkdir(DUMP_DIRECTORY, { recursive: true });
  await writeFile(dumpPath, stdout.replaceAll(COMMENT_BLOCK_PATTERN, ''));
  console.log(`Wrote ${path.relative('.', dumpPath)}`);
} finally {
  await stack.stop();
  await dropTemplateDatabase(templateName);
}
