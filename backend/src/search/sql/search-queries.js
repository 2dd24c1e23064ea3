import { MAX_MATCH_COUNT } from '@stowhood/domain/search-rules';
import { Prisma } from '../../database/prisma.service.js';
import { buildSampleClause, SAMPLE_SIZE } from './sample-clause.js';
import { splitIntoSegments } from './segments.js';
import { buildSortedQuery } from './sorted-query.js';
import { buildSpreadQuery } from './spread-query.js';

const { sql } = Prisma;

/**
 * Selects a page as one row of parallel JSON arrays, which the driver reads faster than 50 rows.
 * A scalar subquery for the card, unlike a join, keeps the order.
 */
export function buildPageQuery({ bounds, origin, filters }, page) {
  const segments = splitIntoSegments(bounds, origin);
  const buildMatchQuery = page.sort === 'spread' ? buildSpreadQuery : buildSortedQuery;
  return sql`
    ${buildSampleClause(segments, filters, MAX_MATCH_COUNT)}
    SELECT
      ${SAMPLE_SIZE} AS "sampleSize",
      json_agg("listingId") AS "listingIds",
      json_agg("sortKey") AS "sortKeys",
      json_agg((SELECT fields FROM "ListingCard" WHERE "listingId" = page."listingId")) AS cards
    FROM (${buildMatchQuery(segments, filters, page)}) page`;
}

export function buildNearestQuery({ bounds, origin, filters }, limit) {
  const segments = splitIntoSegments(bounds, origin);
  return sql`
    ${buildSampleClause(segments, filters, limit)}
    ${buildSortedQuery(segments, filters, { sort: 'distance', limit })}`;
}

export function buildCountQuery({ bounds, origin, filters }) {
  return sql`
    ${buildSampleClause(splitIntoSegments(bounds, origin), filters, MAX_MATCH_COUNT)}
    SELECT ${SAMPLE_SIZE} AS "sampleSize"`;
}
