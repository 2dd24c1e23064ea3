import { Dependencies, Injectable } from '@nestjs/common';
import { MESSAGE_INCLUDE, MessageMapper } from '../conversations/message.mapper.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { AuditLogService } from '../staff/audit-log.service.js';

const PAGE_SIZE = 20;

@Injectable()
@Dependencies(PrismaService, MessageMapper, AuditLogService)
export class TranscriptsService {
  constructor(prisma, messageMapper, auditLog) {
    this.prisma = prisma;
    this.messageMapper = messageMapper;
    this.auditLog = auditLog;
  }

  async listMessages(staffId, conversationId, lastSequence) {
    const conversation = await this.prisma.conversation.findUnique({
      where: { id: conversationId },
    });
    if (!conversation) throw new NotFoundError('conversation');
    await this.auditLog.recordEntry(this.prisma, {
      staffId,
      action: 'view_conversation',
      targetId: conversationId,
      userId: conversation.renterId,
    });

    const messages = await this.prisma.message.findMany({
      where: { conversationId, sequence: { lte: lastSequence } },
      include: MESSAGE_INCLUDE,
      orderBy: { sequence: 'desc' },
      take: PAGE_SIZE,
    });
    const oldestSequence = messages.at(-1)?.sequence;
    return {
      items: messages.map((message) => this.messageMapper.toMessage(message)),
      nextCursor: oldestSequence > 1 ? String(oldestSequence - 1) : null,
    };
  }
}
