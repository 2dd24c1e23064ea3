import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger } from '@nestjs/common';
import { run } from 'graphile-worker';
import { isDatabaseUnavailable } from '../database/is-database-unavailable.js';
import { SHUTDOWN_GRACE_PERIOD_MS } from '../health/http-shutdown.service.js';

const RESTART_DELAY_MS = 1000;
// If a job's result cannot be stored, a runner that batches results reports it; any other crashes.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
const FETCH_RESULT_EVENTS = ['job:start', 'worker:getJob:empty', 'worker:getJob:error'];

/** Replaces its graphile-worker runner whenever a lost connection has left that one unusable. */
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

  /** Resolves once the running jobs have finished or the grace period is over. */
  async stop() {
    this.#isStopped = true;
    clearTimeout(this.#restartTimer);
    await this.#pendingStart;
    const gracePeriod = sleep(SHUTDOWN_GRACE_PERIOD_MS, undefined, { ref: false });
    await Promise.race([this.#runner?.stop(), gracePeriod]);
  }

  async #startRunner() {
    try {
      this.#runner = await run({ ...this.runnerOptions, preset: BATCHING_PRESET });
      this.#superviseRunner(this.#runner);
    } catch (error) {
      if (!isDatabaseUnavailable(error)) throw error;
      this.#scheduleRestart();
    }
  }

  #superviseRunner(runner) {
    const { events } = runner;
    events.once('stop', () => this.#scheduleRestart());
    // After this event the runner takes no more jobs, and its own shutdown may never finish.
    events.once('pool:fatalError', () => this.#stopUnusableRunner(runner));
    // The first fetch looks up the task ids. A runner caches that lookup even if it failed.
    const firstFetch = Promise.race(FETCH_RESULT_EVENTS.map((name) => once(events, name)));
    firstFetch.then(([{ error }]) => error && this.#stopUnusableRunner(runner));
  }

  async #stopUnusableRunner(runner) {
    if (runner === this.#runner) await runner.stop();
  }

  #scheduleRestart() {
    this.#runner = undefined;
    if (this.#isStopped) return;
    this.#logger.warn(`Job runner lost the database; restarting in ${RESTART_DELAY_MS} ms`);
    this.#restartTimer = setTimeout(() => this.start(), RESTART_DELAY_MS);
  }
}
