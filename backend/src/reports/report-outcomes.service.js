import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, NotFoundError, ValidationError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { ListingModerationService } from '../moderation/listing-moderation.service.js';
import { MemberModerationService } from '../moderation/member-moderation.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { AuditLogService } from '../staff/audit-log.service.js';

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  MemberModerationService,
  ListingModerationService,
  AuditLogService,
  NotificationsService,
)
export class ReportOutcomesService {
  constructor(prisma, clock, members, listings, auditLog, notifications) {
    this.prisma = prisma;
    this.clock = clock;
    this.members = members;
    this.listings = listings;
    this.auditLog = auditLog;
    this.notifications = notifications;
  }

  closeReport(staffId, reportId, { outcome, reason }) {
    return this.prisma.$transaction(async (transaction) => {
      const report = await lockOpenReport(transaction, reportId);
      await this.#enforceOutcome(transaction, report, outcome, { staffId, reason });
      await transaction.report.update({
        where: { id: reportId },
        data: { status: 'closed', outcome, closeReason: reason, closedAt: this.clock.now() },
      });
      await this.auditLog.recordEntry(transaction, {
        staffId,
        action: 'close_report',
        targetId: reportId,
        userId: report.subjectId,
        reason,
        details: { outcome },
      });
      await this.#notifyReporter(transaction, report, outcome);
    });
  }

  // Several reports can share a target, so a suspension or takedown may already be in force.
  async #enforceOutcome(transaction, { subject, targetId }, outcome, decision) {
    if (outcome === 'member_warned')
      await this.members.warnMember(transaction, subject.id, decision);
    if (outcome === 'member_suspended' && subject.status !== 'suspended') {
      await this.members.suspendMember(transaction, subject.id, decision);
    }
    if (outcome === 'listing_taken_down') {
      const listing = await transaction.listing.findUnique({ where: { id: targetId } });
      if (!listing) throw new ValidationError({ outcome: 'This report isn’t about a listing.' });
      if (!listing.takedownReason)
        await this.listings.takeDownListing(transaction, targetId, decision);
    }
  }

  #notifyReporter(transaction, { reporterId }, outcome) {
    const result =
      outcome === 'no_violation'
        ? 'We found nothing that breaks our terms.'
        : 'We’ve taken action.';
    return this.notifications.notifyUser(transaction, {
      userId: reporterId,
      topic: 'account',
      title: 'We reviewed your report',
      body: `${result} Thank you for telling us.`,
      path: buildAppPath('notifications'),
    });
  }
}

/** Locks the report's subject, which serializes all decisions about that member. */
async function lockOpenReport(transaction, id) {
  const match = await transaction.report.findUnique({ where: { id }, select: { subjectId: true } });
  if (!match) throw new NotFoundError('report');
  await lockRow(transaction, 'User', match.subjectId);

  const report = await transaction.report.findUniqueOrThrow({
    where: { id },
    include: { subject: true },
  });
  if (report.status === 'closed')
    throw new ConflictError('report_closed', 'This report has already been closed.');
  return report;
}
