import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_MATCH_COUNT, SEARCH_PAGE_SIZE } from '@stowhood/domain/search-rules';
import { ListingCardMapper } from './listing-card.mapper.js';
import { MatchesService } from './matches.service.js';
import { buildPriceHistogram } from './price-statistics.js';
import { readCriteria } from './search-criteria.js';
import { decodeCursor, encodeCursor } from './search-cursor.js';

@Injectable()
@Dependencies(MatchesService, ListingCardMapper)
export class SearchService {
  constructor(matches, cardMapper) {
    this.matches = matches;
    this.cardMapper = cardMapper;
  }

  async searchListings({ sort = 'distance', cursor, ...query }) {
    const isPaged = sort !== 'spread';
    const { matches, ...count } = await this.matches.findPage(readCriteria(query), {
      sort,
      after: cursor ? decodeCursor(sort, cursor) : undefined,
      limit: isPaged ? SEARCH_PAGE_SIZE + 1 : SEARCH_PAGE_SIZE,
    });

    const page = matches.slice(0, SEARCH_PAGE_SIZE);
    return {
      items: page.map((match) => this.cardMapper.toCard(match)),
      nextCursor: matches.length > page.length ? encodeCursor(sort, page.at(-1)) : null,
      ...count,
    };
  }

  /** The histogram ignores `maxPriceCents`, and covers the nearest matches when they are capped. */
  async summarizeMatches(query) {
    const anyPriceCriteria = readCriteria({ ...query, maxPriceCents: undefined });
    const [count, matches] = await Promise.all([
      this.matches.countMatches(readCriteria(query)),
      this.matches.findNearestPrices(anyPriceCriteria, MAX_MATCH_COUNT),
    ]);
    const prices = matches.map(({ monthlyPriceCents }) => monthlyPriceCents);
    return { ...count, priceHistogram: buildPriceHistogram(prices) };
  }
}
