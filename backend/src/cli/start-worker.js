import { createWorker } from '../create-worker.js';
import { createIntegrations } from '../integrations/create-integrations.js';
import { JobRunnerService } from '../jobs/job-runner.service.js';
import { loadSettings } from '../settings/settings.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const app = await createWorker(createIntegrations(loadSettings(process.env)));
  app.enableShutdownHooks();
  await app.get(JobRunnerService).startWorker();
});
