import { Prisma } from '../../database/prisma.service.js';
import { buildSortedQuery } from './sorted-query.js';
import { buildSpreadQuery } from './spread-query.js';

const { sql } = Prisma;

export function buildPageQuery(criteria, page) {
  const buildQuery = page.sort === 'spread' ? buildSpreadQuery : buildSortedQuery;
  return buildQuery(criteria, page);
}

// A scalar subquery, unlike a join, keeps the rows in the order of `pageQuery`.
export function addCardFields(pageQuery) {
  return sql`
    SELECT page.*, (SELECT fields FROM "ListingCard" WHERE "listingId" = page."listingId")
    FROM (${pageQuery}) page`;
}
