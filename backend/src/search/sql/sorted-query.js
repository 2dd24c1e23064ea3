import { Prisma } from '../../database/prisma.service.js';
import { buildFilterCondition } from './filter-condition.js';
import { buildPriceBandSeries, buildPriceIndexCondition } from './index-conditions.js';
import { buildSegmentCondition, IS_SAMPLE_COMPLETE, unionAll } from './sample-clause.js';
import { formatBox, formatPoint } from './segments.js';

const { sql } = Prisma;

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
export function buildSortedQuery(segments, filters, { sort, after, limit }) {
  const { buildSampleKey, buildIndexWalk } = SORTS[sort];

  const candidates = segments.flatMap((segment, segmentIndex) => [
    sql`
      SELECT "listingId", "monthlyPriceCents", ${buildSampleKey(segment)} AS "sortKey"
      FROM sample
      WHERE ${IS_SAMPLE_COMPLETE} AND "segmentIndex" = ${segmentIndex}
        AND ${buildKeysetCondition(buildSampleKey(segment), after)}`,
    sql`
      SELECT * FROM (${buildIndexWalk(segment, filters, { after, limit })}) walk
      WHERE NOT ${IS_SAMPLE_COMPLETE}`,
  ]);

  return sql`
    SELECT * FROM (${unionAll(candidates)}) candidate
    ORDER BY "sortKey", "listingId"
    LIMIT ${limit}`;
}

function buildDistance({ origin }) {
  return sql`point(x, y) <-> ${formatPoint(origin)}::point`;
}

// The index cannot break ties by id, and the listings at one house share a point: hence WITH TIES.
function buildNearestFirstWalk(segment, filters, { after, limit }) {
  const distance = buildDistance(segment);
  return sql`
    SELECT "listingId", "monthlyPriceCents", ${distance} AS "sortKey"
    FROM "SearchableListing"
    WHERE point(x, y) <@ ${formatBox(segment)}::box
      AND ${buildFilterCondition(filters)} AND ${buildKeysetCondition(distance, after)}
    ORDER BY "sortKey"
    FETCH FIRST ${limit} ROWS WITH TIES`;
}

// Reads one price band after another, until a band completes the page. In each band the index seeks
// to the sizes, types and longitudes that can match, so a search for garages skips the cheaper closets.
function buildCheapestFirstWalk(segment, filters, { after, limit }) {
  return sql`
    SELECT "listingId", "monthlyPriceCents", "monthlyPriceCents" AS "sortKey"
    FROM ${buildPriceBandSeries(after?.sortKey ?? 0, filters)} WITH ORDINALITY band(number, rank),
    LATERAL (
      SELECT "listingId", "monthlyPriceCents"
      FROM "SearchableListing"
      WHERE ${buildPriceIndexCondition(sql`band.number`, filters)}
        AND ${buildSegmentCondition(segment)} AND ${buildFilterCondition(filters)}
        AND ${buildKeysetCondition(sql`"monthlyPriceCents"`, after)}
      OFFSET 0 -- Keeps the planner from flattening this into a join that reads every match.
    ) in_band
    ORDER BY band.rank
    FETCH FIRST ${limit} ROWS WITH TIES`;
}

function buildKeysetCondition(sortKey, after) {
  if (!after) return sql`TRUE`;
  return sql`(${sortKey}, "listingId") > (${after.sortKey}, ${after.listingId}::uuid)`;
}
