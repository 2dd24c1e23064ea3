import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.js';
import { HostListingsService } from './host-listings.service.js';
import { ListingCardMapper } from './listing-card.mapper.js';
import { MatchesService } from './matches.service.js';
import { PriceSuggestionService } from './price-suggestion.service.js';
import { SavedSpacesController } from './saved-spaces.controller.js';
import { SavedSpacesService } from './saved-spaces.service.js';
import { SearchPool } from './search-pool.js';
import { SearchSuggestionsService } from './search-suggestions.service.js';
import { SearchController } from './search.controller.js';
import { SearchService } from './search.service.js';

@Module({
  imports: [PhotosModule],
  controllers: [SavedSpacesController, SearchController],
  providers: [
    HostListingsService,
    ListingCardMapper,
    MatchesService,
    PriceSuggestionService,
    SavedSpacesService,
    SearchPool,
    SearchService,
    SearchSuggestionsService,
  ],
})
export class SearchModule {}
