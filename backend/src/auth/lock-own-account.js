import { lockRow } from '../database/lock-row.js';
import { UnauthorizedError } from '../http/api-errors.js';

/** Locks and returns the caller's User row. A deletion may have followed the session check. */
export async function lockOwnAccount(transaction, userId) {
  await lockRow(transaction, 'User', userId);
  const user = await transaction.user.findUniqueOrThrow({ where: { id: userId } });
  if (user.status === 'deleted') throw new UnauthorizedError();
  return user;
}
