import { getBoundsCenter } from '@stowhood/domain/geo';
import { ValidationError } from '../http/api-errors.js';

/** Turns a SearchFiltersDto into `{ bounds, origin, filters }`. */
export function readCriteria({ bbox, lat, lng, ...filters }) {
  if ((lat === undefined) !== (lng === undefined)) {
    const missingName = lat === undefined ? 'lat' : 'lng';
    throw new ValidationError({ [missingName]: 'lat and lng must be given together.' });
  }
  const [west, south, east, north] = bbox;
  const bounds = { west, south, east, north };
  return { bounds, filters, origin: lat === undefined ? getBoundsCenter(bounds) : { lat, lng } };
}
