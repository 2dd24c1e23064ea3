import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { LISTING_INCLUDE } from '../listings/listing-queries.js';
import { ListingMapper } from '../listings/listing.mapper.js';
import { findSearchPage } from '../staff/find-search-page.js';
import { UserMapper } from '../users/user.mapper.js';
import { buildListingFilter } from './search-filters.js';

@Injectable()
@Dependencies(PrismaService, ListingMapper, UserMapper)
export class ListingRecordsService {
  constructor(prisma, listingMapper, userMapper) {
    this.prisma = prisma;
    this.listingMapper = listingMapper;
    this.userMapper = userMapper;
  }

  searchListings({ cursor, q, view, userId }) {
    return findSearchPage(this.prisma, 'listing', {
      cursor,
      where: { status: view, hostId: userId },
      textFilter: q && buildListingFilter(q),
      include: { host: true, photos: { where: { position: 0 }, include: { photo: true } } },
      mapRow: (listing) => this.#toStaffListing(listing),
    });
  }

  async getListing(id) {
    const listing = await this.prisma.listing.findUnique({
      where: { id },
      include: LISTING_INCLUDE,
    });
    if (!listing) throw new NotFoundError('listing');
    return this.#toStaffListing(listing);
  }

  // Staff see the address, but never the gate code in accessInstructions.
  #toStaffListing(listing) {
    return {
      ...this.listingMapper.toPublicListing(listing),
      host: this.userMapper.toStaffSummary(listing.host),
      address: listing.address,
      takenSpotCount: listing.takenSpotCount,
      takedownReason: listing.takedownReason,
    };
  }
}
