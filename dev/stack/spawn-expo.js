import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const DEV_DIRECTORY = path.join(import.meta.dirname, '..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI on the dev app, which calls `apiUrl` and draws map tiles from `toolboxUrl`. */
export function spawnExpo(commandArguments, { apiUrl, toolboxUrl }, options = {}) {
  const { projectDirectory = DEV_DIRECTORY, environment, stdout = 'inherit' } = options;
  return spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', stdout, 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_TOOLBOX_URL: toolboxUrl,
      ...environment,
    },
  });
}
