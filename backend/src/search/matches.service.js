import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_MATCH_COUNT } from '@stowhood/domain/search-rules';
import { SearchPool } from './search-pool.js';
import { addCardFields, buildPageQuery } from './sql/page-query.js';
import { buildCountQuery } from './sql/sample-query.js';

/** Queries SearchableListing. `criteria` is `{ bounds, origin, filters }`. */
@Injectable()
@Dependencies(SearchPool)
export class MatchesService {
  constructor(pool) {
    this.pool = pool;
  }

  /** `page` is `{ sort, limit, after? }`. Returns `{ matches, matchCount, isCountCapped }`. */
  findMatches(criteria, page) {
    return this.#findPage(buildPageQuery(criteria, page), criteria, page);
  }

  /** Like `findMatches`, and each match also has the `fields` of its ListingCard. */
  findMatchesWithCards(criteria, page) {
    return this.#findPage(addCardFields(buildPageQuery(criteria, page)), criteria, page);
  }

  async countMatches(criteria) {
    const [{ sampleSize }] = await this.#runQuery(buildCountQuery(criteria));
    return toCount(sampleSize);
  }

  async #findPage(pageQuery, criteria, { after }) {
    const matches = await this.#runQuery(pageQuery);
    // The count arrives on the rows, and a page past the last match has none.
    if (matches.length === 0 && after) return { matches, ...(await this.countMatches(criteria)) };
    return { matches, ...toCount(matches[0]?.sampleSize ?? 0) };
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
