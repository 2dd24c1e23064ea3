import { Prisma } from '../../database/prisma.service.js';
import { buildFilterCondition } from './filter-condition.js';
import { buildSampleClause, IS_SAMPLE_COMPLETE, SAMPLE_SIZE } from './sample-query.js';
import { formatBox, formatPoint, splitIntoSegments } from './segments.js';
import { chooseCellSize, listCells } from './spread-grid.js';

const { sql } = Prisma;

const PROBE_LIMIT = 2;

/**
 * Selects `limit` matches spread over the box: one from each occupied grid cell, then a second from
 * each, and so on. An incomplete sample may miss cells, so an index probe in every cell adds to it.
 * Version 7 UUIDs sort by creation time, so a new listing gets a pin, and pins stay fixed on a pan.
 */
export function buildSpreadQuery({ bounds, origin, filters }, { limit }) {
  const segments = splitIntoSegments(bounds, origin);
  const filterCondition = buildFilterCondition(filters);
  const cellSize = chooseCellSize(segments);
  const cells = segments.flatMap((segment) => listCells(segment, cellSize));
  const cellBoxes = cells.map(formatBox);
  const cellAnchors = cells.map(({ anchor }) => formatPoint(anchor));

  return sql`
    ${buildSampleClause(segments, filterCondition)},
    candidate AS (
      SELECT "listingId", x, y FROM sample
      UNION
      SELECT probe.*
      FROM unnest(${cellBoxes}::text[]::box[], ${cellAnchors}::point[]) cell(area, anchor),
      LATERAL (
        SELECT "listingId", x, y
        FROM "SearchableListing"
        WHERE point(x, y) <@ cell.area AND ${filterCondition}
        ORDER BY point(x, y) <-> cell.anchor
        LIMIT ${PROBE_LIMIT}
      ) probe
      WHERE NOT ${IS_SAMPLE_COMPLETE}
    )
    SELECT "listingId", ${SAMPLE_SIZE} AS "sampleSize"
    FROM candidate
    ORDER BY
      row_number() OVER (
        PARTITION BY floor(x / ${cellSize}), floor(y / ${cellSize})
        ORDER BY "listingId" DESC
      ),
      "listingId" DESC
    LIMIT ${limit}`;
}
