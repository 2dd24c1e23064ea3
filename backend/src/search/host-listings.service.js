import { Dependencies, Injectable } from '@nestjs/common';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { ListingCardMapper } from './listing-card.mapper.js';

@Injectable()
@Dependencies(PrismaService, ListingCardMapper)
export class HostListingsService {
  constructor(prisma, cardMapper) {
    this.prisma = prisma;
    this.cardMapper = cardMapper;
  }

  listHostCards(hostId, cursor) {
    return findPage(this.prisma.listing, {
      cursor,
      where: { hostId, searchableListing: { isNot: null } },
      select: { id: true, createdAt: true, card: true },
      mapRow: ({ card }) => this.cardMapper.toCard(card),
    });
  }
}
