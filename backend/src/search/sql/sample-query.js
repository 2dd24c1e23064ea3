import { MAX_MATCH_COUNT } from '@stowhood/domain/search-rules';
import { Prisma } from '../../database/prisma.service.js';
import { buildFilterCondition } from './filter-condition.js';
import { listIntegers } from './list-integers.js';
import { splitIntoSegments } from './segments.js';

const { join, sql } = Prisma;

export const SAMPLE_SIZE = sql`(SELECT size FROM sample_size)`;
export const IS_SAMPLE_COMPLETE = sql`(SELECT is_complete FROM sample_size)`;

export function unionAll(queries) {
  return join(
    queries.map((query) => sql`(${query})`),
    ' UNION ALL ',
  );
}

/** Naming each one-degree row lets the position index skip what lies north and south of the box. */
export function buildSegmentCondition({ minX, maxX, minY, maxY }) {
  return sql`
    floor(y)::int = ANY(${listIntegers(Math.floor(minY), Math.floor(maxY))})
    AND x BETWEEN ${minX} AND ${maxX} AND y BETWEEN ${minY} AND ${maxY}`;
}

/**
 * The WITH clause that starts every search. `sample` holds the matches in no order and stops at
 * `maxMatchCount` + 1, so that its cost does not grow with the number of matches.
 */
export function buildSampleClause(segments, filterCondition, maxMatchCount = MAX_MATCH_COUNT) {
  const scans = segments.map(
    (segment, segmentIndex) => sql`
      SELECT "listingId", "monthlyPriceCents", x, y, ${segmentIndex}::int AS "segmentIndex"
      FROM "SearchableListing"
      WHERE ${buildSegmentCondition(segment)} AND ${filterCondition}`,
  );
  return sql`
    WITH sample AS MATERIALIZED (${unionAll(scans)} LIMIT ${maxMatchCount + 1}),
    sample_size AS MATERIALIZED (
      SELECT count(*)::int AS size, count(*) <= ${maxMatchCount} AS is_complete FROM sample
    )`;
}

export function buildCountQuery({ bounds, origin, filters }) {
  const segments = splitIntoSegments(bounds, origin);
  return sql`
    ${buildSampleClause(segments, buildFilterCondition(filters))}
    SELECT ${SAMPLE_SIZE} AS "sampleSize"`;
}
