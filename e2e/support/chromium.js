import which from 'which';
import { WEB_BUILD_URLS } from './web-build.js';

// The headless shell comes first because it opens a page much faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Playwright launch options for the installed Chromium, with the web build routed to `stack`. */
export function buildLaunchOptions(stack, extraFlags = []) {
  const hostRules = Object.entries(WEB_BUILD_URLS).map(
    ([key, url]) => `MAP ${new URL(url).host} ${new URL(stack[key]).host}`,
  );
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      `--host-resolver-rules=${hostRules.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      ...extraFlags,
    ],
  };
}

function findChromium() {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}
