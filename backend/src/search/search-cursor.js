import { isUUID } from 'class-validator';
import { ValidationError } from '../http/api-errors.js';

const SORT_KEY_PATTERNS = { distance: /^\d{1,4}(\.\d+)?(e-\d{1,3})?$/, price: /^\d{1,9}$/ };

export function encodeCursor(sort, { sortKey, listingId }) {
  return [sort, sortKey, listingId].join('_');
}

/** Returns the `{ sortKey, listingId }` of the last match on the previous page. */
export function decodeCursor(sort, cursor) {
  const [cursorSort, sortKey, listingId] = cursor.split('_');
  if (cursorSort !== sort || !SORT_KEY_PATTERNS[sort]?.test(sortKey) || !isUUID(listingId)) {
    throw new ValidationError({ cursor: `cursor is not a page cursor for sort=${sort}.` });
  }
  return { sortKey: Number(sortKey), listingId };
}
