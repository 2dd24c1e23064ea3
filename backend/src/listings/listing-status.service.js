import { Dependencies, Injectable } from '@nestjs/common';
import { OpenRequestsService } from '../booking-lifecycle/open-requests.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError } from '../http/api-errors.js';
import {
  assertNotRented,
  assertNotTakenDown,
  assertPayoutAccountReady,
  assertPublishable,
} from './listing-assertions.js';
import { ListingPhotosService } from './listing-photos.service.js';
import { LISTING_INCLUDE, listPhotoIds, lockOwnListing } from './listing-queries.js';
import { ListingMapper } from './listing.mapper.js';

// Bookings keep their own copy of the address.
const DELETED_LISTING = {
  status: 'deleted',
  address: null,
  lat: null,
  lng: null,
  accessInstructions: '',
};

@Injectable()
@Dependencies(PrismaService, ListingPhotosService, ListingMapper, OpenRequestsService)
export class ListingStatusService {
  constructor(prisma, listingPhotos, listingMapper, openRequests) {
    this.prisma = prisma;
    this.listingPhotos = listingPhotos;
    this.listingMapper = listingMapper;
    this.openRequests = openRequests;
  }

  publishListing(hostId, listingId) {
    return this.prisma.$transaction(async (transaction) => {
      const listing = await lockOwnListing(transaction, hostId, listingId);
      await assertNotTakenDown(transaction, listing);
      await assertPayoutAccountReady(transaction, hostId);
      assertPublishable({ ...listing, photoIds: listPhotoIds(listing) });
      return this.#setStatus(transaction, listingId, 'active');
    });
  }

  pauseListing(hostId, listingId) {
    return this.prisma.$transaction(async (transaction) => {
      const listing = await lockOwnListing(transaction, hostId, listingId);
      if (listing.status === 'draft') {
        throw new ConflictError(
          'listing_not_published',
          'A draft isn’t public, so it can’t be paused.',
        );
      }
      await assertNotRented(transaction, listingId, 'pause');
      await this.openRequests.closeOpenRequests(transaction, { listingId }, 'listing_paused');
      return this.#setStatus(transaction, listingId, 'paused');
    });
  }

  async deleteListing(hostId, listingId) {
    await this.prisma.$transaction(async (transaction) => {
      const listing = await lockOwnListing(transaction, hostId, listingId);
      await assertNotRented(transaction, listingId, 'delete');
      await this.openRequests.closeOpenRequests(transaction, { listingId }, 'listing_deleted');
      await this.listingPhotos.releaseDeletedListingPhotos(transaction, listing);
      await transaction.listing.update({ where: { id: listingId }, data: DELETED_LISTING });
    });
  }

  /**
   * For account deletion: deletes every listing of `hostId` with its photos, free text and location.
   * The caller must hold the lock on the host and have checked that no booking holds a spot.
   */
  async eraseHostListings(transaction, hostId) {
    await transaction.listing.updateMany({
      where: { hostId },
      data: { ...DELETED_LISTING, description: '', accessNotes: '', houseRules: '' },
    });
    await this.openRequests.closeOpenRequests(transaction, { hostId }, 'account_deleted');
    await this.listingPhotos.releaseHostPhotos(transaction, hostId);
    await transaction.publicPoint.deleteMany({ where: { hostId } });
  }

  async #setStatus(transaction, listingId, status) {
    const listing = await transaction.listing.update({
      where: { id: listingId },
      data: { status },
      include: LISTING_INCLUDE,
    });
    return this.listingMapper.toOwnListing(listing);
  }
}
