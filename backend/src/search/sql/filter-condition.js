import {
  ACCESS_TYPES,
  ITEM_CATEGORIES,
  SPACE_FEATURES,
  SPACE_TYPES,
} from '@stowhood/domain/listing-options';
import { Prisma } from '../../database/prisma.service.js';
import { computeMinFootprint, listFitConditions } from './fit-conditions.js';
import { listIntegers } from './list-integers.js';

const { join, sql } = Prisma;

// These mirror the sizeClass column.
const SIZE_CLASS_SQ_FT = 50;
const MAX_SIZE_CLASS = 12;

const ALL_FEATURE_MASKS = listIntegers(0, 2 ** SPACE_FEATURES.length - 1);

/**
 * The condition on SearchableListing for `filters`, in which an undefined value matches all.
 * It lists every allowed value of the indexes' leading columns, unfiltered ones too, so that a scan
 * can jump to the box or the price range within each combination of them.
 */
export function buildFilterCondition(filters) {
  const { spaceType = SPACE_TYPES, maxPriceCents, minAreaSqFt, maxAreaSqFt, itemType } = filters;
  const conditions = [
    sql`"spaceType" = ANY(${spaceType})`,
    sql`"sizeClass" = ANY(${listSizeClasses(filters)})`,
    maxPriceCents !== undefined && sql`"monthlyPriceCents" <= ${maxPriceCents}`,
    minAreaSqFt !== undefined && sql`"areaSqFt" >= ${minAreaSqFt}`,
    maxAreaSqFt !== undefined && sql`"areaSqFt" <= ${maxAreaSqFt}`,
    itemType !== undefined && sql`"itemMask" & ${toBitMask([itemType], ITEM_CATEGORIES)} <> 0`,
    ...listFitConditions(filters),
    ...listAttributeConditions(filters),
  ];
  return join(conditions.filter(Boolean), ' AND ');
}

function listSizeClasses(filters) {
  const minAreaSqFt = Math.max(filters.minAreaSqFt ?? 0, computeMinFootprint(filters));
  const minSizeClass = Math.min(Math.floor(minAreaSqFt / SIZE_CLASS_SQ_FT), MAX_SIZE_CLASS);
  return listIntegers(minSizeClass, MAX_SIZE_CLASS);
}

export function hasAttributeFilter({ spaceType, accessType, climateControlled, features }) {
  return [spaceType, accessType, climateControlled, features].some((value) => value !== undefined);
}

function listAttributeConditions(filters) {
  if (!hasAttributeFilter(filters)) return [];

  const { accessType, climateControlled, features } = filters;
  const requiredMask = toBitMask(features ?? [], SPACE_FEATURES);
  const featureMasks = ALL_FEATURE_MASKS.filter((mask) => (mask & requiredMask) === requiredMask);
  const climateValues = climateControlled === undefined ? [false, true] : [climateControlled];
  return [
    sql`"accessType" = ANY(${accessType ?? ACCESS_TYPES})`,
    sql`"climateControlled" = ANY(${climateValues})`,
    sql`"featureMask" = ANY(${featureMasks})`,
  ];
}

function toBitMask(values, enumValues) {
  return values.reduce((mask, value) => mask | (1 << enumValues.indexOf(value)), 0);
}
