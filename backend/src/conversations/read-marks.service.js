import { Dependencies, Injectable } from '@nestjs/common';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { findOwnConversation } from './conversation-access.js';

@Injectable()
@Dependencies(PrismaService, Clock, LiveEventsService)
export class ReadMarksService {
  constructor(prisma, clock, liveEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.liveEvents = liveEvents;
  }

  async countUnreadMessages(userId) {
    const { _sum } = await this.prisma.conversationParticipant.aggregate({
      where: { userId, unreadCount: { gt: 0 } },
      _sum: { unreadCount: true },
    });
    return _sum.unreadCount ?? 0;
  }

  /** Marks the messages that `userId` received, up to `seenSequence`, as read. */
  async markRead(userId, conversationId, seenSequence = Infinity) {
    const conversation = await findOwnConversation(this.prisma, userId, conversationId);
    const sequence = Math.min(seenSequence, conversation.lastSequence);

    await this.prisma.$transaction(async (transaction) => {
      await lockRow(transaction, 'Conversation', conversationId);
      const where = { conversationId_userId: { conversationId, userId } };
      const participant = await transaction.conversationParticipant.findUniqueOrThrow({ where });
      if (sequence <= participant.readSequence) return;

      const readAt = this.clock.now();
      const { count } = await transaction.message.updateMany({
        where: {
          conversationId,
          sequence: { gt: participant.readSequence, lte: sequence },
          OR: [{ senderId: null }, { senderId: { not: userId } }],
        },
        data: { readAt },
      });
      const unreadCount = participant.unreadCount - count;
      await transaction.conversationParticipant.update({
        where,
        data: {
          readSequence: sequence,
          unreadCount,
          ...(unreadCount === 0 && { mailDueAt: null, mailAttemptCount: 0 }),
        },
      });
      await this.liveEvents.publishEvent(
        transaction,
        [conversation.renterId, conversation.hostId],
        { type: 'messages_read', conversationId, userId, sequence, readAt },
      );
    });
  }
}
