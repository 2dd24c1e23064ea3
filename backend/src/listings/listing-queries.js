import { lockOwnAccount } from '../auth/lock-own-account.js';
import { lockRow } from '../database/lock-row.js';
import { NotFoundError } from '../http/api-errors.js';

/** The relations that ListingMapper reads. */
export const LISTING_INCLUDE = {
  host: true,
  photos: { include: { photo: true }, orderBy: { position: 'asc' } },
};

export function listPhotoIds(listing) {
  return listing.photos.map(({ photoId }) => photoId);
}

/** Locks and returns a listing. Throws a 404 if it is deleted or `hostId` does not own it. */
export async function lockOwnListing(transaction, hostId, listingId) {
  // A host's listings share public points and photos, so all of their writes are serialized.
  await lockOwnAccount(transaction, hostId);
  await lockRow(transaction, 'Listing', listingId);
  const listing = await transaction.listing.findFirst({
    where: { id: listingId, hostId, status: { not: 'deleted' } },
    include: LISTING_INCLUDE,
  });
  if (!listing) throw new NotFoundError('listing');
  return listing;
}
