import { Dependencies, Injectable } from '@nestjs/common';
import { SPOT_HOLDING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { LISTING_INCLUDE } from './listing-queries.js';
import { ListingMapper } from './listing.mapper.js';

@Injectable()
@Dependencies(PrismaService, ListingMapper)
export class ListingReaderService {
  constructor(prisma, listingMapper) {
    this.prisma = prisma;
    this.listingMapper = listingMapper;
  }

  async getListing(viewerId, listingId) {
    const listing = await this.prisma.listing.findFirst({
      where: { id: listingId, status: { not: 'deleted' } },
      include: {
        ...LISTING_INCLUDE,
        bookings: {
          where: { renterId: viewerId, status: { in: SPOT_HOLDING_STATUSES } },
          orderBy: { createdAt: 'desc' },
          select: { address: true, lat: true, lng: true },
        },
      },
    });
    if (listing?.hostId === viewerId) return this.listingMapper.toOwnListing(listing);
    if (!listing || listing.status === 'draft') throw new NotFoundError('listing');

    const [viewerBooking] = listing.bookings;
    if (listing.takedownReason && !viewerBooking) throw new NotFoundError('listing');
    return viewerBooking
      ? this.listingMapper.toRentedListing(listing, viewerBooking)
      : this.listingMapper.toPublicListing(listing);
  }

  listOwnListings(hostId, cursor) {
    return findPage(this.prisma.listing, {
      cursor,
      where: { hostId, status: { not: 'deleted' } },
      include: {
        ...LISTING_INCLUDE,
        bookings: { where: { status: 'requested' }, select: { id: true } },
      },
      mapRow: (listing) => ({
        ...this.listingMapper.toOwnListing(listing),
        openRequestCount: listing.bookings.length,
      }),
    });
  }
}
