/** Where the app runs in development. Each target is `{ host, appUrl, environment, startBundler }`. */
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { UsageError } from '@stowhood/backend/cli/run-command';
import { LOOPBACK_HOST } from './servers.js';
import { spawnExpo } from './spawn-expo.js';

const PHONE_PROJECT_DIRECTORY = path.join(import.meta.dirname, '../app/phone');

export function createBrowserTarget(port) {
  const appUrl = `http://localhost:${port}`;
  return {
    host: LOOPBACK_HOST,
    appUrl,
    environment: {
      APP_LINK_PREFIX: `${appUrl}/`,
      CORS_ORIGINS: `${appUrl},http://${LOOPBACK_HOST}:${port}`,
    },
    startBundler: (stack) => spawnExpo(['start', '--web', '--localhost', '--port', port], stack),
  };
}

/** Links open Expo Go, unless `appLinkPrefix` is a development build's "stowhood://". */
export function createPhoneTarget(port, { host = findLanAddress(), appLinkPrefix }) {
  const appUrl = `exp://${host}:${port}`;
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return {
    host,
    appUrl,
    environment: { APP_LINK_PREFIX: appLinkPrefix ?? `${appUrl}/--/` },
    startBundler: (stack) =>
      spawnExpo(['start', hostFlag, '--port', port], stack, {
        projectDirectory: PHONE_PROJECT_DIRECTORY,
        environment: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
      }),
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
