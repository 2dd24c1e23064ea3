import { Dependencies, Injectable } from '@nestjs/common';
import { PhotoMapper } from '../photos/photo.mapper.js';
import { SearchPool } from './search-pool.js';

// Every search runs this, so it is a prepared statement that bypasses Prisma.
const FIND_CARD_ROWS = {
  name: 'find-listing-card-rows',
  text: `
    SELECT id, title, "spaceType", "widthFt", "lengthFt", "areaSqFt", "monthlyPriceCents",
           "approxLat", "approxLng", locality, "accessType", "climateControlled", rating,
           "reviewCount", "coverPhotoId", "coverBlurhash"
    FROM "Listing"
    WHERE id = ANY($1)`,
};

@Injectable()
@Dependencies(SearchPool, PhotoMapper)
export class ListingCardsService {
  constructor(pool, photoMapper) {
    this.pool = pool;
    this.photoMapper = photoMapper;
  }

  /** Returns the cards in the order of `listingIds`. The caller decides which ones may be seen. */
  async loadCards(listingIds) {
    if (listingIds.length === 0) return [];
    const { rows } = await this.pool.query({ ...FIND_CARD_ROWS, values: [listingIds] });
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return listingIds.map((listingId) => this.#toCard(rowsById.get(listingId)));
  }

  #toCard(row) {
    return {
      id: row.id,
      title: row.title,
      spaceType: row.spaceType,
      widthFt: row.widthFt,
      lengthFt: row.lengthFt,
      areaSqFt: row.areaSqFt,
      monthlyPriceCents: row.monthlyPriceCents,
      approxLat: row.approxLat,
      approxLng: row.approxLng,
      locality: row.locality,
      accessType: row.accessType,
      climateControlled: row.climateControlled,
      rating: row.rating,
      reviewCount: row.reviewCount,
      photo: row.coverPhotoId && {
        thumbnailUrl: this.photoMapper.buildPublicUrl(row.coverPhotoId, 'thumbnail'),
        blurhash: row.coverBlurhash,
      },
    };
  }
}
