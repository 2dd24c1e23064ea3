import { createApi } from '@stowhood/backend/create-api';
import { PrismaService } from '@stowhood/backend/database/prisma.service';
import { createIntegrations } from '@stowhood/backend/integrations/create-integrations';
import { loadSettings } from '@stowhood/backend/settings/settings';
import { createJobControls } from './job-controls.js';
import { LOOPBACK_HOST, startHttpServer } from './servers.js';
import { startStandIns } from './start-stand-ins.js';

/**
 * Runs the real API in this process against the stand-ins and `clock`, on a migrated database.
 * `environment` overrides settings. Jobs run on `runDueWork()`, or by themselves after
 * `startWorker()`.
 */
export async function startStack(options) {
  const { databaseUrl, stateDirectory, clock, environment } = options;
  const { host = LOOPBACK_HOST, apiPort, toolboxPort } = options;

  // The API's URL is one of its settings, so its port is held until it can listen.
  const portReservation = await startHttpServer(undefined, { host, port: apiPort });
  const apiUrl = portReservation.url;
  const standIns = await startStandIns({ stateDirectory, clock, apiUrl, host, port: toolboxPort });

  const settings = loadSettings({
    ...standIns.environment,
    DATABASE_URL: databaseUrl,
    ...environment,
  });
  const integrations = { ...createIntegrations(settings), clock };
  const app = await createApi(integrations);
  await app.init();
  await portReservation.stop();
  await app.listen(portReservation.port, host);

  return {
    ...standIns,
    ...createJobControls(app),
    app,
    apiUrl,
    clock,
    integrations,
    settings,
    stateDirectory,
    prisma: app.get(PrismaService),
    async stop() {
      await app.close();
      await standIns.stop();
    },
  };
}
