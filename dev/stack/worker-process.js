import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('worker-process-entry.js', import.meta.url));

/** Starts a real worker in its own process, on the database, stand-ins and clock of `stack`. */
export async function startWorkerProcess(stack, environment = {}) {
  const child = fork(ENTRY_PATH, {
    execArgv: ['--expose-gc'],
    env: {
      ...stack.environment,
      DATABASE_URL: stack.settings.DATABASE_URL,
      LOG_LEVEL: 'error',
      ...environment,
    },
  });
  const exitController = new AbortController();
  const exit = once(child, 'exit').then(() => exitController.abort('Worker process exited'));

  async function readReply() {
    const [reply] = await once(child, 'message', { signal: exitController.signal });
    return reply.result;
  }

  function sendCommand(commandName) {
    child.send({ commandName, time: stack.clock.now() });
    return readReply();
  }

  await readReply();
  return {
    startWorker: () => sendCommand('startWorker'),
    runDueWork: () => sendCommand('runDueWork'),
    measureRenewals: () => sendCommand('measureRenewals'),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
