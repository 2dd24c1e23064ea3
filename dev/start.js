import { existsSync } from 'node:fs';
import { runCommand } from '@stowhood/backend/cli/run-command';
import { createBrowserTarget, createPhoneTarget } from './launcher/app-targets.js';
import { buildConsole, killOnExit, watchParentExit } from './launcher/processes.js';
import { assertDatabaseIsReachable, assertPortsAreFree } from './launcher/preconditions.js';
import { getDevDatabaseUrl } from './stack/databases.js';

// Node's --env-file-if-exists prints a notice when the file is missing, which is the usual case.
if (existsSync('.env')) process.loadEnvFile();

const { APP_LINK_PREFIX, DEV_APP_PORT, DEV_HOST, DEV_TOOLBOX_PORT, PORT } = process.env;
const apiPort = Number(PORT || 4000);
const appPort = Number(DEV_APP_PORT || 8081);
const toolboxPort = Number(DEV_TOOLBOX_PORT || 4100);
const isForPhone = process.argv.includes('--phone');

let stack;
let isStopping = false;

function reportProgress(message) {
  console.log(`${String(Math.round(process.uptime())).padStart(3)} s  ${message}`);
}

// Ctrl-C arrives twice, from the terminal and from npm.
async function stopAndExit(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await stack?.stop();
  process.exit(exitCode);
}

function printAddresses({ appUrl }) {
  const toolboxHint = isForPhone ? 'anyone on this network can reach it' : 'start here';
  console.log(`
  Toolbox   ${stack.toolboxUrl}  (${toolboxHint})
  App       ${appUrl}${isForPhone ? '  (open it in Expo Go)' : ''}
  Console   ${stack.apiUrl}/console/
  API docs  ${stack.apiUrl}/docs

  Ctrl-C stops everything and keeps all data.
`);
}

await runCommand(async () => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(0));
  watchParentExit(() => stopAndExit(0));

  const databaseUrl = getDevDatabaseUrl();
  const target = isForPhone
    ? createPhoneTarget(appPort, { host: DEV_HOST || undefined, appLinkPrefix: APP_LINK_PREFIX })
    : await createBrowserTarget(appPort);
  await assertDatabaseIsReachable(databaseUrl);
  await assertPortsAreFree(target.host, {
    PORT: apiPort,
    DEV_APP_PORT: appPort,
    DEV_TOOLBOX_PORT: toolboxPort,
  });

  reportProgress('Building the app and the staff console…');
  const bundler = killOnExit(
    target.startBundler({
      apiUrl: `http://${target.host}:${apiPort}`,
      toolboxUrl: `http://${target.host}:${toolboxPort}`,
    }),
  );
  bundler.once('exit', (exitCode) => stopAndExit(exitCode ?? 0));
  // Expo prints its address long before the app can load, so its output is dropped until then.
  bundler.stdout.resume();

  async function startBackend() {
    // Imported here, so that the builds and the checks above do not wait for the backend to load.
    const { startDevStack } = await import('./launcher/start-dev-stack.js');
    stack = await startDevStack({ databaseUrl, target, apiPort, toolboxPort, reportProgress });
  }
  await Promise.all([
    startBackend().then(() => reportProgress('The API and the worker are running.')),
    buildConsole().then(() => reportProgress('The staff console is built.')),
    target.warmUp().then(() => reportProgress('The app’s bundler is ready.')),
  ]);

  printAddresses(target);
  bundler.stdout.pipe(process.stdout);
});
