import { Dependencies, Injectable } from '@nestjs/common';
import { AUDIT_ACTIONS } from '@stowhood/domain/audit-actions';
import { isUUID } from 'class-validator';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { buildSubstringFilter } from './build-substring-filter.js';
import { findSearchPage } from './find-search-page.js';

@Injectable()
@Dependencies(PrismaService, Clock)
export class AuditLogService {
  constructor(prisma, clock) {
    this.prisma = prisma;
    this.clock = clock;
  }

  /** Call it in the action's transaction. Entries are permanent: keep names out of `details`. */
  async recordEntry(transaction, { staffId, action, targetId, userId, reason, details }) {
    if (!AUDIT_ACTIONS[action]) throw new Error(`action "${action}" is not in AUDIT_ACTIONS`);
    await transaction.auditEntry.create({
      data: { staffId, action, targetId, userId, reason, details, createdAt: this.clock.now() },
    });
  }

  listEntries({ cursor, q, staffId, action, userId }) {
    return findSearchPage(this.prisma, 'auditEntry', {
      cursor,
      where: { staffId, action, userId },
      textFilter: q && buildSearchFilter(q),
      include: { staff: { select: { id: true, name: true } } },
      mapRow: toAuditEntry,
    });
  }
}

function buildSearchFilter(text) {
  if (isUUID(text)) return { OR: [{ targetId: text }, { userId: text }] };
  return { reason: buildSubstringFilter(text) };
}

function toAuditEntry({ id, staff, action, targetId, userId, reason, details, createdAt }) {
  return { id, staff, action, targetId, userId, reason, details, createdAt };
}
