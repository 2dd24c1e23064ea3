import { Dependencies, Injectable } from '@nestjs/common';
import { SPOT_HOLDING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { BlocksService } from '../blocks/blocks.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { ForbiddenError } from '../http/api-errors.js';
import { getCounterpart } from './conversation-access.js';

const PARTY_SELECTION = { select: { id: true, status: true } };

/** What the methods below need loaded on a conversation. */
export const RESTRICTION_INCLUDE = { renter: PARTY_SELECTION, host: PARTY_SELECTION };

const MEMBER_LEFT = { code: 'member_left', message: 'This member has left Stowhood.' };
const BLOCKED_BY_VIEWER = { code: 'blocked_by_you', message: 'You blocked this member.' };
const BLOCKED = { code: 'blocked', message: 'You can’t message this member.' };

@Injectable()
@Dependencies(PrismaService, BlocksService)
export class RestrictionsService {
  constructor(prisma, blocks) {
    this.prisma = prisma;
    this.blocks = blocks;
  }

  /** Returns `{ code, message }` when `userId` may not write to `conversation`, else null. */
  async findRestriction(conversation, userId) {
    const counterpart = getCounterpart(conversation, userId);
    if (counterpart.status === 'deleted') return MEMBER_LEFT;

    const blockerIds = await this.blocks.findBlockerIds(userId, counterpart.id);
    // The parties to a running rental must still be able to arrange access and the move-out.
    if (blockerIds.length === 0 || (await this.#hasRunningRental(conversation))) return null;
    return blockerIds.includes(userId) ? BLOCKED_BY_VIEWER : BLOCKED;
  }

  async assertWritable(conversation, userId) {
    const restriction = await this.findRestriction(conversation, userId);
    if (restriction) throw new ForbiddenError(restriction.code, restriction.message);
  }

  async #hasRunningRental({ listingId, renterId }) {
    const where = { listingId, renterId, status: { in: SPOT_HOLDING_STATUSES } };
    return (await this.prisma.booking.count({ where })) > 0;
  }
}
