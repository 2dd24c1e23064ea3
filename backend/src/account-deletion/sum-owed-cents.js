/** The rent and approved claims that have not reached `userId` yet. */
export async function sumOwedCents(transaction, userId) {
  const { _sum } = await transaction.payout.aggregate({
    where: { hostId: userId, status: { in: ['scheduled', 'failed'] } },
    _sum: { amountCents: true },
  });
  return _sum.amountCents ?? 0;
}
