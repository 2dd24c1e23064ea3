import { Prisma } from '../../database/prisma.service.js';
import { buildFilterCondition } from './filter-condition.js';
import { IS_SAMPLE_COMPLETE, unionAll } from './sample-clause.js';
import { formatBox } from './segments.js';
import { buildCellsQuery, chooseCellSize } from './spread-grid.js';

const { sql } = Prisma;

const PROBE_LIMIT = 2;

/**
 * Selects `limit` matches spread over the box: one from each occupied grid cell, then a second from
 * each, and so on. An incomplete sample may miss cells and favors one size or price, so an index
 * probe in every cell adds matches that rank ahead of it.
 * Version 7 UUIDs sort by creation time, so a new listing gets a pin, and pins stay fixed on a pan.
 */
export function buildSpreadQuery(segments, filters, { limit }) {
  const cellSize = chooseCellSize(segments);
  const sources = [
    sql`SELECT "listingId", x, y, FALSE AS is_probed FROM sample`,
    ...segments.map((segment) => buildProbeQuery(segment, filters, cellSize)),
  ];
  return sql`
    SELECT "listingId", row_number() OVER (
      PARTITION BY floor(x / ${cellSize})::int, floor(y / ${cellSize})::int
      ORDER BY bool_or(is_probed) DESC, "listingId" DESC
    ) AS "sortKey"
    FROM (${unionAll(sources)}) candidate
    GROUP BY "listingId", x, y
    ORDER BY "sortKey", "listingId" DESC
    LIMIT ${limit}`;
}

function buildProbeQuery(segment, filters, cellSize) {
  return sql`
    SELECT probe.*, TRUE
    FROM (${buildCellsQuery(segment, cellSize)}) cell,
    LATERAL (
      SELECT "listingId", x, y
      FROM "SearchableListing"
      WHERE point(x, y) <@ cell.area AND point(x, y) <@ ${formatBox(segment)}::box
        AND ${buildFilterCondition(filters)}
      ORDER BY point(x, y) <-> cell.anchor
      LIMIT ${PROBE_LIMIT}
    ) probe
    WHERE NOT ${IS_SAMPLE_COMPLETE}`;
}
