import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_MATCH_COUNT } from '@stowhood/domain/search-rules';
import { SearchPool } from './search-pool.js';
import { buildCountQuery } from './sql/sample-query.js';
import { buildSortedQuery } from './sql/sorted-query.js';
import { buildSpreadQuery } from './sql/spread-query.js';

/** Queries SearchableListing. `criteria` is `{ bounds, origin, filters }`. */
@Injectable()
@Dependencies(SearchPool)
export class MatchesService {
  constructor(pool) {
    this.pool = pool;
  }

  /** `page` is `{ sort, limit, after? }`. Returns `{ matches, matchCount, isCountCapped }`. */
  async findMatches(criteria, page) {
    const buildQuery = page.sort === 'spread' ? buildSpreadQuery : buildSortedQuery;
    const matches = await this.#runQuery(buildQuery(criteria, page));
    // The count arrives on the rows, and a page past the last match has none.
    if (matches.length === 0 && page.after) {
      return { matches, ...(await this.countMatches(criteria)) };
    }
    return { matches, ...toCount(matches[0]?.sampleSize ?? 0) };
  }

  async countMatches(criteria) {
    const [{ sampleSize }] = await this.#runQuery(buildCountQuery(criteria));
    return toCount(sampleSize);
  }

  // Not a prepared statement: the best index depends on the values.
  async #runQuery({ text, values }) {
    const { rows } = await this.pool.query(text, values);
    return rows;
  }
}

function toCount(sampleSize) {
  return {
    matchCount: Math.min(sampleSize, MAX_MATCH_COUNT),
    isCountCapped: sampleSize > MAX_MATCH_COUNT,
  };
}
