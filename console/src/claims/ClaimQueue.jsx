import { CLAIM_KIND_LABELS } from '@stowhood/domain/claim-rules';
import { formatPrice } from '@stowhood/domain/money';
import { getMemberName } from '../components/MemberLink';
import { QueuePage } from '../components/QueuePage';
import { getClaimStatus } from '../components/statuses';
import { ClaimCase } from './ClaimCase';

const VIEWS = { open: 'To review', waiting: 'Asked', decided: 'Decided' };

function describeClaim(claim) {
  return {
    title: getMemberName(claim.filer),
    subtitle: `${formatPrice(claim.amountCents)} · ${CLAIM_KIND_LABELS[claim.kind]}`,
    waitingSince: claim.createdAt,
    status: claim.decidedAt && getClaimStatus(claim),
  };
}

export function ClaimQueue() {
  return (
    <QueuePage
      resource="claims"
      title="Claims"
      emptyText="There are no claims in this list."
      views={VIEWS}
      describeRow={describeClaim}
      CaseView={ClaimCase}
    />
  );
}
