/** The child's side of worker-process.js. An error ends the process, which fails the command. */
import { GCProfiler } from 'node:v8';
import { RenewalsService } from '@stowhood/backend/billing/renewals.service';
import { createWorker } from '@stowhood/backend/create-worker';
import { createIntegrations } from '@stowhood/backend/integrations/create-integrations';
import { loadSettings } from '@stowhood/backend/settings/settings';
import { createSimulationCommands } from '../simulation/simulation-commands.js';
import { ManualClock } from './clocks.js';
import { createJobControls } from './job-controls.js';

const clock = new ManualClock(0);
const app = await createWorker({ ...createIntegrations(loadSettings(process.env)), clock });

const COMMANDS = {
  startWorker: createJobControls(app).startWorker,
  measureRenewals,
  ...createSimulationCommands(app),
};

/** `peakHeapBytes` is the most that survived any full garbage collection during the sweep. */
async function measureRenewals() {
  const profiler = new GCProfiler();
  profiler.start();
  const startTime = performance.now();
  const startCpuUsage = process.cpuUsage();
  await app.get(RenewalsService).renewDueBookings();
  const durationMs = performance.now() - startTime;
  const { user, system } = process.cpuUsage(startCpuUsage);

  globalThis.gc();
  const heapSizes = profiler
    .stop()
    .statistics.filter(({ gcType }) => gcType === 'MarkSweepCompact')
    .map(({ afterGC }) => afterGC.heapStatistics.usedHeapSize);
  return { durationMs, cpuMs: (user + system) / 1000, peakHeapBytes: Math.max(...heapSizes) };
}

process.on('message', async ({ commandId, commandName, parameters, time }) => {
  clock.setTime(time);
  process.send({ commandId, result: await COMMANDS[commandName](...parameters) });
});
process.on('disconnect', () => process.exit());
process.send({ commandId: 'start' });
