import { getLongitudeSpan } from '@stowhood/domain/geo';
import { hasAttributeFilter } from './filter-condition.js';

const MAX_SMALL_BOX_DEGREES = 0.5;

/**
 * Whether the position index is the right one whatever the values are, so that a cached plan serves.
 * Otherwise the attributes index or, in a large box, the price index may read far fewer rows.
 */
export function canReusePlan({ bounds, filters }, sort) {
  if (hasAttributeFilter(filters)) return false;
  const usesPrice = sort === 'price' || filters.maxPriceCents !== undefined;
  const boxDegrees = Math.max(getLongitudeSpan(bounds), bounds.north - bounds.south);
  return !usesPrice || boxDegrees <= MAX_SMALL_BOX_DEGREES;
}
