import { Dependencies, Injectable } from '@nestjs/common';
import { getEligibilityDate } from '@stowhood/domain/identity';
import pLimit from 'p-limit';
import { PrismaService } from '../../database/prisma.service.js';
import { JobHandler } from '../../jobs/job.decorators.js';
import { DocumentFieldsService } from '../document-fields.service.js';
import { IdentityDecisionsService } from '../identity-decisions.service.js';
import { IdentityFilesService } from '../images/identity-files.service.js';
import { lockCheck } from '../lock-check.js';
import { readDocument } from './read-document.js';
import { PENDING_READING, READ_DOCUMENT_JOB } from './reading-queue.service.js';

// Each reading takes a core and a few hundred megabytes.
const MAX_PARALLEL_READINGS = 2;

@Injectable()
@Dependencies(PrismaService, IdentityFilesService, DocumentFieldsService, IdentityDecisionsService)
export class DocumentReadingService {
  #limitConcurrency = pLimit(MAX_PARALLEL_READINGS);

  constructor(prisma, files, documentFields, decisions) {
    this.prisma = prisma;
    this.files = files;
    this.documentFields = documentFields;
    this.decisions = decisions;
  }

  @JobHandler(READ_DOCUMENT_JOB)
  handleReadingJob({ imageId }) {
    return this.#limitConcurrency(() => this.#readImage(imageId));
  }

  async #readImage(imageId) {
    const image = await findPendingImage(this.prisma, imageId);
    if (!image) return;

    const { check } = image;
    const fields = await readDocument(await this.files.readImage(image), {
      documentType: check.documentType,
      today: getEligibilityDate(check.createdAt),
    });

    await this.prisma.$transaction(async (transaction) => {
      await lockCheck(transaction, check);
      // The member may have replaced the photo or left during the reading.
      if (await findPendingImage(transaction, imageId)) {
        await this.#saveReading(transaction, check, fields);
      }
    });
  }

  async #saveReading(transaction, { id, documentType }, fields) {
    const data = fields
      ? { readingStatus: 'read', ...this.documentFields.encodeFields(documentType, fields) }
      : { readingStatus: 'unreadable' };
    const check = await transaction.identityCheck.update({ where: { id }, data });
    if (!fields) return;

    const rejectionReason = await this.documentFields.findRejectionReason(transaction, check);
    if (rejectionReason) await this.decisions.rejectCheck(transaction, check, { rejectionReason });
  }
}

function findPendingImage(transaction, id) {
  return transaction.identityImage.findFirst({
    where: { id, check: PENDING_READING },
    include: { check: true },
  });
}
