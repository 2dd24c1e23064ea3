import { createApi } from '../create-api.js';
import { createIntegrations } from '../integrations/create-integrations.js';
import { loadSettings } from '../settings/settings.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const settings = loadSettings(process.env);
  const app = await createApi(createIntegrations(settings));
  app.enableShutdownHooks();
  await app.listen(settings.PORT, settings.HOST);
});
