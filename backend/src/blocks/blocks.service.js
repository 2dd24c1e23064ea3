import { Dependencies, Injectable } from '@nestjs/common';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { UserMapper } from '../users/user.mapper.js';

@Injectable()
@Dependencies(PrismaService, Clock, LiveEventsService, UserMapper)
export class BlocksService {
  constructor(prisma, clock, liveEvents, userMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.liveEvents = liveEvents;
    this.userMapper = userMapper;
  }

  listBlocks(blockerId, cursor) {
    return findPage(this.prisma.block, {
      cursor,
      where: { blockerId },
      include: { blocked: true },
      mapRow: ({ id, blocked, createdAt }) => ({
        id,
        user: this.userMapper.toSummary(blocked),
        createdAt,
      }),
    });
  }

  async blockUser(blockerId, blockedId) {
    if (blockerId === blockedId)
      throw new ConflictError('own_account', 'You can’t block yourself.');
    const blockedUser = await this.prisma.user.findUnique({ where: { id: blockedId } });
    if (!blockedUser) throw new NotFoundError('member');

    await this.prisma.block.createMany({
      data: { blockerId, blockedId, createdAt: this.clock.now() },
      skipDuplicates: true,
    });
    await this.#publishChange(blockerId);
  }

  async unblockUser(blockerId, blockedId) {
    await this.prisma.block.deleteMany({ where: { blockerId, blockedId } });
    await this.#publishChange(blockerId);
  }

  /** Returns the id of each of the two users who has blocked the other. */
  async findBlockerIds(firstUserId, secondUserId, transaction = this.prisma) {
    const userIds = [firstUserId, secondUserId];
    const blocks = await transaction.block.findMany({
      where: { blockerId: { in: userIds }, blockedId: { in: userIds } },
      select: { blockerId: true },
    });
    return blocks.map(({ blockerId }) => blockerId);
  }

  /** Throws when either user has blocked the other. The message does not say which. */
  async assertNotBlocked(transaction, firstUserId, secondUserId) {
    const blockerIds = await this.findBlockerIds(firstUserId, secondUserId, transaction);
    if (blockerIds.length > 0) {
      throw new ForbiddenError('blocked', 'You can’t contact this member.');
    }
  }

  #publishChange(blockerId) {
    return this.liveEvents.publishChange(this.prisma, [blockerId], ['blocks', 'conversations']);
  }
}
