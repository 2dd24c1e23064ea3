import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { findCountedPage } from '../staff/find-counted-page.js';
import { UserMapper } from '../users/user.mapper.js';
import { REPORT_VIEWS } from './report-views.js';
import { toReport } from './report.mapper.js';

const REPORT_INCLUDE = { reporter: true, subject: true };

@Injectable()
@Dependencies(PrismaService, UserMapper)
export class ReportQueueService {
  constructor(prisma, userMapper) {
    this.prisma = prisma;
    this.userMapper = userMapper;
  }

  listReports({ cursor, view = 'open', userId }) {
    const { where, ...order } = REPORT_VIEWS[view];
    return findCountedPage(this.prisma.report, {
      ...order,
      cursor,
      where: { ...where, subjectId: userId },
      include: REPORT_INCLUDE,
      mapRow: (report) => this.#toStaffReport(report),
    });
  }

  async getReport(id) {
    const report = await this.prisma.report.findUnique({ where: { id }, include: REPORT_INCLUDE });
    if (!report) throw new NotFoundError('report');
    return { ...this.#toStaffReport(report), conversation: await this.#findConversation(report) };
  }

  /** The reported message's conversation, or else the latest one between the two members. */
  async #findConversation({ targetType, targetId, reporterId, subjectId }) {
    if (targetType === 'message') {
      const message = await this.prisma.message.findUniqueOrThrow({ where: { id: targetId } });
      return { id: message.conversationId, reportedSequence: message.sequence };
    }
    const userIds = { in: [reporterId, subjectId] };
    return this.prisma.conversation.findFirst({
      where: { renterId: userIds, hostId: userIds, lastMessageAt: { not: null } },
      orderBy: { lastMessageAt: 'desc' },
      select: { id: true },
    });
  }

  #toStaffReport(report) {
    return {
      ...toReport(report),
      reporter: this.userMapper.toStaffSummary(report.reporter),
      subject: this.userMapper.toStaffSummary(report.subject),
      outcome: report.outcome,
      closeReason: report.closeReason,
      closedAt: report.closedAt,
    };
  }
}
