import { rm } from 'node:fs/promises';
import path from 'node:path';
import { runCommand, UsageError } from '@stowhood/backend/cli/run-command';
import { migrateDatabase } from '@stowhood/backend/database/migrate-database';
import { OffsetClock } from './stack/clocks.js';
import { getDatabaseName, getDevDatabaseUrl, listDatabaseNames } from './stack/databases.js';
import { spawnExpo } from './stack/spawn-expo.js';
import { startStack } from './stack/start-stack.js';
import { createToolboxRouter } from './toolbox/toolbox-router.js';

const { PORT = 4000, DEV_APP_PORT = 8081, DEV_TOOLBOX_PORT = 4100 } = process.env;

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

  const appUrl = `http://localhost:${DEV_APP_PORT}`;
  const stack = await startStack({
    databaseUrl,
    stateDirectory,
    clock: new OffsetClock(path.join(stateDirectory, 'clock.json')),
    apiPort: Number(PORT),
    toolboxPort: Number(DEV_TOOLBOX_PORT),
    environment: {
      APP_LINK_PREFIX: `${appUrl}/`,
      CORS_ORIGINS: `${appUrl},http://127.0.0.1:${DEV_APP_PORT}`,
    },
  });
  stack.toolboxApp.use(createToolboxRouter(stack));
  await stack.startWorker();

  const bundler = spawnExpo(['start', '--web', '--port', String(DEV_APP_PORT)], stack);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      bundler.kill();
      await stack.stop();
      process.exit();
    });
  }
  console.log(`App      ${appUrl}\nToolbox  ${stack.toolboxUrl}\nAPI      ${stack.apiUrl}/docs`);
});
