import { BOOKING_RULES } from '@stowhood/domain/booking-rules';
import { COORDINATE_RULES } from '@stowhood/domain/geo';
import {
  ACCESS_TYPES,
  ITEM_CATEGORIES,
  SPACE_FEATURES,
  SPACE_TYPES,
} from '@stowhood/domain/listing-options';
import { SEARCH_RULES, SEARCH_SORTS } from '@stowhood/domain/search-rules';
import {
  BooleanField,
  EnumField,
  EnumListField,
  NumberField,
  TextField,
} from '../../http/dto-fields.js';
import { BoundsField } from './bounds-field.js';

const OPTIONAL = { optional: true, fromQuery: true };
const ORIGIN = {
  ...OPTIONAL,
  description: 'Where distances start. Defaults to the center of bbox.',
};

export class SearchFiltersDto {
  @BoundsField()
  bbox;

  @NumberField(COORDINATE_RULES.lat, ORIGIN)
  lat;

  @NumberField(COORDINATE_RULES.lng, ORIGIN)
  lng;

  @EnumListField(SPACE_TYPES, { ...OPTIONAL, description: 'Any of these.' })
  spaceType;

  @EnumListField(ACCESS_TYPES, { ...OPTIONAL, description: 'Any of these.' })
  accessType;

  @EnumListField(SPACE_FEATURES, { ...OPTIONAL, description: 'All of these.' })
  features;

  @BooleanField(OPTIONAL)
  climateControlled;

  @NumberField(SEARCH_RULES.areaSqFt, OPTIONAL)
  minAreaSqFt;

  @NumberField(SEARCH_RULES.maxPriceCents, OPTIONAL)
  maxPriceCents;

  @EnumField(ITEM_CATEGORIES, OPTIONAL)
  itemType;

  @NumberField(BOOKING_RULES.itemLengthFt, OPTIONAL)
  itemLengthFt;

  @NumberField(BOOKING_RULES.itemWidthFt, OPTIONAL)
  itemWidthFt;

  @NumberField(BOOKING_RULES.itemHeightFt, OPTIONAL)
  itemHeightFt;

  @NumberField(BOOKING_RULES.itemAreaSqFt, OPTIONAL)
  itemAreaSqFt;
}

export class SearchQueryDto extends SearchFiltersDto {
  @EnumField(SEARCH_SORTS, { ...OPTIONAL, description: 'Defaults to distance.' })
  sort;

  @TextField({ label: 'cursor', maxLength: 200 }, OPTIONAL)
  cursor;
}
