import { Dependencies, Injectable } from '@nestjs/common';
import { assertGoodStanding } from '../auth/member-requirements.js';
import { isUniqueViolation, PrismaService } from '../database/prisma.service.js';
import { ValidationError } from '../http/api-errors.js';
import { PhotosService } from '../photos/photos.service.js';
import { findOwnConversation } from './conversation-access.js';
import { MESSAGE_INCLUDE, MessageMapper } from './message.mapper.js';
import { RESTRICTION_INCLUDE, RestrictionsService } from './restrictions.service.js';
import { ThreadsService } from './threads.service.js';

const PAGE_SIZE = 40;

@Injectable()
@Dependencies(PrismaService, PhotosService, RestrictionsService, ThreadsService, MessageMapper)
export class MessagesService {
  constructor(prisma, photos, restrictions, threads, messageMapper) {
    this.prisma = prisma;
    this.photos = photos;
    this.restrictions = restrictions;
    this.threads = threads;
    this.messageMapper = messageMapper;
  }

  /**
   * Newest first. Sequences have no gaps, so a page is a range of them. `readSequence` is the last
   * message that `userId` has read.
   */
  async listMessages(userId, conversationId, cursor = Infinity) {
    const { lastSequence, participants } = await findOwnConversation(
      this.prisma,
      userId,
      conversationId,
      { participants: { where: { userId } } },
    );
    const newestSequence = Math.min(cursor, lastSequence);
    const nextSequence = newestSequence - PAGE_SIZE;

    const rows = await this.prisma.message.findMany({
      where: { conversationId, sequence: { gt: nextSequence, lte: newestSequence } },
      orderBy: { sequence: 'desc' },
      include: MESSAGE_INCLUDE,
    });
    return {
      items: rows.map((row) => this.messageMapper.toMessage(row)),
      nextCursor: nextSequence > 0 ? String(nextSequence) : null,
      readSequence: participants[0].readSequence,
    };
  }

  /** A repeated `clientId` returns the stored message, even if a new one would now be refused. */
  async sendMessage(user, conversationId, { clientId, body = '', photoId }) {
    if (!body && !photoId) throw new ValidationError({ body: 'Write a message or add a photo.' });

    try {
      return await this.#createMessage(user, conversationId, { clientId, body, photoId });
    } catch (error) {
      if (!isUniqueViolation(error) && error.status !== 403) throw error;

      const storedMessage = await this.prisma.message.findFirst({
        where: { conversationId, senderId: user.id, clientId },
        include: MESSAGE_INCLUDE,
      });
      if (!storedMessage) throw error;
      return this.messageMapper.toMessage(storedMessage);
    }
  }

  async #createMessage(user, conversationId, fields) {
    const conversation = await findOwnConversation(
      this.prisma,
      user.id,
      conversationId,
      RESTRICTION_INCLUDE,
    );
    assertGoodStanding(user);
    await this.restrictions.assertWritable(conversation, user.id);

    return this.prisma.$transaction(async (transaction) => {
      if (fields.photoId) {
        const attachment = { ownerId: user.id, purpose: 'message', fieldName: 'photoId' };
        await this.photos.attachPhotos(transaction, [fields.photoId], attachment);
      }
      return this.threads.appendMessage(transaction, conversationId, {
        ...fields,
        senderId: user.id,
      });
    });
  }
}
