import { ListingLocationService } from '@stowhood/backend/listings/listing-location.service';
import { computeArea } from '@stowhood/domain/listing-rules';
import pMap from 'p-map';
import { assignScenes } from './assign-scenes.js';
import { PhotoLibrary } from './photo-library.js';

const CONCURRENCY = 4;

/**
 * Publishes `listings`, each of which is Listing columns with a `host`, and resolves to their rows
 * with that `host`. It inserts in bulk, which is much faster than two API calls for each.
 */
export async function insertListings(stack, listings) {
  const locations = stack.app.get(ListingLocationService);
  const createdAt = stack.clock.now();
  const rows = await pMap(
    listings,
    async ({ host, ...columns }) => ({
      status: 'active',
      ...columns,
      ...(await locations.resolvePublicLocation(host.id, columns)),
      hostId: host.id,
      areaSqFt: computeArea(columns),
      createdAt,
    }),
    { concurrency: CONCURRENCY },
  );
  const ids = await stack.prisma.listing.createManyAndReturn({ data: rows, select: { id: true } });

  const insertedListings = listings.map((listing, index) => ({
    ...listing,
    ...rows[index],
    ...ids[index],
  }));
  await insertGalleries(stack, insertedListings);
  return insertedListings;
}

async function insertGalleries(stack, listings) {
  const library = new PhotoLibrary(stack);
  const createdAt = stack.clock.now();
  const slots = assignScenes(listings).flatMap((scenes, index) =>
    scenes.map((scene, position) => ({ scene, position, listing: listings[index] })),
  );
  const photos = await pMap(
    slots,
    async ({ scene, listing }) => ({
      ...(await library.copyScene(scene)),
      ownerId: listing.host.id,
      purpose: 'listing',
      createdAt,
    }),
    { concurrency: CONCURRENCY },
  );

  await stack.prisma.photo.createMany({ data: photos });
  await stack.prisma.listingPhoto.createMany({
    data: slots.map(({ listing, position }, index) => ({
      listingId: listing.id,
      photoId: photos[index].id,
      position,
    })),
  });
}
