import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { Logger as WorkerLogger, parseCronItems, runOnce } from 'graphile-worker';
import { DatabasePool } from '../database/database-pool.js';
import { SETTINGS } from '../settings/settings.js';
import { TASK_METADATA } from './job.decorators.js';
import { RestartingRunner } from './restarting-runner.js';

const MAX_DRAIN_PASSES = 30;
const DRAIN_POLL_MS = 25;

@Injectable()
@Dependencies(SETTINGS, DatabasePool, DiscoveryService, MetadataScanner)
export class JobRunnerService {
  #logger = new Logger(JobRunnerService.name);
  #runner;
  #completedJobCount = 0;

  constructor(settings, pool, discovery, metadataScanner) {
    this.settings = settings;
    this.pool = pool;
    this.discovery = discovery;
    this.metadataScanner = metadataScanner;
  }

  /** Runs jobs as they are enqueued, and sweeps on their schedules, until shutdown. */
  async startWorker() {
    const tasks = this.#findTasks();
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

  /**
   * Runs every sweep and the jobs that follow, without waiting for a schedule. It repeats because
   * one job's result can make another sweep's deadline due. `namePattern` limits it to some tasks.
   */
  async runDueWork(namePattern = /.*/) {
    const tasks = this.#findTasks().filter(({ name }) => namePattern.test(name));
    for (let passIndex = 0; passIndex < MAX_DRAIN_PASSES; passIndex += 1) {
      const previousJobCount = this.#completedJobCount;
      for (const sweep of tasks.filter(isSweep)) await sweep.handler();
      await this.#drainQueue(tasks);
      if (this.#completedJobCount === previousJobCount) return;
    }
  }

  async beforeApplicationShutdown() {
    await this.#runner?.stop();
  }

  async #drainQueue(tasks) {
    while (await this.#hasDueJobs(tasks)) {
      if (this.#runner) await sleep(DRAIN_POLL_MS);
      else await runOnce(this.#buildRunnerOptions(tasks));
    }
  }

  // A job that has been locked for a minute belongs to a killed worker, so it is not waited for.
  async #hasDueJobs(tasks) {
    const { rowCount } = await this.pool.query(
      `SELECT 1 FROM graphile_worker.jobs
       WHERE run_at <= now() AND attempts < max_attempts AND task_identifier = ANY($1)
         AND (locked_at IS NULL OR locked_at > now() - interval '1 minute')
       LIMIT 1`,
      [tasks.map(({ name }) => name)],
    );
    return rowCount > 0;
  }

  #buildRunnerOptions(tasks) {
    const taskEntries = tasks.map(({ name, handler }) => [
      name,
      async (payload) => {
        await handler(payload);
        this.#completedJobCount += 1;
      },
    ]);
    return {
      pgPool: this.pool,
      taskList: Object.fromEntries(taskEntries),
      concurrency: this.settings.WORKER_CONCURRENCY,
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level, message) => {
        if (level === 'error') this.#logger.error(message);
        else this.#logger.debug(message);
      }),
    };
  }

  #findTasks() {
    const providers = this.discovery
      .getProviders()
      .filter(({ metatype, instance }) => metatype && instance);
    return providers.flatMap(({ instance }) =>
      this.metadataScanner.getAllMethodNames(Object.getPrototypeOf(instance)).flatMap((key) => {
        const task = Reflect.getMetadata(TASK_METADATA, instance[key]);
        return task ? [{ ...task, handler: instance[key].bind(instance) }] : [];
      }),
    );
  }
}

function isSweep(task) {
  return Boolean(task.schedule);
}
