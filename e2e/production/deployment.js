import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Clock } from '@stowhood/backend/integrations/clock';
import { buildDatabaseUrl, cloneDatabase, dropDatabase } from '@stowhood/dev/stack/databases.js';
import { findFreeAddress } from '@stowhood/dev/stack/servers.js';
import { startStandIns } from '@stowhood/dev/stack/start-stand-ins.js';
import pWaitFor from 'p-wait-for';
import { createReleaseCopy, RELEASE_NODE_OPTIONS } from './release-copy.js';

const STARTUP_POLL_MS = 100;

/** A release copy with an empty database, run only through its npm scripts and settings. */
export async function createDeployment() {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'stowhood-production-'));
  const releaseDirectory = path.join(rootDirectory, 'release');
  await createReleaseCopy(releaseDirectory);

  const [api, apiMetrics, workerMetrics] = await Promise.all([
    findFreeAddress(),
    findFreeAddress(),
    findFreeAddress(),
  ]);
  const clock = new Clock();
  const standIns = await startStandIns({ stateDirectory: rootDirectory, clock, apiUrl: api.url });
  const databaseNames = [];
  let services = [];

  async function createEmptyStorage() {
    const name = `stowhood_test_${randomBytes(4).toString('hex')}`;
    await cloneDatabase('template0', name);
    databaseNames.push(name);
    return {
      DATABASE_URL: buildDatabaseUrl(name),
      PHOTO_DIRECTORY: path.join(rootDirectory, name),
    };
  }

  const environment = {
    ...standIns.environment,
    ...(await createEmptyStorage()),
    PATH: process.env.PATH,
    NODE_ENV: 'production',
    NODE_OPTIONS: RELEASE_NODE_OPTIONS,
    PORT: api.port,
    API_METRICS_PORT: apiMetrics.port,
    WORKER_METRICS_PORT: workerMetrics.port,
    LOG_LEVEL: 'debug',
  };

  function runNode(nodeArguments, settings) {
    const options = { cwd: releaseDirectory, env: { ...environment, ...settings } };
    return promisify(execFile)(process.execPath, nodeArguments, options);
  }

  function runScript(name, scriptArguments = [], settings = {}) {
    const npmArguments = ['run', '--no-update-notifier', name, '--', ...scriptArguments];
    return runNode([process.env.npm_execpath, ...npmArguments], settings);
  }

  async function startService(scriptName, probeUrl, settings) {
    const service = runScript(scriptName, [], settings);
    services.push(service);
    const hasStartedOrExited = async () =>
      service.child.exitCode !== null || (await fetch(probeUrl).catch(() => Response.error())).ok;
    await Promise.race([service, pWaitFor(hasStartedOrExited, { interval: STARTUP_POLL_MS })]);
  }

  /** Resolves to all that the services logged, and rejects unless each exits with status 0. */
  async function stopServices() {
    const stoppingServices = services;
    services = [];
    for (const { child } of stoppingServices) child.kill('SIGTERM');
    const results = await Promise.all(stoppingServices);
    return results.map(({ stdout, stderr }) => stdout + stderr).join('');
  }

  return {
    ...standIns,
    apiUrl: api.url,
    metricsUrls: { api: `${apiMetrics.url}/metrics`, worker: `${workerMetrics.url}/metrics` },
    backupDirectory: path.join(rootDirectory, 'backup'),
    clock,
    environment,
    createEmptyStorage,
    runNode,
    runScript,
    stopServices,
    startServices: (settings) =>
      Promise.all([
        startService('start', `${api.url}/health/ready`, settings),
        startService('worker', `${workerMetrics.url}/metrics`, settings),
      ]),
    async remove() {
      await Promise.allSettled([stopServices()]);
      await standIns.stop();
      await Promise.all(databaseNames.map(dropDatabase));
      await rm(rootDirectory, { recursive: true });
    },
  };
}
