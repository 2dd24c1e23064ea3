import { COORDINATE_RULES } from '@stowhood/domain/geo';
import { NumberField, TextField } from '../../http/dto-fields.js';

const CENTER_OPTIONS = { optional: true, fromQuery: true, description: 'The map’s center' };

export class GeocodeQueryDto {
  @TextField({ label: 'Search text', minLength: 1, maxLength: 200 })
  q;

  @NumberField(COORDINATE_RULES.lat, CENTER_OPTIONS)
  lat;

  @NumberField(COORDINATE_RULES.lng, CENTER_OPTIONS)
  lng;
}
