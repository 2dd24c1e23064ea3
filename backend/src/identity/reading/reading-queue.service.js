import { Dependencies, Injectable } from '@nestjs/common';
import { DOCUMENT_TYPES } from '@stowhood/domain/identity';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { PrismaService } from '../../database/prisma.service.js';
import { Clock } from '../../integrations/clock.js';
import { enqueueJob } from '../../jobs/enqueue-job.js';
import { Sweep } from '../../jobs/job.decorators.js';
import { lockCheck } from '../lock-check.js';
import { READING_TIMEOUT_MS } from './read-document.js';

export const READ_DOCUMENT_JOB = 'identity:read-document';
export const PENDING_READING = { status: 'in_progress', readingStatus: 'pending' };

const MAX_READING_ATTEMPTS = 3;
const RETRY_DELAY_MS = 2 * READING_TIMEOUT_MS;

@Injectable()
@Dependencies(PrismaService, Clock)
export class ReadingQueueService {
  constructor(prisma, clock) {
    this.prisma = prisma;
    this.clock = clock;
  }

  async enqueueReading(transaction, image, readingAttemptCount = 1) {
    const readingRetryAt = addMilliseconds(this.clock.now(), RETRY_DELAY_MS);
    await transaction.identityCheck.update({
      where: { id: image.checkId },
      data: { readingStatus: 'pending', readingAttemptCount, readingRetryAt },
    });
    await enqueueJob(transaction, READ_DOCUMENT_JOB, { imageId: image.id });
  }

  /** The member waits on the page, so this retries and gives up sooner than the job queue would. */
  @Sweep('identity:retry-lost-readings')
  async retryLostReadings() {
    const checks = await this.prisma.identityCheck.findMany({
      where: this.#buildOverdueFilter(),
      select: { id: true, userId: true },
    });
    for (const check of checks) {
      await this.prisma.$transaction(async (transaction) =>
        this.#retryReading(transaction, await lockCheck(transaction, check)),
      );
    }
  }

  async #retryReading(transaction, check) {
    // Before the lock, another sweep may have retried the check, or its member may have left.
    const where = { ...this.#buildOverdueFilter(), id: check.id };
    if ((await transaction.identityCheck.count({ where })) === 0) return;

    if (check.readingAttemptCount >= MAX_READING_ATTEMPTS) {
      const data = { readingStatus: 'unreadable' };
      await transaction.identityCheck.update({ where: { id: check.id }, data });
      return;
    }
    const { readableKind } = DOCUMENT_TYPES[check.documentType];
    const image = check.images.find(({ kind }) => kind === readableKind);
    await this.enqueueReading(transaction, image, check.readingAttemptCount + 1);
  }

  #buildOverdueFilter() {
    return { ...PENDING_READING, readingRetryAt: { lte: this.clock.now() } };
  }
}
