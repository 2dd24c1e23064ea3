import { isUUID } from 'class-validator';
import { ValidationError } from '../http/api-errors.js';

export const DEFAULT_PAGE_SIZE = 30;
const CURSOR_PATTERN = /^(\d{1,13})_(.+)$/;

/**
 * Reads one keyset page from a Prisma model, ordered by the timestamp `sortField` and then by id.
 * Other options (`where`, `include`, `select`) go to `findMany`.
 */
export async function findPage(model, options) {
  const {
    cursor,
    mapRow,
    sortField = 'createdAt',
    direction = 'desc',
    pageSize = DEFAULT_PAGE_SIZE,
    where = {},
    ...query
  } = options;

  const rows = await model.findMany({
    ...query,
    ...buildKeysetQuery({ where, cursor, sortField, direction }),
    take: pageSize + 1,
  });

  const pageRows = rows.slice(0, pageSize);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map((row) => mapRow(row)),
    nextCursor: rows.length > pageSize ? `${lastRow[sortField].getTime()}_${lastRow.id}` : null,
  };
}

/** The `where` and `orderBy` for the rows that follow `cursor`. */
export function buildKeysetQuery({ where, cursor, sortField, direction }) {
  return {
    where: cursor ? { AND: [where, buildCursorFilter(cursor, sortField, direction)] } : where,
    orderBy: [{ [sortField]: direction }, { id: direction }],
  };
}

function buildCursorFilter(cursor, sortField, direction) {
  const [, epochMs, id] = cursor.match(CURSOR_PATTERN) ?? [];
  if (!isUUID(id)) throw new ValidationError({ cursor: 'cursor is not a valid page cursor.' });

  const timestamp = new Date(Number(epochMs));
  const [inclusive, exclusive] = direction === 'desc' ? ['lte', 'lt'] : ['gte', 'gt'];
  return {
    // Redundant, but it gives the planner an index range where the OR alone does not.
    [sortField]: { [inclusive]: timestamp },
    OR: [{ [sortField]: { [exclusive]: timestamp } }, { id: { [exclusive]: id } }],
  };
}
