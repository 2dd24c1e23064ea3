import { Dependencies, Injectable } from '@nestjs/common';
import { UNREAD_MAIL_DELAY_MINUTES } from '@stowhood/domain/messages';
import { addMinutes } from 'date-fns/addMinutes';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { MESSAGE_INCLUDE, MessageMapper } from './message.mapper.js';

// Leaves room for the envelope within NOTIFY's limit of 8,000 bytes.
const MAX_INLINE_MESSAGE_BYTES = 7500;

export function getUnreadMailTime(sentAt) {
  return addMinutes(sentAt, UNREAD_MAIL_DELAY_MINUTES);
}

@Injectable()
@Dependencies(Clock, LiveEventsService, MessageMapper)
export class ThreadsService {
  constructor(clock, liveEvents, messageMapper) {
    this.clock = clock;
    this.liveEvents = liveEvents;
    this.messageMapper = messageMapper;
  }

  /** Returns the one conversation of `listingId` and `renterId`, creating it if needed. */
  async ensureConversation(transaction, { listingId, renterId, hostId }) {
    const [conversation] = await transaction.conversation.createManyAndReturn({
      data: { listingId, renterId, hostId },
      skipDuplicates: true,
    });
    if (!conversation) {
      const where = { listingId_renterId: { listingId, renterId } };
      return transaction.conversation.findUniqueOrThrow({ where });
    }

    await transaction.conversationParticipant.createMany({
      data: [renterId, hostId].map((userId) => ({ conversationId: conversation.id, userId })),
    });
    return conversation;
  }

  /**
   * Records in the thread that `booking` has reached its current status, and puts that booking on
   * the conversation's card. The event is unread for everyone but `actorId`.
   */
  async appendBookingEvent(transaction, booking, { actorId = null, detail } = {}) {
    const id = booking.conversationId;
    await transaction.conversation.updateMany({ where: { id }, data: { bookingId: booking.id } });
    return this.appendMessage(transaction, id, {
      senderId: actorId,
      bookingStatus: booking.status,
      body: detail ?? '',
    });
  }

  /** Stores the Message columns in `fields` at the end of the thread and returns the response. */
  async appendMessage(transaction, conversationId, fields) {
    // The update locks the conversation until commit, so sequences commit in order.
    const conversation = await transaction.conversation.update({
      where: { id: conversationId },
      data: { lastSequence: { increment: 1 } },
    });
    const row = await transaction.message.create({
      data: {
        ...fields,
        conversationId,
        sequence: conversation.lastSequence,
        sentAt: this.clock.now(),
      },
      include: MESSAGE_INCLUDE,
    });
    await this.#updateInboxes(transaction, row);

    const message = this.messageMapper.toMessage(row);
    await this.#publishMessage(transaction, conversation, message);
    return message;
  }

  async #updateInboxes(transaction, { id, conversationId, senderId, bookingStatus, sentAt }) {
    // A booking event has a notification of its own, so it starts no unread mail.
    const mailDueAt = bookingStatus ? null : getUnreadMailTime(sentAt);
    await transaction.$executeRaw`
      WITH conversation AS (
        UPDATE "Conversation" SET "lastMessageId" = ${id}::uuid, "lastMessageAt" = ${sentAt}
        WHERE id = ${conversationId}::uuid
      )
      UPDATE "ConversationParticipant" SET
        "lastMessageAt" = ${sentAt},
        "unreadCount" = "unreadCount" + CASE WHEN "userId" = ${senderId}::uuid THEN 0 ELSE 1 END,
        "mailDueAt" = CASE WHEN "userId" = ${senderId}::uuid THEN "mailDueAt"
                           ELSE coalesce("mailDueAt", ${mailDueAt}) END
      WHERE "conversationId" = ${conversationId}::uuid`;
  }

  #publishMessage(transaction, { renterId, hostId }, message) {
    const userIds = [renterId, hostId];
    return Buffer.byteLength(JSON.stringify(message)) <= MAX_INLINE_MESSAGE_BYTES
      ? this.liveEvents.publishEvent(transaction, userIds, { type: 'message_created', message })
      : this.liveEvents.publishChange(transaction, userIds, ['conversations', 'messages']);
  }
}
