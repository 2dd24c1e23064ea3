import { Dependencies, Injectable } from '@nestjs/common';
import { toggleReaction } from '@stowhood/domain/messages';
import { buildPartyFilter } from '../bookings/booking-access.js';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { MESSAGE_INCLUDE, MessageMapper } from './message.mapper.js';
import { RESTRICTION_INCLUDE, RestrictionsService } from './restrictions.service.js';

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  IdempotencyService,
  LiveEventsService,
  RestrictionsService,
  MessageMapper,
)
export class ReactionsService {
  constructor(prisma, clock, idempotency, liveEvents, restrictions, messageMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.idempotency = idempotency;
    this.liveEvents = liveEvents;
    this.restrictions = restrictions;
    this.messageMapper = messageMapper;
  }

  /** Adds, replaces or removes the reaction of `userId`, and returns the message. */
  async reactToMessage(userId, messageId, pickedEmoji, idempotencyScope) {
    const conversation = await this.#findConversation(userId, messageId);
    await this.restrictions.assertWritable(conversation, userId);

    return this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
      await lockRow(transaction, 'Message', messageId);
      const emoji = await this.#storeReaction(transaction, { messageId, userId }, pickedEmoji);
      await this.liveEvents.publishEvent(
        transaction,
        [conversation.renterId, conversation.hostId],
        { type: 'reaction_changed', conversationId: conversation.id, messageId, userId, emoji },
      );
      const message = await transaction.message.findUniqueOrThrow({
        where: { id: messageId },
        include: MESSAGE_INCLUDE,
      });
      return this.messageMapper.toMessage(message);
    });
  }

  async #findConversation(userId, messageId) {
    const message = await this.prisma.message.findFirst({
      where: { id: messageId, bookingStatus: null, conversation: buildPartyFilter(userId) },
      select: { conversation: { include: RESTRICTION_INCLUDE } },
    });
    if (!message) throw new NotFoundError('message');
    return message.conversation;
  }

  async #storeReaction(transaction, key, pickedEmoji) {
    const currentReaction = await transaction.reaction.findFirst({ where: key });
    const emoji = toggleReaction(currentReaction?.emoji, pickedEmoji);
    await transaction.reaction.deleteMany({ where: key });
    if (emoji) {
      await transaction.reaction.create({ data: { ...key, emoji, createdAt: this.clock.now() } });
    }
    return emoji;
  }
}
