import { Prisma } from '../../database/prisma.service.js';
import { buildFilterCondition } from './filter-condition.js';
import { buildIndexCondition, selectIndexName } from './index-conditions.js';

const { join, sql } = Prisma;

export const SAMPLE_SIZE = sql`(SELECT size FROM sample_size)`;
export const IS_SAMPLE_COMPLETE = sql`(SELECT is_complete FROM sample_size)`;

export function unionAll(queries) {
  return join(
    queries.map((query) => sql`(${query})`),
    ' UNION ALL ',
  );
}

export function buildSegmentCondition({ minX, maxX, minY, maxY }) {
  return sql`x BETWEEN ${minX} AND ${maxX} AND y BETWEEN ${minY} AND ${maxY}`;
}

/**
 * The WITH clause that starts every search. `sample` holds the matches in index order and stops at
 * `maxMatchCount` + 1, so that its cost does not grow with the number of matches.
 */
export function buildSampleClause(segments, filters, maxMatchCount) {
  const indexName = selectIndexName(segments, filters);
  const scans = segments.map(
    (segment, segmentIndex) => sql`
      SELECT "listingId", "monthlyPriceCents", x, y, ${segmentIndex}::int AS "segmentIndex"
      FROM "SearchableListing"
      WHERE ${buildIndexCondition(indexName, segment, filters)}
        AND ${buildSegmentCondition(segment)} AND ${buildFilterCondition(filters)}`,
  );
  return sql`
    WITH sample AS MATERIALIZED (${unionAll(scans)} LIMIT ${maxMatchCount + 1}),
    sample_size AS MATERIALIZED (
      SELECT count(*)::int AS size, count(*) <= ${maxMatchCount} AS is_complete FROM sample
    )`;
}
