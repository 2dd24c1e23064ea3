import { Dependencies, Injectable } from '@nestjs/common';
import { CLAIM_VIEWS } from '../claims/claim-views.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { REPORT_VIEWS } from '../reports/report-views.js';
import { findCountedPage } from '../staff/find-counted-page.js';
import { UserMapper } from '../users/user.mapper.js';
import { FAILED_PAYOUTS_VIEW } from './money-corrections.service.js';

const QUEUES = {
  'identity-checks': {
    modelName: 'identityCheck',
    memberField: 'user',
    where: { status: 'in_review' },
    sortField: 'submittedAt',
  },
  reports: { modelName: 'report', memberField: 'subject', where: REPORT_VIEWS.open.where },
  claims: { modelName: 'claim', memberField: 'filer', where: CLAIM_VIEWS.open.where },
  'failed-payouts': { modelName: 'payout', memberField: 'host', where: FAILED_PAYOUTS_VIEW.where },
};

@Injectable()
@Dependencies(PrismaService, Clock, UserMapper)
export class QueueSummaryService {
  constructor(prisma, clock, userMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.userMapper = userMapper;
  }

  async summarizeQueues() {
    const entries = await Promise.all(
      Object.entries(QUEUES).map(async ([name, queue]) => [
        name,
        await this.#summarizeQueue(queue),
      ]),
    );
    return { serverTime: this.clock.now(), queues: Object.fromEntries(entries) };
  }

  async #summarizeQueue({ modelName, memberField, where, sortField = 'createdAt' }) {
    const { items, totalCount } = await findCountedPage(this.prisma[modelName], {
      where,
      sortField,
      direction: 'asc',
      pageSize: 1,
      include: { [memberField]: true },
      mapRow: (row) => ({
        id: row.id,
        waitingSince: row[sortField],
        member: this.userMapper.toStaffSummary(row[memberField]),
      }),
    });
    return { count: totalCount, oldest: items[0] ?? null };
  }
}
