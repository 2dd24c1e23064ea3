import { LOOPBACK_HOST } from '../stack/servers.js';

/** Two origins of the web app on `port`. Storage is per origin, so each keeps its own session. */
export function buildFrameUrls(port) {
  return ['localhost', LOOPBACK_HOST].map((host) => `http://${host}:${port}`);
}
