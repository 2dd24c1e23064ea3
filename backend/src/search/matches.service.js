import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_MATCH_COUNT } from '@stowhood/domain/search-rules';
import { SearchPool } from './search-pool.js';
import { buildCountQuery, buildNearestQuery, buildPageQuery } from './sql/search-queries.js';

/** Queries SearchableListing. `criteria` is `{ bounds, origin, filters }`. */
@Injectable()
@Dependencies(SearchPool)
export class MatchesService {
  constructor(pool) {
    this.pool = pool;
  }

  /**
   * `page` is `{ sort, limit, after? }`. Returns `{ matches, matchCount, isCountCapped }`, in which
   * each match has the `fields` of its ListingCard.
   */
  async findPage(criteria, page) {
    const [row] = await this.pool.runQuery(buildPageQuery(criteria, page));
    const matches = (row.listingIds ?? []).map((listingId, index) => ({
      listingId,
      sortKey: row.sortKeys[index],
      fields: row.cards[index],
    }));
    return { matches, ...toCount(row.sampleSize) };
  }

  /** Returns the `listingId` and `monthlyPriceCents` of the `limit` nearest matches. */
  findNearestPrices(criteria, limit) {
    return this.pool.runQuery(buildNearestQuery(criteria, limit));
  }

  async countMatches(criteria) {
    const [{ sampleSize }] = await this.pool.runQuery(buildCountQuery(criteria));
    return toCount(sampleSize);
  }
}

function toCount(sampleSize) {
  return {
    matchCount: Math.min(sampleSize, MAX_MATCH_COUNT),
    isCountCapped: sampleSize > MAX_MATCH_COUNT,
  };
}
