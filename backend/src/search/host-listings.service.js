import { Dependencies, Injectable } from '@nestjs/common';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { ListingCardsService } from './listing-cards.service.js';

@Injectable()
@Dependencies(PrismaService, ListingCardsService)
export class HostListingsService {
  constructor(prisma, cards) {
    this.prisma = prisma;
    this.cards = cards;
  }

  async listHostCards(hostId, cursor) {
    const { items: listingIds, nextCursor } = await findPage(this.prisma.listing, {
      cursor,
      where: { hostId, searchableListing: { isNot: null } },
      select: { id: true, createdAt: true },
      mapRow: ({ id }) => id,
    });
    return { items: await this.cards.loadCards(listingIds), nextCursor };
  }
}
