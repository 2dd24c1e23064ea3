import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { Sweep } from './job.decorators.js';
import { TaskRegistryService } from './task-registry.service.js';

/** Longer than the timeouts of any job's calls add up to. Job locks use the database's clock. */
export const JOB_LOCK_TIMEOUT = '2 minutes';

/**
 * A job stays locked when its worker is killed, and also when a live worker loses the connection
 * while it fetches or completes the job. graphile-worker would leave it locked for 4 hours.
 */
@Injectable()
@Dependencies(PrismaService, TaskRegistryService)
export class JobRecoveryService {
  #logger = new Logger(JobRecoveryService.name);

  constructor(prisma, taskRegistry) {
    this.prisma = prisma;
    this.taskRegistry = taskRegistry;
  }

  @Sweep('jobs:recover-abandoned')
  async recoverAbandonedJobs() {
    await this.#releaseExpiredLocks();
    await this.#deleteSupersededSweeps();
  }

  // Locks can be released only by worker, so a live worker's other jobs may run twice.
  async #releaseExpiredLocks() {
    const rows = await this.prisma.$queryRaw`
      SELECT DISTINCT locked_by AS "workerId" FROM graphile_worker.jobs
      WHERE locked_at < now() - ${JOB_LOCK_TIMEOUT}::interval`;
    if (rows.length === 0) return;

    const workerIds = rows.map(({ workerId }) => workerId);
    await this.prisma.$executeRaw`SELECT graphile_worker.force_unlock_workers(${workerIds})`;
    this.#logger.warn(`Released the expired job locks of ${workerIds.join(', ')}`);
  }

  // Scheduling a sweep uses up the attempts of its unfinished predecessor, which would stay forever.
  async #deleteSupersededSweeps() {
    await this.prisma.$executeRaw`
      SELECT graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND task_identifier = ANY(${this.taskRegistry.listSweepNames()})
      ))`;
  }
}
