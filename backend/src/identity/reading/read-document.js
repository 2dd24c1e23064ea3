import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const READER_PATH = path.join(import.meta.dirname, 'reader-process.js');

export const READING_TIMEOUT_MS = 30_000;

/**
 * Resolves to `{ documentNumber, fullName, birthDate, expiryDate, issuer }`, or to null when the
 * photo is not read within `timeoutMs`. The decoders run in a child process without the settings,
 * so that they cannot block, crash or bloat the worker.
 */
export async function readDocument(imageBytes, options) {
  const { documentType, today, timeoutMs = READING_TIMEOUT_MS } = options;
  const execution = promisify(execFile)(process.execPath, [READER_PATH, documentType, today], {
    env: {},
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  // A child that exits early breaks the pipe. `execution` reports why it exited.
  execution.child.stdin.on('error', () => {}).end(imageBytes);

  try {
    return JSON.parse((await execution).stdout);
  } catch (error) {
    if (error.killed) return null;
    throw error;
  }
}
