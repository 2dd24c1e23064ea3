import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_MATCH_COUNT } from '@stowhood/domain/search-rules';
import { SearchPool } from './search-pool.js';
import { buildPageQuery } from './sql/page-query.js';
import { canReusePlan } from './sql/plan-reuse.js';
import { buildCountQuery } from './sql/sample-query.js';
import { buildSortedQuery } from './sql/sorted-query.js';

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
    const query = buildPageQuery(criteria, page);
    const matches = canReusePlan(criteria, page.sort)
      ? await this.pool.runPreparedQuery(query)
      : await this.pool.runQuery(query);
    // The count arrives on the rows, and a page past the last match has none.
    if (matches.length === 0 && page.after) {
      return { matches, ...(await this.countMatches(criteria)) };
    }
    return { matches, ...toCount(matches[0]?.sampleSize ?? 0) };
  }

  /** Returns the `listingId` and `monthlyPriceCents` of the `limit` nearest matches. */
  findNearestPrices(criteria, limit) {
    return this.pool.runQuery(
      buildSortedQuery(criteria, { sort: 'distance', limit, maxMatchCount: limit }),
    );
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
