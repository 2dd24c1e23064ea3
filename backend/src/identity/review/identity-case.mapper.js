import { Dependencies, Injectable } from '@nestjs/common';
import { UserMapper } from '../../users/user.mapper.js';
import { DocumentFieldsService } from '../document-fields.service.js';
import { listReviewFlags } from './review-flags.js';

export const CASE_INCLUDE = {
  images: { orderBy: { kind: 'asc' } },
  user: {
    include: { identityChecks: { where: { status: 'rejected' }, orderBy: { createdAt: 'desc' } } },
  },
};

/** `check` is loaded with CASE_INCLUDE. `documentUses` are checks with a `documentHash` and `user`. */
@Injectable()
@Dependencies(UserMapper, DocumentFieldsService)
export class IdentityCaseMapper {
  constructor(userMapper, documentFields) {
    this.userMapper = userMapper;
    this.documentFields = documentFields;
  }

  /** Holds nothing from the document, because listing the queue is not logged. */
  toQueueRow(check, documentUses) {
    const { id, member, documentType, submittedAt, flags } = this.toCase(check, documentUses);
    return { id, member, documentType, submittedAt, flags };
  }

  toCase(check, documentUses) {
    const identityCase = {
      id: check.id,
      status: check.status,
      member: this.#toMember(check.user),
      documentType: check.documentType,
      readingStatus: check.readingStatus,
      fields: this.documentFields.decodeFields(check),
      imageKinds: check.images.map(({ kind }) => kind),
      otherHolders: this.#listOtherHolders(check, documentUses),
      rejections: check.user.identityChecks.filter(({ id }) => id !== check.id).map(toDecision),
      submittedAt: check.submittedAt,
      ...toDecision(check),
    };
    return { ...identityCase, flags: listReviewFlags(identityCase) };
  }

  #listOtherHolders({ documentHash, userId }, documentUses) {
    const entries = documentUses
      .filter((use) => use.documentHash === documentHash && use.user.id !== userId)
      .map(({ user }) => [user.id, this.#toMember(user)]);
    return [...new Map(entries).values()];
  }

  #toMember(user) {
    return { ...this.userMapper.toSummary(user), status: user.status };
  }
}

function toDecision({ id, decidedAt, rejectionReason, rejectionNote }) {
  return { id, decidedAt, rejectionReason, rejectionNote };
}
