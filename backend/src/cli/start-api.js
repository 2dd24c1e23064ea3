import { createApi } from '../create-api.js';
import { createIntegrations } from '../integrations/create-integrations.js';
import { MetricsServerService } from '../metrics/metrics-server.service.js';
import { loadSettings } from '../settings/settings.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const settings = loadSettings(process.env);
  const app = await createApi(createIntegrations(settings));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  if (settings.API_METRICS_PORT) {
    await app.get(MetricsServerService).startServer(settings.API_METRICS_PORT);
  }
  await app.listen(settings.PORT, settings.HOST);
});
