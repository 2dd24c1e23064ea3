import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import {
  AGENT_APPROVAL_LIMIT_CENTS,
  buildClaimAmountRule,
  computeApprovalLimits,
} from '@stowhood/domain/claim-rules';
import { validateNumber } from '@stowhood/domain/field-rules';
import { formatPrice } from '@stowhood/domain/money';
import { PrismaService } from '../database/prisma.service.js';
import { ForbiddenError, ValidationError } from '../http/api-errors.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PayoutsService } from '../payouts/payouts.service.js';
import { AuditLogService } from '../staff/audit-log.service.js';
import { lockUndecidedClaim } from './lock-undecided-claim.js';

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  IdempotencyService,
  PayoutsService,
  AuditLogService,
  NotificationsService,
  LiveEventsService,
)
export class ClaimDecisionsService {
  constructor(prisma, clock, idempotency, payouts, auditLog, notifications, liveEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.idempotency = idempotency;
    this.payouts = payouts;
    this.auditLog = auditLog;
    this.notifications = notifications;
    this.liveEvents = liveEvents;
  }

  askQuestion(staff, claimId, question, idempotencyScope) {
    return this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
      const claim = await lockUndecidedClaim(transaction, { id: claimId });
      const message = { kind: 'question', text: question, createdAt: this.clock.now() };
      await this.#applyReview(transaction, claim, {
        changes: { status: 'reviewing', isAwaitingAnswer: true, messages: { create: message } },
        auditEntry: { staffId: staff.id, action: 'ask_claim_question', reason: question },
        notice: { title: 'A question about your claim', body: question },
      });
    });
  }

  approveClaim(staff, claimId, { amountCents, reason }) {
    return this.prisma.$transaction(async (transaction) => {
      const claim = await lockUndecidedClaim(transaction, { id: claimId });
      assertApprovable(claim, amountCents, staff.role);
      await this.#applyReview(transaction, claim, {
        changes: { ...this.#buildDecision('approved', reason), approvedCents: amountCents },
        auditEntry: {
          staffId: staff.id,
          action: 'approve_claim',
          reason,
          details: { amountCents },
        },
        notice: { title: `Your claim was approved for ${formatPrice(amountCents)}`, body: reason },
      });
      await this.payouts.scheduleClaimPayout(transaction, {
        claimId,
        bookingId: claim.bookingId,
        userId: claim.filerId,
        amountCents,
      });
    });
  }

  denyClaim(staff, claimId, reason) {
    return this.prisma.$transaction(async (transaction) => {
      const claim = await lockUndecidedClaim(transaction, { id: claimId });
      await this.#applyReview(transaction, claim, {
        changes: this.#buildDecision('denied', reason),
        auditEntry: { staffId: staff.id, action: 'deny_claim', reason },
        notice: { title: 'Your claim was denied', body: reason },
      });
    });
  }

  #buildDecision(status, decisionReason) {
    return { status, decisionReason, decidedAt: this.clock.now(), isAwaitingAnswer: false };
  }

  async #applyReview(transaction, { id, filerId }, { changes, auditEntry, notice }) {
    await transaction.claim.update({ where: { id }, data: changes });
    await this.auditLog.recordEntry(transaction, { ...auditEntry, targetId: id, userId: filerId });
    await this.notifications.notifyUser(transaction, {
      ...notice,
      userId: filerId,
      topic: 'claims',
      path: buildAppPath('claim', id),
    });
    await this.liveEvents.publishChange(transaction, [filerId], ['claims']);
  }
}

function assertApprovable(claim, amountCents, role) {
  const limits = computeApprovalLimits(claim.booking, claim);
  const message = validateNumber(amountCents, buildClaimAmountRule(limits.admin));
  if (message) throw new ValidationError({ amountCents: message }, 'over_coverage');
  if (amountCents > limits[role]) {
    throw new ForbiddenError(
      'admin_required',
      `Only an admin can take a booking’s approved claims past ${formatPrice(AGENT_APPROVAL_LIMIT_CENTS)}.`,
    );
  }
}
