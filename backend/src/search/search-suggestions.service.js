import { Dependencies, Injectable } from '@nestjs/common';
import { PARAMETERS_BY_FILTER } from '@stowhood/domain/search-rules';
import { ListingCardMapper } from './listing-card.mapper.js';
import { MatchesService } from './matches.service.js';
import { readCriteria } from './search-criteria.js';

const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };

@Injectable()
@Dependencies(MatchesService, ListingCardMapper)
export class SearchSuggestionsService {
  constructor(matches, cardMapper) {
    this.matches = matches;
    this.cardMapper = cardMapper;
  }

  async suggestAlternatives(query) {
    const criteria = readCriteria(query);
    const [nearestMatch, droppableFilters] = await Promise.all([
      this.#findNearestMatch(criteria),
      this.#listDroppableFilters(criteria),
    ]);
    return { nearestMatch, droppableFilters };
  }

  async #findNearestMatch(criteria) {
    const { matches } = await this.matches.findPage(
      { ...criteria, bounds: WORLD_BOUNDS },
      { sort: 'distance', limit: 1 },
    );
    return matches.length > 0 ? this.cardMapper.toCard(matches[0]) : null;
  }

  /** The filters whose removal alone gives matches in the box, most matches first. */
  async #listDroppableFilters({ filters, ...area }) {
    const options = [];
    for (const [filter, parameters] of Object.entries(PARAMETERS_BY_FILTER)) {
      if (parameters.every((name) => filters[name] === undefined)) continue;
      const otherFilters = Object.entries(filters).filter(([name]) => !parameters.includes(name));
      const criteria = { ...area, filters: Object.fromEntries(otherFilters) };
      options.push({ filter, ...(await this.matches.countMatches(criteria)) });
    }
    return options
      .filter(({ matchCount }) => matchCount > 0)
      .sort((first, second) => second.matchCount - first.matchCount);
  }
}
