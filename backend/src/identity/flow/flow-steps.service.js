import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { DOCUMENT_TYPES } from '@stowhood/domain/identity';
import { secondsInHour } from 'date-fns/constants';
import { PrismaService } from '../../database/prisma.service.js';
import { ConflictError } from '../../http/api-errors.js';
import { Clock } from '../../integrations/clock.js';
import { LiveEventsService } from '../../live/live-events.service.js';
import { RateLimitsService } from '../../rate-limits/rate-limits.service.js';
import { encodeIdentityImage } from '../images/encode-identity-image.js';
import { IdentityFilesService } from '../images/identity-files.service.js';
import { lockCheck } from '../lock-check.js';
import { ReadingQueueService } from '../reading/reading-queue.service.js';
import { getFlowState } from './flow-state.js';

const UPLOAD_LIMIT = {
  name: 'identity-uploads-per-user',
  maxHits: 30,
  windowSeconds: secondsInHour,
  message: 'That’s too many photos for now.',
};

/** The actions of the hosted page. Each returns the flow state that follows it. */
@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  RateLimitsService,
  IdentityFilesService,
  ReadingQueueService,
  LiveEventsService,
)
export class FlowStepsService {
  constructor(prisma, clock, rateLimits, files, readingQueue, liveEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.rateLimits = rateLimits;
    this.files = files;
    this.readingQueue = readingQueue;
    this.liveEvents = liveEvents;
  }

  recordConsent(check) {
    return this.#applyStep(check, async (transaction, { step }) => {
      assertStepAllowed(step === 'consent');
      await updateCheck(transaction, check, { consentedAt: this.clock.now() });
    });
  }

  /** Choosing again starts the photos over. */
  chooseDocumentType(check, documentType) {
    return this.#applyStep(check, async (transaction, { step }) => {
      assertStepAllowed(step !== 'consent' && step !== 'finished');
      await transaction.identityImage.deleteMany({ where: { checkId: check.id } });
      await updateCheck(transaction, check, {
        documentType,
        readingStatus: null,
        documentHash: null,
        encryptedFields: null,
      });
    });
  }

  skipReading(check) {
    return this.#applyStep(check, async (transaction, { step }) => {
      assertStepAllowed(step === 'unreadable');
      await updateCheck(transaction, check, { readingStatus: 'skipped' });
    });
  }

  /** The document's readable side starts its reading, and the selfie submits the check. */
  async addImage(check, kind, uploadedBytes) {
    await this.rateLimits.consumeHit(UPLOAD_LIMIT, check.userId);
    const bytes = await encodeIdentityImage(uploadedBytes);

    return this.#applyStep(check, async (transaction, { imageKind }, { documentType }) => {
      assertStepAllowed(kind === imageKind);
      const image = { id: randomUUID(), checkId: check.id, kind };
      await this.files.writeImage(image, bytes);
      await transaction.identityImage.deleteMany({ where: { checkId: check.id, kind } });
      await transaction.identityImage.create({ data: image });

      if (kind === 'selfie') await this.#submitCheck(transaction, check);
      if (kind === DOCUMENT_TYPES[documentType].readableKind) {
        await this.readingQueue.enqueueReading(transaction, image);
      }
    });
  }

  async #submitCheck(transaction, check) {
    await updateCheck(transaction, check, { status: 'in_review', submittedAt: this.clock.now() });
    await this.liveEvents.publishChange(transaction, [check.userId], ['verification']);
  }

  /** Runs `applyChange` on the locked check, then deletes the files of the images it removed. */
  async #applyStep(check, applyChange) {
    const [previousCheck, updatedCheck] = await this.prisma.$transaction(async (transaction) => {
      const lockedCheck = await lockCheck(transaction, check);
      await applyChange(transaction, getFlowState(lockedCheck), lockedCheck);
      return [lockedCheck, await lockCheck(transaction, check)];
    });

    for (const image of previousCheck.images) {
      if (!updatedCheck.images.some(({ id }) => id === image.id))
        await this.files.deleteImage(image);
    }
    return getFlowState(updatedCheck);
  }
}

function updateCheck(transaction, { id }, data) {
  return transaction.identityCheck.update({ where: { id }, data });
}

function assertStepAllowed(isAllowed) {
  if (!isAllowed) throw new ConflictError('wrong_step', 'Your ID check is at a different step.');
}
