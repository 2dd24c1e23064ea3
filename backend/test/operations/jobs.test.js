import { DeadlinesService } from '../../src/jobs/deadlines.service.js';
import { enqueueJob } from '../../src/jobs/enqueue-job.js';
import { JobRecoveryService } from '../../src/jobs/job-recovery.service.js';
import { JobRunnerService } from '../../src/jobs/job-runner.service.js';
import { MetricsService } from '../../src/metrics/metrics.service.js';
import { setUpTestStack } from '../support/test-stack.js';

const JOB_NAME = 'payment-methods:delete-card';
const SWEEP_NAME = 'photos:delete-expired';

const stack = setUpTestStack({ LOG_LEVEL: 'error' });

// These write graphile-worker's table, because its locks follow real time.
afterEach(() => stack.prisma.$executeRaw`DELETE FROM graphile_worker._private_jobs`);

function lockJobs(lockAge) {
  return stack.prisma.$executeRaw`
    UPDATE graphile_worker._private_jobs
    SET locked_by = 'pool-1', locked_at = now() - ${lockAge}::interval`;
}

function exhaustAttempts() {
  return stack.prisma.$executeRaw`UPDATE graphile_worker._private_jobs SET attempts = max_attempts`;
}

async function listJobsAfterRecovery() {
  await stack.app.get(JobRecoveryService).recoverAbandonedJobs();
  return stack.prisma.$queryRaw`
    SELECT task_identifier AS name, locked_by AS "lockedBy" FROM graphile_worker.jobs`;
}

test('a job whose lock has expired runs again', async () => {
  const card = stack.sandbox.createCard('customer', 'succeeds');
  await enqueueJob(stack.prisma, JOB_NAME, { cardRef: card.id });
  await lockJobs('121 seconds');

  await stack.runDueWork();

  expect(stack.sandbox.listRecords('cards')).toMatchObject([{ isDeleted: true }]);
});

test('a job that has just started keeps its lock', async () => {
  await enqueueJob(stack.prisma, JOB_NAME, {});
  await lockJobs('1 second');

  expect(await listJobsAfterRecovery()).toEqual([{ name: JOB_NAME, lockedBy: 'pool-1' }]);
});

test('an abandoned sweep gives way to its next run', async () => {
  const scheduleSweep = () =>
    stack.prisma
      .$executeRaw`SELECT graphile_worker.add_job(${SWEEP_NAME}, job_key => ${SWEEP_NAME})`;
  await scheduleSweep();
  await lockJobs('121 seconds');
  await scheduleSweep();

  expect(await listJobsAfterRecovery()).toEqual([{ name: SWEEP_NAME, lockedBy: null }]);
});

describe('a job that has used up its attempts', () => {
  beforeEach(async () => {
    await enqueueJob(stack.prisma, JOB_NAME, {});
    await exhaustAttempts();
  });

  test('is kept for the operator', async () => {
    expect(await listJobsAfterRecovery()).toMatchObject([{ name: JOB_NAME }]);
  });

  test('is counted in the metrics', async () => {
    expect(await stack.app.get(MetricsService).renderMetrics()).toMatch(
      /^stowhood_failed_jobs 1$/m,
    );
  });
});

test('a sweep takes no more rows once shutdown has begun', async () => {
  const deadlines = new DeadlinesService({ WORKER_CONCURRENCY: 1 }, stack.clock);

  const rowCount = await deadlines.processRows([1, 2, 3], () => deadlines.onModuleDestroy());

  expect(rowCount).toBe(1);
});

test('a sweep goes on after a failed row, and then reports the cause', async () => {
  const processRow = jest.fn().mockRejectedValueOnce(new Error('Invalid row'));

  await expect(stack.app.get(DeadlinesService).processRows([1, 2, 3], processRow)).rejects.toThrow(
    '1 of 3 rows failed. First error: Error: Invalid row',
  );
});

test('a worker refuses a pool of one connection', async () => {
  const jobRunner = new JobRunnerService({ DATABASE_POOL_SIZE: 1 });

  await expect(jobRunner.startWorker([])).rejects.toThrow('DATABASE_POOL_SIZE must be at least 2');
});
