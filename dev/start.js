import { rm } from 'node:fs/promises';
import path from 'node:path';
import { runCommand, UsageError } from '@stowhood/backend/cli/run-command';
import { migrateDatabase } from '@stowhood/backend/database/migrate-database';
import { createBrowserTarget, createPhoneTarget } from './stack/app-targets.js';
import { OffsetClock } from './stack/clocks.js';
import { getDatabaseName, getDevDatabaseUrl, listDatabaseNames } from './stack/databases.js';
import { startStack } from './stack/start-stack.js';
import { createToolboxRouter } from './toolbox/toolbox-router.js';

const { PORT = 4000, DEV_APP_PORT = '8081', DEV_TOOLBOX_PORT = 4100 } = process.env;
const { APP_LINK_PREFIX, DEV_HOST } = process.env;
const isForPhone = process.argv.includes('--phone');

await runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  const stateDirectory = path.join(import.meta.dirname, '.state', databaseName);

  const databaseNames = await listDatabaseNames().catch((error) => {
    throw new UsageError(
      `PostgreSQL did not answer at ${new URL(databaseUrl).host} (${error.message || error.code}): start it, or set DATABASE_URL in .env.`,
    );
  });
  if (!databaseNames.includes(databaseName)) {
    await rm(stateDirectory, { recursive: true, force: true });
  }
  console.log('Migrating the database…');
  await migrateDatabase(databaseUrl);

  const target = isForPhone
    ? createPhoneTarget(DEV_APP_PORT, { host: DEV_HOST, appLinkPrefix: APP_LINK_PREFIX })
    : createBrowserTarget(DEV_APP_PORT);
  const stack = await startStack({
    databaseUrl,
    stateDirectory,
    clock: new OffsetClock(path.join(stateDirectory, 'clock.json')),
    apiPort: Number(PORT),
    toolboxPort: Number(DEV_TOOLBOX_PORT),
    host: target.host,
    environment: target.environment,
  });
  stack.toolboxApp.use(createToolboxRouter(stack));
  await stack.startWorker();

  const bundler = target.startBundler(stack);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      bundler.kill();
      await stack.stop();
      process.exit();
    });
  }
  console.log(
    `App      ${target.appUrl}\nToolbox  ${stack.toolboxUrl}\nAPI      ${stack.apiUrl}/docs`,
  );
  if (isForPhone) {
    console.log('Open the app’s address in Expo Go. Anyone on this network can reach the toolbox.');
  }
});
