import { LISTING_RULES } from '@stowhood/domain/listing-rules';
import { Prisma } from '../../database/prisma.service.js';
import { buildFilterCondition } from './filter-condition.js';
import {
  buildSampleClause,
  buildSegmentCondition,
  IS_SAMPLE_COMPLETE,
  SAMPLE_SIZE,
  unionAll,
} from './sample-query.js';
import { formatBox, formatPoint, splitIntoSegments } from './segments.js';

const { sql } = Prisma;

const MIN_BAND_END_CENTS = 1600;
const BAND_GROWTH = 1.25;

// For each sort: its key on a row of the sample, and the index walk that yields rows in its order.
const SORTS = {
  distance: {
    buildSampleKey: buildDistance,
    buildIndexWalk: buildNearestFirstWalk,
  },
  price: {
    buildSampleKey: () => sql`"monthlyPriceCents"`,
    buildIndexWalk: buildCheapestFirstWalk,
  },
};

/**
 * Selects the first `limit` matches in `sort` order that come `after` `{ sortKey, listingId }`.
 * A complete sample is sorted. Otherwise matches are plentiful, and an index walk soon meets enough.
 */
export function buildSortedQuery(
  { bounds, origin, filters },
  { sort, after, limit, maxMatchCount },
) {
  const { buildSampleKey, buildIndexWalk } = SORTS[sort];
  const segments = splitIntoSegments(bounds, origin);
  const filterCondition = buildFilterCondition(filters);

  const candidates = segments.flatMap((segment, segmentIndex) => [
    sql`
      SELECT "listingId", "monthlyPriceCents", ${buildSampleKey(segment)} AS "sortKey"
      FROM sample
      WHERE ${IS_SAMPLE_COMPLETE} AND "segmentIndex" = ${segmentIndex}
        AND ${buildKeysetCondition(buildSampleKey(segment), after)}`,
    sql`
      SELECT * FROM (${buildIndexWalk(segment, filterCondition, { after, limit })}) walk
      WHERE NOT ${IS_SAMPLE_COMPLETE}`,
  ]);

  return sql`
    ${buildSampleClause(segments, filterCondition, maxMatchCount)}
    SELECT candidate.*, ${SAMPLE_SIZE} AS "sampleSize"
    FROM (${unionAll(candidates)}) candidate
    ORDER BY "sortKey", "listingId"
    LIMIT ${limit}`;
}

function buildDistance({ origin }) {
  return sql`point(x, y) <-> ${formatPoint(origin)}::point`;
}

// The index cannot break ties by id, and the listings at one house share a point: hence WITH TIES.
function buildNearestFirstWalk(segment, filterCondition, { after, limit }) {
  const distance = buildDistance(segment);
  return sql`
    SELECT "listingId", "monthlyPriceCents", ${distance} AS "sortKey"
    FROM "SearchableListing"
    WHERE point(x, y) <@ ${formatBox(segment)}::box
      AND ${filterCondition} AND ${buildKeysetCondition(distance, after)}
    ORDER BY "sortKey"
    FETCH FIRST ${limit} ROWS WITH TIES`;
}

// Reads one price band after another, until a band completes the page. In each band the index skips
// to the sizes and types that can match, so a search for garages never scans the cheaper closets.
function buildCheapestFirstWalk(segment, filterCondition, { after, limit }) {
  const edges = listPriceBandEdges(after?.sortKey ?? 0);
  return sql`
    SELECT "listingId", "monthlyPriceCents", "monthlyPriceCents" AS "sortKey"
    FROM unnest(${edges.slice(0, -1)}::int[], ${edges.slice(1)}::int[])
      WITH ORDINALITY band(low, high, number),
    LATERAL (
      SELECT "listingId", "monthlyPriceCents"
      FROM "SearchableListing"
      WHERE "monthlyPriceCents" >= band.low AND "monthlyPriceCents" < band.high
        AND ${buildSegmentCondition(segment)} AND ${filterCondition}
        AND ${buildKeysetCondition(sql`"monthlyPriceCents"`, after)}
      OFFSET 0 -- Keeps the planner from flattening this into a join that reads every match.
    ) in_band
    ORDER BY band.number
    FETCH FIRST ${limit} ROWS WITH TIES`;
}

function listPriceBandEdges(minPriceCents) {
  const edges = [minPriceCents];
  while (edges.at(-1) <= LISTING_RULES.monthlyPriceCents.max) {
    edges.push(Math.max(MIN_BAND_END_CENTS, Math.ceil(edges.at(-1) * BAND_GROWTH)));
  }
  return edges;
}

function buildKeysetCondition(sortKey, after) {
  if (!after) return sql`TRUE`;
  return sql`(${sortKey}, "listingId") > (${after.sortKey}, ${after.listingId}::uuid)`;
}
