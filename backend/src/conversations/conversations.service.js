import { Dependencies, Injectable } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { BlocksService } from '../blocks/blocks.service.js';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { ForbiddenError, NotFoundError } from '../http/api-errors.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { findOwnConversation } from './conversation-access.js';
import { CONVERSATION_INCLUDE, ConversationMapper } from './conversation.mapper.js';
import { RestrictionsService } from './restrictions.service.js';
import { ThreadsService } from './threads.service.js';

const NEW_CONVERSATION_LIMIT = {
  name: 'conversations-per-user',
  maxHits: 60,
  windowSeconds: secondsInHour,
  message: 'That’s a lot of new conversations at once.',
};

@Injectable()
@Dependencies(
  PrismaService,
  RateLimitsService,
  BlocksService,
  RestrictionsService,
  ThreadsService,
  ConversationMapper,
)
export class ConversationsService {
  constructor(prisma, rateLimits, blocks, restrictions, threads, conversationMapper) {
    this.prisma = prisma;
    this.rateLimits = rateLimits;
    this.blocks = blocks;
    this.restrictions = restrictions;
    this.threads = threads;
    this.conversationMapper = conversationMapper;
  }

  listConversations(userId, cursor) {
    return findPage(this.prisma.conversationParticipant, {
      cursor,
      sortField: 'lastMessageAt',
      where: { userId, lastMessageAt: { not: null } },
      include: { conversation: { include: CONVERSATION_INCLUDE } },
      mapRow: ({ conversation }) => this.conversationMapper.toConversation(conversation, userId),
    });
  }

  async getConversation(userId, conversationId) {
    const conversation = await findOwnConversation(
      this.prisma,
      userId,
      conversationId,
      CONVERSATION_INCLUDE,
    );
    return {
      ...this.conversationMapper.toConversation(conversation, userId),
      restriction: await this.restrictions.findRestriction(conversation, userId),
    };
  }

  async openConversation(renterId, listingId) {
    const where = { listingId_renterId: { listingId, renterId } };
    const conversation =
      (await this.prisma.conversation.findUnique({ where })) ??
      (await this.#createConversation(renterId, listingId));
    return this.getConversation(renterId, conversation.id);
  }

  async #createConversation(renterId, listingId) {
    const listing = await this.prisma.listing.findFirst({
      where: { id: listingId, status: { in: ['active', 'paused'] }, host: { status: 'active' } },
      select: { hostId: true },
    });
    if (!listing) throw new NotFoundError('listing');
    const { hostId } = listing;
    if (hostId === renterId) throw new ForbiddenError('own_listing', 'This is your own listing.');

    await this.rateLimits.consumeHit(NEW_CONVERSATION_LIMIT, renterId);
    return this.prisma.$transaction(async (transaction) => {
      await this.blocks.assertNotBlocked(transaction, renterId, hostId);
      return this.threads.ensureConversation(transaction, { listingId, renterId, hostId });
    });
  }
}
