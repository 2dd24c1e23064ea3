/**
 * Each operation applies one money request to `store`. It returns the reason for a refusal, or
 * undefined when the money moved.
 */
export const MONEY_OPERATIONS = {
  charge: { collectionName: 'charges', applyRequest: applyCharge },
  refund: { collectionName: 'refunds', applyRequest: applyRefund },
  transfer: { collectionName: 'transfers', applyRequest: applyTransfer },
};

function applyCharge(store, { cardId }) {
  const card = store.findRecord('cards', cardId);
  if (!card || card.isDeleted) return 'This card is no longer on file.';
  if (card.behavior === 'declines') return 'The card was declined by the bank.';
  if (card.behavior === 'declines_on_renewal' && card.hasPaid) {
    return 'The card has insufficient funds.';
  }
  if (!card.hasPaid) store.saveRecord('cards', { ...card, hasPaid: true });
  return undefined;
}

function applyRefund(store, { chargeId, amountCents }) {
  const charge = store.findRecord('charges', chargeId);
  if (charge?.status !== 'succeeded') return 'There is no such charge to refund.';
  if (charge.isChargedBack) return 'The bank has already returned this charge.';
  const refundedCents = (charge.refundedCents ?? 0) + amountCents;
  if (refundedCents > charge.amountCents) return 'The refund is larger than the charge.';
  store.saveRecord('charges', { ...charge, refundedCents });
  return undefined;
}

function applyTransfer(store, { accountId }) {
  const account = store.findRecord('accounts', accountId);
  if (!account) return 'This bank account is no longer on file.';
  return account.behavior === 'declines' ? 'The bank reports this account as closed.' : undefined;
}
