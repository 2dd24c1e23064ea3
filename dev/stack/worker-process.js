import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once, setMaxListeners } from 'node:events';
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
  setMaxListeners(Infinity, exitController.signal);
  const replies = new EventEmitter().setMaxListeners(Infinity);
  child.on('message', ({ commandId, result }) => replies.emit(commandId, result));

  async function readReply(commandId) {
    const [result] = await once(replies, commandId, { signal: exitController.signal });
    return result;
  }

  await readReply('start');
  return {
    /** Runs a command of worker-process-entry.js and resolves to its result. Calls may overlap. */
    sendCommand(commandName, ...parameters) {
      const commandId = randomUUID();
      child.send({ commandId, commandName, parameters, time: stack.clock.now() });
      return readReply(commandId);
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
