import { sumOwedCents } from './sum-owed-cents.js';

/**
 * What `userId` is owed or has claimed. `payoutProblem` says why that money could not reach them,
 * and blocks the deletion: "account_missing", "transfer_refused" or null.
 */
export async function readSettlement(transaction, userId) {
  // Claims are read before payouts, so a claim approved in between is seen as one or the other.
  const openClaimCount = await transaction.claim.count({
    where: { filerId: userId, decidedAt: null },
  });
  const owedCents = await sumOwedCents(transaction, userId);
  const isSettled = openClaimCount === 0 && owedCents === 0;
  const payoutProblem = isSettled ? null : await findPayoutProblem(transaction, userId);
  return { openClaimCount, owedCents, payoutProblem };
}

async function findPayoutProblem({ payout, payoutAccount }, userId) {
  const account = await payoutAccount.findUnique({ where: { userId, status: 'ready' } });
  if (!account) return 'account_missing';
  const failedCount = await payout.count({ where: { hostId: userId, status: 'failed' } });
  return failedCount > 0 ? 'transfer_refused' : null;
}
