import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { UsageError } from '@stowhood/backend/cli/run-command';

const PARENT_POLL_INTERVAL_MS = 500;
const CONSOLE_DIRECTORY = path.join(import.meta.dirname, '../../console/');
const VITE_PACKAGE_PATH = createRequire(CONSOLE_DIRECTORY).resolve('vite/package.json');

/** Ends `child` when this process exits, whether by a signal or by an error. */
export function killOnExit(child) {
  process.once('exit', () => child.kill());
  return child;
}

/** A signal sent to npm alone ends the shell that runs the script, and never reaches this process. */
export function watchParentExit(onExit) {
  const parentId = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid !== parentId) onExit();
  }, PARENT_POLL_INTERVAL_MS);
  timer.unref();
}

// Vite is spawned directly, because a signal sent to `npm run` does not reach its grandchild.
export async function buildConsole() {
  const vitePath = path.join(VITE_PACKAGE_PATH, '../bin/vite.js');
  const vite = spawn(process.execPath, [vitePath, 'build', '--logLevel', 'warn'], {
    cwd: CONSOLE_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [exitCode] = await once(killOnExit(vite), 'exit');
  if (exitCode > 0) throw new UsageError('The staff console did not build. See the error above.');
}
