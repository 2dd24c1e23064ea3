import { Logger } from '@nestjs/common';
import { run } from 'graphile-worker';
import { isDatabaseUnavailable } from '../database/is-database-unavailable.js';

const RESTART_DELAY_MS = 1000;
// If a job's result cannot be stored, a runner that batches results stops; any other one crashes.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** A graphile-worker runner that starts again whenever a database outage has stopped it. */
export class RestartingRunner {
  #logger = new Logger(RestartingRunner.name);
  #runner;
  #pendingStart;
  #restartTimer;
  #isStopped = false;

  constructor(runnerOptions) {
    this.runnerOptions = runnerOptions;
  }

  start() {
    this.#pendingStart = this.#startRunner();
    return this.#pendingStart;
  }

  /** Resolves once the running jobs have finished. */
  async stop() {
    this.#isStopped = true;
    clearTimeout(this.#restartTimer);
    await this.#pendingStart;
    await this.#runner?.stop();
  }

  async #startRunner() {
    try {
      this.#runner = await run({ ...this.runnerOptions, preset: BATCHING_PRESET });
      this.#runner.events.once('stop', () => this.#scheduleRestart());
    } catch (error) {
      if (!isDatabaseUnavailable(error)) throw error;
      this.#scheduleRestart();
    }
  }

  #scheduleRestart() {
    this.#runner = undefined;
    if (this.#isStopped) return;
    this.#logger.warn(`Job runner lost the database; restarting in ${RESTART_DELAY_MS} ms`);
    this.#restartTimer = setTimeout(() => this.start(), RESTART_DELAY_MS);
  }
}
