import { Dependencies, Injectable } from '@nestjs/common';
import { computeApprovalLimits, computeCoverage } from '@stowhood/domain/claim-rules';
import { toPayout } from '../payouts/payout.mapper.js';
import { PhotoMapper } from '../photos/photo.mapper.js';
import { UserMapper } from '../users/user.mapper.js';

export const CLAIM_SUMMARY_INCLUDE = { booking: { select: { listingTitle: true } }, payout: true };

export const CLAIM_DETAIL_INCLUDE = {
  booking: { include: { claims: true } },
  filer: { include: { payoutAccount: true } },
  messages: { orderBy: { id: 'asc' } },
  photos: { include: { photo: true }, orderBy: { id: 'asc' } },
  payout: true,
};

@Injectable()
@Dependencies(PhotoMapper, UserMapper)
export class ClaimMapper {
  constructor(photoMapper, userMapper) {
    this.photoMapper = photoMapper;
    this.userMapper = userMapper;
  }

  toSummary(claim) {
    return {
      id: claim.id,
      bookingId: claim.bookingId,
      filerId: claim.filerId,
      listingTitle: claim.booking.listingTitle,
      kind: claim.kind,
      description: claim.description,
      amountCents: claim.amountCents,
      status: claim.status,
      isAwaitingAnswer: claim.isAwaitingAnswer,
      approvedCents: claim.approvedCents,
      decisionReason: claim.decisionReason,
      decidedAt: claim.decidedAt,
      payout: claim.payout && toPayout(claim.payout, claim.booking),
      createdAt: claim.createdAt,
    };
  }

  toDetail(claim) {
    return {
      ...this.toSummary(claim),
      hasPayoutAccount: claim.filer.payoutAccount?.status === 'ready',
      photos: this.#toPhotos(claim, null),
      messages: claim.messages.map(({ id, kind, text, createdAt }) => ({
        id,
        kind,
        text,
        photos: this.#toPhotos(claim, id),
        createdAt,
      })),
    };
  }

  toStaffSummary(claim) {
    return { ...this.toSummary(claim), filer: this.userMapper.toStaffSummary(claim.filer) };
  }

  toStaffDetail(claim) {
    return {
      ...this.toDetail(claim),
      ...computeCoverage(claim.booking, claim.kind),
      filer: this.userMapper.toStaffSummary(claim.filer),
      approvalLimits: computeApprovalLimits(claim.booking, claim),
    };
  }

  #toPhotos(claim, messageId) {
    return claim.photos
      .filter((attachment) => attachment.messageId === messageId)
      .map(({ photo }) => this.photoMapper.toPhoto(photo));
  }
}
