import { lockRow } from '../database/lock-row.js';

/**
 * Returns the current row of `check`, with its images. The lock on its user orders the caller with
 * account deletion and new checks; the lock on the check orders it with the retention sweep.
 */
export async function lockCheck(transaction, { id, userId }) {
  await lockRow(transaction, 'User', userId);
  await lockRow(transaction, 'IdentityCheck', id);
  return transaction.identityCheck.findUniqueOrThrow({ where: { id }, include: { images: true } });
}
