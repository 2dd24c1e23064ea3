import { Dependencies, Injectable } from '@nestjs/common';
import { computeArea } from '@stowhood/domain/listing-rules';
import { instanceToPlain } from 'class-transformer';
import { lockOwnAccount } from '../auth/lock-own-account.js';
import { assertGoodStanding } from '../auth/member-requirements.js';
import { OpenRequestsService } from '../booking-lifecycle/open-requests.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import { Clock } from '../integrations/clock.js';
import {
  assertConsistentFields,
  assertEnoughSpots,
  assertNoTakedownAtLocation,
  assertPublishable,
} from './listing-assertions.js';
import { ListingLocationService } from './listing-location.service.js';
import { ListingPhotosService } from './listing-photos.service.js';
import { LISTING_INCLUDE, listPhotoIds, lockOwnListing } from './listing-queries.js';
import { ListingMapper } from './listing.mapper.js';

const COLUMNS_NOT_DUPLICATED = {
  id: true,
  status: true,
  takenSpotCount: true,
  rating: true,
  reviewCount: true,
  takedownReason: true,
  takedownLat: true,
  takedownLng: true,
};

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  IdempotencyService,
  ListingLocationService,
  ListingPhotosService,
  ListingMapper,
  OpenRequestsService,
)
export class ListingEditorService {
  constructor(
    prisma,
    clock,
    idempotency,
    listingLocation,
    listingPhotos,
    listingMapper,
    openRequests,
  ) {
    this.prisma = prisma;
    this.clock = clock;
    this.idempotency = idempotency;
    this.listingLocation = listingLocation;
    this.listingPhotos = listingPhotos;
    this.listingMapper = listingMapper;
    this.openRequests = openRequests;
  }

  async createDraft(hostId, fields, idempotencyScope) {
    const changes = await this.#prepareChanges(hostId, fields);
    return this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
      await lockOwnAccount(transaction, hostId);
      const draft = await this.#insertDraft(transaction, { hostId });
      return this.#applyChanges(transaction, draft, changes);
    });
  }

  async updateListing(hostId, listingId, fields) {
    const changes = await this.#prepareChanges(hostId, fields);
    return this.prisma.$transaction(async (transaction) => {
      const listing = await lockOwnListing(transaction, hostId, listingId);
      return this.#applyChanges(transaction, listing, changes);
    });
  }

  duplicateListing(hostId, listingId, idempotencyScope) {
    return this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
      const original = await lockOwnListing(transaction, hostId, listingId);
      const columns = await transaction.listing.findUniqueOrThrow({
        where: { id: listingId },
        omit: COLUMNS_NOT_DUPLICATED,
      });
      const draft = await this.#insertDraft(transaction, columns);
      return this.#applyChanges(transaction, draft, { photoIds: listPhotoIds(original) });
    });
  }

  #insertDraft(transaction, columns) {
    return transaction.listing.create({
      data: { ...columns, createdAt: this.clock.now() },
      include: LISTING_INCLUDE,
    });
  }

  async #prepareChanges(hostId, fieldsDto) {
    const fields = instanceToPlain(fieldsDto, { exposeUnsetFields: false });
    assertConsistentFields(fields);
    if (fields.lat === undefined) return fields;
    return { ...fields, ...(await this.listingLocation.resolvePublicLocation(hostId, fields)) };
  }

  async #applyChanges(transaction, listing, { photoIds, ...columns }) {
    const editedListing = { ...listing, ...columns, photoIds: photoIds ?? listPhotoIds(listing) };
    assertEnoughSpots(editedListing);
    // An edit to a listing that members can already read publishes that edit.
    if (listing.status !== 'draft') {
      assertGoodStanding(listing.host);
      assertPublishable(editedListing);
      if (editedListing.approxLat !== listing.approxLat) {
        await assertNoTakedownAtLocation(transaction, editedListing);
      }
    }

    if (photoIds) await this.listingPhotos.replacePhotos(transaction, listing, photoIds);
    const updatedListing = await transaction.listing.update({
      where: { id: listing.id },
      data: { ...columns, areaSqFt: computeArea(editedListing) },
      include: LISTING_INCLUDE,
    });
    if (updatedListing.spotCount < listing.spotCount) {
      await this.openRequests.closeRequestsIfFull(transaction, listing.id);
    }
    return this.listingMapper.toOwnListing(updatedListing);
  }
}
