import { randomUUID } from 'node:crypto';
import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { computeArea } from '@stowhood/domain/listing-rules';

export const CHICAGO_BBOX = [-87.8, 41.8, -87.6, 42];

// Prisma splits a larger insert into concurrent queries on one connection, which pg deprecates.
const INSERT_BATCH_SIZE = 500;

const LISTING_DEFAULTS = {
  status: 'active',
  title: 'Dry garage',
  spaceType: 'garage',
  widthFt: 10,
  lengthFt: 20,
  monthlyPriceCents: 10_000,
  approxLat: 41.9,
  approxLng: -87.7,
  accessType: 'anytime',
  allowedItems: ['vehicle', 'boxes'],
};

/** Inserts one listing for each set of Listing columns, so that a test can choose public points. */
export async function insertListings(stack, host, columnSets) {
  const listings = columnSets.map((columns) => {
    const listing = { ...LISTING_DEFAULTS, id: randomUUID(), hostId: host.id, ...columns };
    return { ...listing, areaSqFt: computeArea(listing), createdAt: stack.clock.now() };
  });
  for (let offset = 0; offset < listings.length; offset += INSERT_BATCH_SIZE) {
    const data = listings.slice(offset, offset + INSERT_BATCH_SIZE);
    await stack.prisma.listing.createMany({ data });
  }
  return listings;
}

export function withdrawAllListings(stack) {
  return stack.prisma.listing.updateMany({
    where: { status: { not: 'deleted' } },
    data: { status: 'deleted' },
  });
}

/** Searches Chicago unless `parameters` has a `bbox`. */
export function fetchSearch(member, parameters = {}, path = '/listings') {
  const query = new URLSearchParams({ bbox: CHICAGO_BBOX, ...parameters });
  return requireSuccess(member.api.get(`${path}?${query}`));
}

export function listIds(listings) {
  return listings.map(({ id }) => id);
}
