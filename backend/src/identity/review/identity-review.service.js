import { Dependencies, Injectable } from '@nestjs/common';
import { REJECTION_REASONS } from '@stowhood/domain/identity';
import { PrismaService } from '../../database/prisma.service.js';
import { ConflictError } from '../../http/api-errors.js';
import { AuditLogService } from '../../staff/audit-log.service.js';
import { DocumentFieldsService } from '../document-fields.service.js';
import { IdentityDecisionsService } from '../identity-decisions.service.js';
import { lockCheck } from '../lock-check.js';
import { IdentityCasesService } from './identity-cases.service.js';

@Injectable()
@Dependencies(
  PrismaService,
  AuditLogService,
  IdentityCasesService,
  DocumentFieldsService,
  IdentityDecisionsService,
)
export class IdentityReviewService {
  constructor(prisma, auditLog, cases, documentFields, decisions) {
    this.prisma = prisma;
    this.auditLog = auditLog;
    this.cases = cases;
    this.documentFields = documentFields;
    this.decisions = decisions;
  }

  approveCheck(staff, checkId, { acceptDuplicate }) {
    const entry = { action: 'approve_identity_check', details: { acceptDuplicate } };
    return this.#changeWaitingCheck(staff, checkId, entry, async (transaction, check) => {
      await this.#assertDocumentEligible(transaction, check);
      if (!acceptDuplicate) await assertDocumentUnused(transaction, check);
      await this.decisions.verifyCheck(transaction, check);
    });
  }

  rejectCheck(staff, checkId, { reason, note }) {
    const entry = { action: 'reject_identity_check', reason: REJECTION_REASONS[reason].label };
    const rejection = { rejectionReason: reason, rejectionNote: note };
    return this.#changeWaitingCheck(staff, checkId, entry, (transaction, check) =>
      this.decisions.rejectCheck(transaction, check, rejection),
    );
  }

  /** Without this, an unreadable photo would bypass the checks on age, expiry, bans and reuse. */
  transcribeDocument(staff, checkId, fields) {
    const entry = { action: 'transcribe_identity_check' };
    return this.#changeWaitingCheck(staff, checkId, entry, async (transaction, check) => {
      if (check.readingStatus === 'read') {
        throw new ConflictError('already_read', 'These details were read from the ID itself.');
      }
      const columns = this.documentFields.encodeFields(check.documentType, fields);
      await transaction.identityCheck.update({
        where: { id: checkId },
        data: { ...columns, readingStatus: 'transcribed' },
      });
    });
  }

  async #changeWaitingCheck(staff, checkId, auditEntry, applyChange) {
    const { id, userId } = await this.cases.findCheck(checkId);
    await this.prisma.$transaction(async (transaction) => {
      const check = await lockCheck(transaction, { id, userId });
      if (check.status !== 'in_review') {
        throw new ConflictError('already_decided', 'This ID check has already been decided.');
      }
      await applyChange(transaction, check);
      await this.auditLog.recordEntry(transaction, {
        ...auditEntry,
        staffId: staff.id,
        targetId: id,
        userId,
      });
    });
  }

  async #assertDocumentEligible(transaction, check) {
    if (!check.documentHash) {
      throw new ConflictError('details_required', 'Type the details from the ID first.');
    }
    const reason = await this.documentFields.findRejectionReason(transaction, check);
    if (reason) {
      throw new ConflictError(
        reason,
        `${REJECTION_REASONS[reason].label}, so this check can only be rejected.`,
      );
    }
  }
}

// The other account's check may have arrived after the staff member opened this one.
async function assertDocumentUnused(transaction, { documentHash, userId }) {
  const where = { documentHash, userId: { not: userId } };
  if ((await transaction.identityCheck.count({ where })) > 0) {
    throw new ConflictError(
      'duplicate_document',
      'Another account uses this ID. Reload the case and check that account first.',
    );
  }
}
