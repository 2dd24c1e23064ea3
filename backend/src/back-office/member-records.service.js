import { Dependencies, Injectable } from '@nestjs/common';
import { STAFF_VISIBLE_CHECK_STATUSES } from '@stowhood/domain/identity';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import { Clock } from '../integrations/clock.js';
import { lockMember } from '../moderation/member-moderation.service.js';
import { AuditLogService } from '../staff/audit-log.service.js';
import { findSearchPage } from '../staff/find-search-page.js';
import { UserMapper } from '../users/user.mapper.js';
import { buildMemberFilter } from './search-filters.js';

// The part of the audit log that agents need to judge a member.
const HISTORY_ACTIONS = [
  'approve_identity_check',
  'reject_identity_check',
  'warn_member',
  'suspend_member',
  'reinstate_member',
  'take_down_listing',
  'restore_listing',
  'refund_payment',
];

const LATEST_SUBMITTED_CHECK = {
  where: { status: { in: STAFF_VISIBLE_CHECK_STATUSES } },
  orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
  take: 1,
  select: { id: true, status: true, rejectionReason: true },
};

@Injectable()
@Dependencies(PrismaService, Clock, IdempotencyService, UserMapper, AuditLogService)
export class MemberRecordsService {
  constructor(prisma, clock, idempotency, userMapper, auditLog) {
    this.prisma = prisma;
    this.clock = clock;
    this.idempotency = idempotency;
    this.userMapper = userMapper;
    this.auditLog = auditLog;
  }

  searchMembers({ cursor, q, view }) {
    return findSearchPage(this.prisma, 'user', {
      cursor,
      where: { status: view },
      textFilter: q && buildMemberFilter(q),
      mapRow: (user) => this.userMapper.toPrivateProfile(user),
    });
  }

  async getMember(id) {
    const user = await this.prisma.user.findUnique({
      where: { id },
      include: { payoutAccount: true, identityChecks: LATEST_SUBMITTED_CHECK },
    });
    if (!user) throw new NotFoundError('member');
    const hasPayoutAccount = user.payoutAccount?.status === 'ready';
    const [latestIdentityCheck = null] = user.identityChecks;
    return { ...this.userMapper.toPrivateProfile(user), hasPayoutAccount, latestIdentityCheck };
  }

  listHistory(userId, cursor) {
    return this.auditLog.listEntries({ cursor, userId, action: { in: HISTORY_ACTIONS } });
  }

  listNotes(userId, cursor) {
    return findPage(this.prisma.staffNote, {
      cursor,
      where: { userId },
      include: { staff: { select: { id: true, name: true } } },
      mapRow: ({ id, staff, text, createdAt }) => ({ id, staff, text, createdAt }),
    });
  }

  /** The text stays out of the audit log, so that deleting the account can erase it. */
  addNote(staffId, userId, text, idempotencyScope) {
    return this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
      await lockMember(transaction, userId, ['active', 'suspended']);
      await transaction.staffNote.create({
        data: { userId, staffId, text, createdAt: this.clock.now() },
      });
      await this.auditLog.recordEntry(transaction, {
        staffId,
        action: 'add_note',
        targetId: userId,
        userId,
      });
    });
  }
}
