import { Dependencies, Injectable } from '@nestjs/common';
import { PhotosService } from '../photos/photos.service.js';
import { listPhotoIds } from './listing-queries.js';

@Injectable()
@Dependencies(PhotosService)
export class ListingPhotosService {
  constructor(photos) {
    this.photos = photos;
  }

  /** Makes `photoIds`, in order, the photos of `listing`. The caller must hold the lock on the host. */
  async replacePhotos(transaction, listing, photoIds) {
    const listingId = listing.id;
    const attachment = { ownerId: listing.hostId, purpose: 'listing' };
    await this.photos.attachPhotos(transaction, photoIds, attachment);
    await transaction.listingPhoto.deleteMany({ where: { listingId } });
    await transaction.listingPhoto.createMany({
      data: photoIds.map((photoId, position) => ({ listingId, photoId, position })),
    });
    await this.#releaseUnusedPhotos(transaction, { id: { in: listPhotoIds(listing) } });
  }

  /** Keeps the cover if a booking or a conversation still shows it. */
  async releaseDeletedListingPhotos(transaction, listing) {
    const query = { where: { listingId: listing.id }, select: { id: true } };
    const reference =
      (await transaction.booking.findFirst(query)) ??
      (await transaction.conversation.findFirst(query));
    await this.replacePhotos(
      transaction,
      listing,
      reference ? listPhotoIds(listing).slice(0, 1) : [],
    );
  }

  async releaseHostPhotos(transaction, hostId) {
    await transaction.listingPhoto.deleteMany({ where: { listing: { hostId } } });
    await this.#releaseUnusedPhotos(transaction, { ownerId: hostId, purpose: 'listing' });
  }

  // A duplicated listing shares its photos with the original.
  async #releaseUnusedPhotos(transaction, photoFilter) {
    const unusedPhotos = await transaction.photo.findMany({
      where: { ...photoFilter, listingPhotos: { none: {} } },
      select: { id: true },
    });
    const unusedPhotoIds = unusedPhotos.map(({ id }) => id);
    await this.photos.releasePhotos(transaction, unusedPhotoIds);
  }
}
