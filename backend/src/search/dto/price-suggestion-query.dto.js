import { COORDINATE_RULES } from '@stowhood/domain/geo';
import { SPACE_TYPES } from '@stowhood/domain/listing-options';
import { SEARCH_RULES } from '@stowhood/domain/search-rules';
import { EnumField, NumberField } from '../../http/dto-fields.js';

export class PriceSuggestionQueryDto {
  @NumberField(COORDINATE_RULES.lat, { fromQuery: true })
  lat;

  @NumberField(COORDINATE_RULES.lng, { fromQuery: true })
  lng;

  @EnumField(SPACE_TYPES)
  spaceType;

  @NumberField(SEARCH_RULES.areaSqFt, { fromQuery: true })
  areaSqFt;
}
