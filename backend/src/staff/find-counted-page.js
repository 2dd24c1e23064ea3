import { MAX_EXACT_COUNT } from '@stowhood/domain/staff-rules';
import { findPage } from '../database/find-page.js';

/** Counts at most MAX_EXACT_COUNT + 1 rows, along the index that serves `sortField`. */
export function countUpToCap(model, { where, sortField = 'createdAt', direction = 'desc' }) {
  return model.count({ where, orderBy: { [sortField]: direction }, take: MAX_EXACT_COUNT + 1 });
}

/** `findPage`, with a capped `totalCount` on the first page. */
export async function findCountedPage(model, options) {
  const [page, totalCount] = await Promise.all([
    findPage(model, options),
    options.cursor ? undefined : countUpToCap(model, options),
  ]);
  return { ...page, totalCount };
}
