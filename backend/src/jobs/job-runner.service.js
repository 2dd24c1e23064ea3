import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Logger as WorkerLogger, parseCronItems, runOnce } from 'graphile-worker';
import { DatabasePool } from '../database/database-pool.js';
import { SETTINGS, SettingsError } from '../settings/settings.js';
import { RestartingRunner } from './restarting-runner.js';
import { isSweep } from './task-registry.service.js';

/** Runs `tasks` from TaskRegistryService on graphile-worker. */
@Injectable()
@Dependencies(SETTINGS, DatabasePool)
export class JobRunnerService {
  #logger = new Logger(JobRunnerService.name);
  #runner;

  constructor(settings, pool) {
    this.settings = settings;
    this.pool = pool;
  }

  /** Runs jobs as they are enqueued, and sweeps on their schedules, until shutdown. */
  async startWorker(tasks) {
    if (this.settings.DATABASE_POOL_SIZE < 2) {
      throw new SettingsError(
        'DATABASE_POOL_SIZE must be at least 2: a worker holds one connection for LISTEN',
      );
    }
    const cronItems = tasks.filter(isSweep).map(({ name, schedule }) => ({
      task: name,
      match: schedule,
      options: { backfillPeriod: 0, jobKey: name },
    }));
    this.#runner = new RestartingRunner({
      ...this.#buildRunnerOptions(tasks),
      parsedCronItems: parseCronItems(cronItems),
    });
    await this.#runner.start();
  }

  /** Runs queued jobs until none is due. */
  runQueuedJobs(tasks) {
    return runOnce(this.#buildRunnerOptions(tasks));
  }

  async beforeApplicationShutdown() {
    await this.#runner?.stop();
  }

  #buildRunnerOptions(tasks) {
    return {
      pgPool: this.pool,
      taskList: Object.fromEntries(tasks.map(({ name, handler }) => [name, handler])),
      concurrency: this.settings.WORKER_CONCURRENCY,
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level, message) => {
        if (level === 'error') this.#logger.error(message);
        else this.#logger.debug(message);
      }),
    };
  }
}
