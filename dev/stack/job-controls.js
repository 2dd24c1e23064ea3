import { setTimeout as sleep } from 'node:timers/promises';
import { DatabasePool } from '@stowhood/backend/database/database-pool';
import { JOB_LOCK_TIMEOUT } from '@stowhood/backend/jobs/job-recovery.service';
import { JobRunnerService } from '@stowhood/backend/jobs/job-runner.service';
import { isSweep, TaskRegistryService } from '@stowhood/backend/jobs/task-registry.service';

const MAX_PASS_COUNT = 30;
const DRAIN_POLL_MS = 25;

/** Returns `startWorker` and `runDueWork` for the backend `app`. */
export function createJobControls(app) {
  const jobRunner = app.get(JobRunnerService);
  const allTasks = app.get(TaskRegistryService).listTasks();
  let completedJobCount = 0;
  let hasWorker = false;

  function countCompletions(task) {
    const handler = async (payload) => {
      await task.handler(payload);
      completedJobCount += 1;
    };
    return { ...task, handler };
  }

  async function drainQueue(tasks) {
    while (await hasDueJobs(app.get(DatabasePool), tasks)) {
      if (hasWorker) await sleep(DRAIN_POLL_MS);
      else await jobRunner.runQueuedJobs(tasks.map(countCompletions));
    }
  }

  return {
    startWorker() {
      hasWorker = true;
      return jobRunner.startWorker(allTasks.map(countCompletions));
    },

    /**
     * Runs every sweep and the jobs that follow, without waiting for a schedule. It repeats because
     * one job's result can make another sweep's deadline due. `namePattern` limits the tasks.
     */
    async runDueWork(namePattern = /.*/) {
      const tasks = allTasks.filter(({ name }) => namePattern.test(name));
      for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
        const previousJobCount = completedJobCount;
        for (const sweep of tasks.filter(isSweep)) await sweep.handler();
        await drainQueue(tasks);
        if (completedJobCount === previousJobCount) return;
      }
    },
  };
}

async function hasDueJobs(pool, tasks) {
  const { rowCount } = await pool.query(
    `SELECT 1 FROM graphile_worker.jobs
     WHERE run_at <= now() AND attempts < max_attempts AND task_identifier = ANY($1)
       AND (locked_at IS NULL OR locked_at > now() - $2::interval)
     LIMIT 1`,
    [tasks.map(({ name }) => name), JOB_LOCK_TIMEOUT],
  );
  return rowCount > 0;
}
