/**
 * Each btree index on SearchableListing has its own leading columns, followed by x. A condition that
 * lists their allowed values makes PostgreSQL use that index, and seek to the box in each combination.
 */
import { ACCESS_TYPES, SPACE_FEATURES, SPACE_TYPES } from '@stowhood/domain/listing-options';
import { Prisma } from '../../database/prisma.service.js';
import { computeMinArea, getMaxPriceCents, toBitMask } from './filter-condition.js';
import { listIntegers } from './list-integers.js';
import { computeTotalWidth } from './segments.js';

const { sql } = Prisma;

// These mirror the sizeClass column.
const SIZE_CLASS_SQ_FT = 50;
const MAX_SIZE_CLASS = 12;

const ALL_FEATURE_MASKS = listIntegers(0, 2 ** SPACE_FEATURES.length - 1);
const UNFILTERED_COMBINATION_COUNT = countAttributeCombinations({});

// Each combination costs a seek, which pays off only in a box wide enough to hold many listings.
const MAX_COMBINATIONS_PER_DEGREE = 500;
const MIN_PRICE_INDEX_DEGREES = 2;

// Each of these limits excludes most listings.
const SELECTIVE_COMBINATION_COUNT = UNFILTERED_COMBINATION_COUNT / 4;
const SELECTIVE_MIN_AREA_SQ_FT = 250;
const SELECTIVE_MAX_PRICE_CENTS = 5000;

/**
 * Selects the index in which the matches are likely to lie among the fewest other entries. All
 * `segments` share it, because each mix of indexes would be another prepared statement.
 */
export function selectIndexName(segments, filters) {
  const widthDegrees = computeTotalWidth(segments);
  if (shouldUseAttributesIndex(filters, widthDegrees)) return 'attributes';
  return shouldUsePriceIndex(filters, widthDegrees) ? 'price' : 'position';
}

export function buildIndexCondition(indexName, segment, filters) {
  if (indexName === 'attributes') return buildAttributesIndexCondition(filters);
  if (indexName === 'position') return buildPositionIndexCondition(segment, filters);
  const anyBand = sql`ANY(ARRAY(SELECT ${buildPriceBandSeries(0, filters)}))`;
  return buildPriceIndexCondition(anyBand, filters);
}

function shouldUseAttributesIndex(filters, widthDegrees) {
  const combinationCount = countAttributeCombinations(filters);
  if (combinationCount === UNFILTERED_COMBINATION_COUNT) return false;
  if (combinationCount > MAX_COMBINATIONS_PER_DEGREE * widthDegrees) return false;

  const isSizeOrPriceSelective =
    computeMinArea(filters) >= SELECTIVE_MIN_AREA_SQ_FT ||
    getMaxPriceCents(filters) <= SELECTIVE_MAX_PRICE_CENTS;
  return combinationCount <= SELECTIVE_COMBINATION_COUNT || !isSizeOrPriceSelective;
}

function shouldUsePriceIndex({ spaceType, maxPriceCents }, widthDegrees) {
  const hasTypeOrPrice = spaceType !== undefined || maxPriceCents !== undefined;
  return hasTypeOrPrice && widthDegrees >= MIN_PRICE_INDEX_DEGREES;
}

export function buildPriceBandSeries(minPriceCents, filters) {
  return sql`
    generate_series(to_price_band(${minPriceCents}), to_price_band(${getMaxPriceCents(filters)}))`;
}

export function buildPriceIndexCondition(band, filters) {
  return sql`
    to_price_band("monthlyPriceCents") = ${band}
    AND "sizeClass" = ANY(${listSizeClasses(filters)})
    AND "spaceType" = ANY(${filters.spaceType ?? SPACE_TYPES})`;
}

function buildPositionIndexCondition({ minY, maxY }, filters) {
  return sql`
    "sizeClass" = ANY(${listSizeClasses(filters)})
    AND floor(y)::int = ANY(${listIntegers(Math.floor(minY), Math.floor(maxY))})`;
}

function buildAttributesIndexCondition(filters) {
  const [spaceTypes, accessTypes, climateValues, featureMasks] = listAttributeValues(filters);
  return sql`
    "spaceType" = ANY(${spaceTypes}) AND "accessType" = ANY(${accessTypes})
    AND "climateControlled" = ANY(${climateValues}) AND "featureMask" = ANY(${featureMasks})`;
}

function countAttributeCombinations(filters) {
  return listAttributeValues(filters).reduce((count, values) => count * values.length, 1);
}

function listAttributeValues({ spaceType, accessType, climateControlled, features = [] }) {
  const requiredMask = toBitMask(features, SPACE_FEATURES);
  return [
    spaceType ?? SPACE_TYPES,
    accessType ?? ACCESS_TYPES,
    climateControlled === undefined ? [false, true] : [climateControlled],
    ALL_FEATURE_MASKS.filter((mask) => (mask & requiredMask) === requiredMask),
  ];
}

function listSizeClasses(filters) {
  const minSizeClass = Math.floor(computeMinArea(filters) / SIZE_CLASS_SQ_FT);
  return listIntegers(Math.min(minSizeClass, MAX_SIZE_CLASS), MAX_SIZE_CLASS);
}
