import { createWorker } from '../create-worker.js';
import { createIntegrations } from '../integrations/create-integrations.js';
import { JobRunnerService } from '../jobs/job-runner.service.js';
import { TaskRegistryService } from '../jobs/task-registry.service.js';
import { MetricsServerService } from '../metrics/metrics-server.service.js';
import { loadSettings } from '../settings/settings.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const settings = loadSettings(process.env);
  const app = await createWorker(createIntegrations(settings));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.get(JobRunnerService).startWorker(app.get(TaskRegistryService).listTasks());
  if (settings.WORKER_METRICS_PORT) {
    await app.get(MetricsServerService).startServer(settings.WORKER_METRICS_PORT);
  }
});
