import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { OpenRequestsService } from '../booking-lifecycle/open-requests.service.js';
import { buildPartyFilter } from '../bookings/booking-access.js';
import { lockRow } from '../database/lock-row.js';
import { ConflictError, NotFoundError } from '../http/api-errors.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { SETTINGS } from '../settings/settings.js';
import { AuditLogService } from '../staff/audit-log.service.js';

const CONFLICT_MESSAGES = {
  active: 'This member isn’t suspended.',
  suspended: 'This member is already suspended.',
  deleted: 'This member has deleted their account.',
};

/** Locks the member, and throws unless their status is one of `allowedStatuses`. */
export async function lockMember(transaction, userId, allowedStatuses) {
  await lockRow(transaction, 'User', userId);
  const user = await transaction.user.findUnique({ where: { id: userId } });
  if (!user) throw new NotFoundError('member');
  if (!allowedStatuses.includes(user.status)) {
    throw new ConflictError(`member_${user.status}`, CONFLICT_MESSAGES[user.status]);
  }
}

/** Each method takes a `decision`, which is `{ staffId, reason }`. The member sees the reason. */
@Injectable()
@Dependencies(
  OpenRequestsService,
  AuditLogService,
  NotificationsService,
  LiveEventsService,
  SETTINGS,
)
export class MemberModerationService {
  constructor(openRequests, auditLog, notifications, liveEvents, settings) {
    this.openRequests = openRequests;
    this.auditLog = auditLog;
    this.notifications = notifications;
    this.liveEvents = liveEvents;
    this.settings = settings;
  }

  async warnMember(transaction, userId, decision) {
    await lockMember(transaction, userId, ['active', 'suspended']);
    await this.#announceDecision(transaction, userId, {
      auditEntry: { ...decision, action: 'warn_member' },
      title: 'A warning about your account',
      body: `Breaking our terms again can lead to suspension. Reason: ${decision.reason}`,
    });
  }

  /** A trigger on User.status takes the member's listings out of search. */
  async suspendMember(transaction, userId, decision) {
    await lockMember(transaction, userId, ['active']);
    await this.#setStatus(transaction, userId, {
      status: 'suspended',
      suspensionReason: decision.reason,
    });
    await this.openRequests.closeOpenRequests(
      transaction,
      buildPartyFilter(userId),
      'account_suspended',
    );
    await this.#announceDecision(transaction, userId, {
      auditEntry: { ...decision, action: 'suspend_member' },
      title: 'Your account is suspended',
      body: `Reason: ${decision.reason}\nYou can’t message, book or publish. Rentals that are under way go on. To appeal, write to ${this.settings.SUPPORT_EMAIL}.`,
    });
  }

  async reinstateMember(transaction, userId, decision) {
    await lockMember(transaction, userId, ['suspended']);
    await this.#setStatus(transaction, userId, { status: 'active', suspensionReason: null });
    await this.#announceDecision(transaction, userId, {
      auditEntry: { ...decision, action: 'reinstate_member' },
      title: 'Your account is active again',
      body: `You can message, book and publish again. Reason: ${decision.reason}`,
    });
  }

  async #setStatus(transaction, userId, data) {
    await transaction.user.update({ where: { id: userId }, data });
    await this.liveEvents.publishChange(transaction, [userId], ['me', 'listings', 'conversations']);
  }

  async #announceDecision(transaction, userId, { auditEntry, title, body }) {
    await this.auditLog.recordEntry(transaction, { ...auditEntry, targetId: userId, userId });
    await this.notifications.notifyUser(transaction, {
      userId,
      topic: 'account',
      title,
      body,
      path: buildAppPath('account'),
    });
  }
}
