import { ITEM_CATEGORIES, SPACE_FEATURES } from '@stowhood/domain/listing-options';
import { SEARCH_RULES } from '@stowhood/domain/search-rules';
import { Prisma } from '../../database/prisma.service.js';

const { sql } = Prisma;

/**
 * The condition on SearchableListing for `filters`. Its text is the same for all of them, so that
 * they share a prepared statement: an undefined filter binds NULL, which IS NOT FALSE accepts.
 * The item's dimensions exclude the spaces for which `assessFit` gives too_big.
 */
export function buildFilterCondition(filters) {
  const featureMask = toBitMask(filters.features ?? [], SPACE_FEATURES);
  const itemMask = filters.itemType && toBitMask([filters.itemType], ITEM_CATEGORIES);
  return sql`
    "monthlyPriceCents" <= ${getMaxPriceCents(filters)} AND "areaSqFt" >= ${computeMinArea(filters)}
    AND (
      "spaceType" = ANY(${filters.spaceType})
      AND "itemMask" & ${itemMask} <> 0
      AND "climateControlled" = ${filters.climateControlled}
      AND "featureMask" & ${featureMask} = ${featureMask}
      AND "lengthFt" >= ${filters.itemLengthFt}
      AND "accessType" = ANY(${filters.accessType})
      AND "areaSqFt" <= ${filters.maxAreaSqFt}
      AND least("widthFt", "entranceWidthFt") >= ${filters.itemWidthFt}
      AND least("heightFt", "entranceHeightFt") >= ${filters.itemHeightFt}
    ) IS NOT FALSE`;
}

export function getMaxPriceCents({ maxPriceCents = SEARCH_RULES.maxPriceCents.max }) {
  return maxPriceCents;
}

/** No space with a smaller area passes `filters`. */
export function computeMinArea(filters) {
  const { minAreaSqFt = 0, itemAreaSqFt = 0, itemLengthFt = 0, itemWidthFt = 0 } = filters;
  return Math.max(minAreaSqFt, itemAreaSqFt, Math.floor(itemLengthFt * itemWidthFt));
}

export function toBitMask(values, enumValues) {
  return values.reduce((mask, value) => mask | (1 << enumValues.indexOf(value)), 0);
}
