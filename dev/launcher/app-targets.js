/**
 * Where the app runs in development. Each target is
 * `{ host, appUrl, framePorts, environment, startBundler, warmUp }`.
 */
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { UsageError } from '@stowhood/backend/cli/run-command';
import { LOOPBACK_HOST } from '../stack/servers.js';
import { spawnExpo } from '../stack/spawn-expo.js';
import { startPortForwarder } from './port-forwarder.js';
import { waitForBundler, warmWebBundle } from './warm-bundler.js';

const PHONE_PROJECT_DIRECTORY = path.join(import.meta.dirname, '../app/phone');

export async function createBrowserTarget(port) {
  const appUrl = `http://${LOOPBACK_HOST}:${port}`;
  // Each of the toolbox's frames needs an origin of its own, for its own storage. A second host name
  // would not do: a browser that blocks third-party cookies denies storage to such a frame.
  const framePorts = [port, await startPortForwarder(port)];
  const origins = framePorts.flatMap((framePort) =>
    [LOOPBACK_HOST, 'localhost'].map((host) => `http://${host}:${framePort}`),
  );
  return {
    host: LOOPBACK_HOST,
    appUrl,
    framePorts,
    environment: { APP_LINK_PREFIX: `${appUrl}/`, CORS_ORIGINS: origins.join() },
    startBundler: (urls) =>
      spawnExpo(['start', '--web', '--localhost', '--port', port], urls, { stdout: 'pipe' }),
    warmUp: () => warmWebBundle(`http://${LOOPBACK_HOST}:${port}`),
  };
}

/** Links open Expo Go, unless `appLinkPrefix` is a development build's "stowhood://". */
export function createPhoneTarget(port, { host = findLanAddress(), appLinkPrefix }) {
  const appUrl = `exp://${host}:${port}`;
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return {
    host,
    appUrl,
    framePorts: [],
    environment: { APP_LINK_PREFIX: appLinkPrefix ?? `${appUrl}/--/` },
    startBundler: (urls) =>
      spawnExpo(['start', hostFlag, '--port', port], urls, {
        projectDirectory: PHONE_PROJECT_DIRECTORY,
        environment: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
        stdout: 'pipe',
      }),
    warmUp: () => waitForBundler(`http://${LOOPBACK_HOST}:${port}`),
  };
}

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new UsageError(
      'No local network address was found: join the phone’s network, or set DEV_HOST.',
    );
  }
  return lanInterface.address;
}
