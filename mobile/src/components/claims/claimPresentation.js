import { CLAIM_KIND_LABELS } from '@stowhood/domain/claim-rules';

export const ARTICLE_SLUG_BY_KIND = {
  host_guarantee: 'host-guarantee',
  renter_protection: 'protection-plans',
};

/** "Host guarantee" or "Standard plan". */
export function getCoverageName({ kind, planName }) {
  return planName ? `${planName} plan` : CLAIM_KIND_LABELS[kind];
}

/** The props of the claim's Badge. */
export function getClaimBadge({ status, isAwaitingAnswer, payout }) {
  if (status === 'denied') return { label: 'Denied', tone: 'bad' };
  if (status === 'approved')
    return { label: payout.status === 'paid' ? 'Paid' : 'Approved', tone: 'good' };
  if (isAwaitingAnswer) return { label: 'Reply needed', tone: 'caution' };
  return { label: status === 'open' ? 'Filed' : 'In review', tone: 'accent' };
}
