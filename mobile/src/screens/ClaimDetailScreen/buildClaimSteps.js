import { formatPrice } from '@stowhood/domain/money';
import { formatRelativeDay } from '@stowhood/domain/relative-times';

/** The steps of the claim's Timeline. */
export function buildClaimSteps(claim) {
  const filedStep = {
    title: 'Claim filed',
    detail: formatRelativeDay(claim.createdAt),
    state: 'done',
  };
  if (!claim.decidedAt) {
    return [
      filedStep,
      { title: claim.isAwaitingAnswer ? 'Waiting for your reply' : 'Review', state: 'current' },
      { title: 'Decision', state: 'upcoming' },
      { title: 'Payment, if approved', state: 'upcoming' },
    ];
  }

  const detail = formatRelativeDay(claim.decidedAt);
  if (claim.status === 'denied')
    return [filedStep, { title: 'Claim denied', detail, state: 'failed' }];
  return [
    filedStep,
    { title: `${formatPrice(claim.approvedCents)} approved`, detail, state: 'done' },
    buildPaymentStep(claim),
  ];
}

function buildPaymentStep({ payout, hasPayoutAccount }) {
  if (payout.status === 'paid')
    return { title: 'Sent to your bank', detail: formatRelativeDay(payout.paidAt), state: 'done' };
  if (payout.status === 'failed') return { title: 'Payment didn’t go through', state: 'failed' };
  return {
    title: hasPayoutAccount ? 'Sending to your bank' : 'Waiting for your bank account',
    state: 'current',
  };
}
