import { Dependencies, Injectable } from '@nestjs/common';
import { REJECTION_REASONS } from '@stowhood/domain/identity';
import { PrismaService } from '../../database/prisma.service.js';
import { ConflictError, ValidationError } from '../../http/api-errors.js';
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

  /**
   * `fields` are what staff see printed on the document, so that neither a misread passport nor a
   * forged barcode escapes the checks on age, expiry, bans and reuse. They are committed first: when
   * the approval is refused, the case shows why.
   */
  async approveCheck(staff, checkId, { acceptMismatch, acceptDuplicate, ...fields }) {
    await this.#changeWaitingCheck(checkId, async (transaction, check) => {
      const hasChanged = await this.#saveFields(transaction, check, fields, acceptMismatch);
      if (hasChanged) await this.#logAction(transaction, staff, check, 'transcribe_identity_check');
    });
    await this.#changeWaitingCheck(checkId, async (transaction, check) => {
      await this.#assertDocumentEligible(transaction, check);
      if (!acceptDuplicate) await assertDocumentUnused(transaction, check);
      await this.decisions.verifyCheck(transaction, check);
      await this.#logAction(transaction, staff, check, 'approve_identity_check', {
        details: { acceptMismatch, acceptDuplicate },
      });
    });
  }

  rejectCheck(staff, checkId, { reason, note }) {
    return this.#changeWaitingCheck(checkId, async (transaction, check) => {
      const rejection = { rejectionReason: reason, rejectionNote: note };
      await this.decisions.rejectCheck(transaction, check, rejection);
      await this.#logAction(transaction, staff, check, 'reject_identity_check', {
        reason: REJECTION_REASONS[reason].label,
      });
    });
  }

  async #changeWaitingCheck(checkId, applyChange) {
    const { id, userId } = await this.cases.findCheck(checkId);
    await this.prisma.$transaction(async (transaction) => {
      const check = await lockCheck(transaction, { id, userId });
      if (check.status !== 'in_review') {
        throw new ConflictError('already_decided', 'This ID check has already been decided.');
      }
      await applyChange(transaction, check);
    });
  }

  /** Returns whether `fields` differ from the stored ones. */
  async #saveFields(transaction, check, fields, acceptMismatch) {
    const storedFields = this.documentFields.decodeFields(check);
    const columns = this.documentFields.encodeFields(check.documentType, {
      ...storedFields,
      ...fields,
    });
    const isSameDocument = columns.documentHash === check.documentHash;
    // Without this, a typo would replace the hash of a correct reading.
    if (storedFields && !isSameDocument && !acceptMismatch) {
      throw new ValidationError(
        { documentNumber: 'The number or birth date differs from what was read. Check both.' },
        'document_mismatch',
      );
    }
    const isUnchanged =
      isSameDocument &&
      fields.fullName === storedFields.fullName &&
      fields.expiryDate === storedFields.expiryDate;
    if (isUnchanged) return false;

    await transaction.identityCheck.update({
      where: { id: check.id },
      data: { ...columns, readingStatus: 'transcribed' },
    });
    return true;
  }

  #logAction(transaction, staff, { id, userId }, action, { reason, details } = {}) {
    const entry = { staffId: staff.id, action, targetId: id, userId, reason, details };
    return this.auditLog.recordEntry(transaction, entry);
  }

  async #assertDocumentEligible(transaction, check) {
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
      'Another account uses this ID. Go back to the case and look at that account first.',
    );
  }
}
