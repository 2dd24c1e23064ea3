import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_SAVED_SPACES } from '@stowhood/domain/search-rules';
import { findPage } from '../database/find-page.js';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, NotFoundError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { ListingCardMapper } from './listing-card.mapper.js';

// A paused or full listing stays saved, since it may come back.
const PUBLISHED_LISTING = {
  status: { in: ['active', 'paused'] },
  takedownReason: null,
  host: { status: 'active' },
};

// What a comparison of saved spaces needs beyond a search card.
const COMPARED_COLUMNS = {
  heightFt: true,
  entranceWidthFt: true,
  entranceHeightFt: true,
  features: true,
  allowedItems: true,
};

@Injectable()
@Dependencies(PrismaService, Clock, ListingCardMapper)
export class SavedSpacesService {
  constructor(prisma, clock, cardMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.cardMapper = cardMapper;
  }

  listSavedCards(userId, cursor) {
    return findPage(this.prisma.savedSpace, {
      cursor,
      where: { userId, listing: PUBLISHED_LISTING },
      include: {
        listing: { select: { card: true, searchableListing: true, ...COMPARED_COLUMNS } },
      },
      mapRow: ({ listing: { card, searchableListing, ...columns } }) => ({
        ...this.cardMapper.toCard(card),
        ...columns,
        isAvailable: searchableListing !== null,
      }),
    });
  }

  async listSavedIds(userId) {
    const savedSpaces = await this.prisma.savedSpace.findMany({
      where: { userId, listing: PUBLISHED_LISTING },
      select: { listingId: true },
    });
    return savedSpaces.map(({ listingId }) => listingId);
  }

  async saveSpace(userId, listingId) {
    await this.prisma.$transaction(async (transaction) => {
      const listing = await transaction.listing.findFirst({
        where: { id: listingId, ...PUBLISHED_LISTING },
      });
      if (!listing) throw new NotFoundError('listing');

      await lockRow(transaction, 'User', userId);
      const otherCount = await transaction.savedSpace.count({
        where: { userId, listingId: { not: listingId }, listing: PUBLISHED_LISTING },
      });
      if (otherCount >= MAX_SAVED_SPACES) {
        const message = `You can save up to ${MAX_SAVED_SPACES} spaces. Remove one first.`;
        throw new ConflictError('too_many_saved_spaces', message);
      }

      await transaction.savedSpace.createMany({
        data: { userId, listingId, createdAt: this.clock.now() },
        skipDuplicates: true,
      });
    });
  }

  async removeSavedSpace(userId, listingId) {
    await this.prisma.savedSpace.deleteMany({ where: { userId, listingId } });
  }
}
