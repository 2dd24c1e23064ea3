import { lockRow } from '../database/lock-row.js';
import { NotFoundError, UnauthorizedError } from '../http/api-errors.js';

/** The relations that ListingMapper reads. */
export const LISTING_INCLUDE = {
  host: true,
  photos: { include: { photo: true }, orderBy: { position: 'asc' } },
};

export function listPhotoIds(listing) {
  return listing.photos.map(({ photoId }) => photoId);
}

/** Serializes a host's writes, since their listings share public points and photos. */
export async function lockHost(transaction, hostId) {
  await lockRow(transaction, 'User', hostId);
  const { status } = await transaction.user.findUniqueOrThrow({ where: { id: hostId } });
  if (status === 'deleted') throw new UnauthorizedError();
}

/** Locks and returns a listing. Throws a 404 if it is deleted or `hostId` does not own it. */
export async function lockOwnListing(transaction, hostId, listingId) {
  await lockHost(transaction, hostId);
  await lockRow(transaction, 'Listing', listingId);
  const listing = await transaction.listing.findFirst({
    where: { id: listingId, hostId, status: { not: 'deleted' } },
    include: LISTING_INCLUDE,
  });
  if (!listing) throw new NotFoundError('listing');
  return listing;
}
