import { Prisma } from '../../database/prisma.service.js';
import { buildSortedQuery } from './sorted-query.js';
import { buildSpreadQuery } from './spread-query.js';

const { sql } = Prisma;

/** Selects a page of matches with their cards. A scalar subquery, unlike a join, keeps the order. */
export function buildPageQuery(criteria, page) {
  const buildMatchQuery = page.sort === 'spread' ? buildSpreadQuery : buildSortedQuery;
  return sql`
    SELECT page.*, (SELECT fields FROM "ListingCard" WHERE "listingId" = page."listingId")
    FROM (${buildMatchQuery(criteria, page)}) page`;
}
