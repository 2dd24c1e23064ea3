import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidQuery } from '../http/parameters.js';
import { PriceSuggestionQueryDto } from './dto/price-suggestion-query.dto.js';
import { SearchFiltersDto, SearchQueryDto } from './dto/search-query.dto.js';
import { HostListingsService } from './host-listings.service.js';
import { PriceSuggestionService } from './price-suggestion.service.js';
import { SearchSuggestionsService } from './search-suggestions.service.js';
import { SearchService } from './search.service.js';

@Controller()
@Dependencies(SearchService, SearchSuggestionsService, PriceSuggestionService, HostListingsService)
export class SearchController {
  constructor(search, suggestions, priceSuggestion, hostListings) {
    this.search = search;
    this.suggestions = suggestions;
    this.priceSuggestion = priceSuggestion;
    this.hostListings = hostListings;
  }

  @Get('listings')
  @ApiOperation({ summary: 'Search the available listings in a box, 50 at a time' })
  @Bind(ValidQuery(SearchQueryDto))
  searchListings(query) {
    return this.search.searchListings(query);
  }

  @Get('search/summary')
  @ApiOperation({ summary: 'Count the matches of a search, with a histogram of their prices' })
  @Bind(ValidQuery(SearchFiltersDto))
  summarizeMatches(query) {
    return this.search.summarizeMatches(query);
  }

  @Get('search/suggestions')
  @ApiOperation({ summary: 'For an empty search, find the nearest match and the filters to drop' })
  @Bind(ValidQuery(SearchFiltersDto))
  suggestAlternatives(query) {
    return this.suggestions.suggestAlternatives(query);
  }

  @Get('price-suggestion')
  @ApiOperation({ summary: 'Get what similar spaces nearby ask' })
  @Bind(CurrentUser(), ValidQuery(PriceSuggestionQueryDto))
  suggestPrice(user, query) {
    return this.priceSuggestion.suggestPrice(user.id, query);
  }

  @Get('users/:id/listings')
  @ApiOperation({ summary: 'List the cards of a host’s available listings' })
  @Bind(IdParam(), ValidQuery(PageQueryDto))
  listHostCards(hostId, { cursor }) {
    return this.hostListings.listHostCards(hostId, cursor);
  }
}
