import { LinearProgress, Typography } from '@mui/material';
import { CLAIM_KIND_LABELS } from '@stowhood/domain/claim-rules';
import { formatPrice } from '@stowhood/domain/money';
import { formatCappedCount } from '@stowhood/domain/staff-rules';
import { useGetOne } from 'react-admin';
import { BookingEvidence } from '../bookings/BookingEvidence';
import { BookingTerms } from '../bookings/BookingTerms';
import { Columns } from '../components/Columns';
import { Entry } from '../components/Entry';
import { Facts } from '../components/Facts';
import { formatDate, formatDateTime } from '../components/formats';
import { getMemberName } from '../components/MemberLink';
import { Panel } from '../components/Panel';
import { PhotoGallery } from '../components/PhotoGallery';
import { QueryState } from '../components/QueryState';
import { RecordLink } from '../components/RecordLink';
import { RecordView } from '../components/RecordView';
import { getClaimStatus, getPayoutStatus } from '../components/statuses';
import { ClaimActions } from './ClaimActions';
import { OtherClaimsPanel } from './OtherClaimsPanel';

export function ClaimCase({ record: claim, onDone }) {
  const bookingQuery = useGetOne('bookings', { id: claim.bookingId });
  const bookingLink = (
    <RecordLink resource="bookings" id={claim.bookingId}>
      Open booking
    </RecordLink>
  );
  return (
    <RecordView
      title={`${formatPrice(claim.amountCents)} claim`}
      subtitle={`${CLAIM_KIND_LABELS[claim.kind]} · Filed ${formatDate(claim.createdAt)}`}
      status={getClaimStatus(claim)}
      actions={!claim.decidedAt && <ClaimActions claim={claim} onDone={onDone} />}
    >
      <Columns
        aside={
          <>
            <CoveragePanel claim={claim} />
            {bookingQuery.data && <BookingTerms booking={bookingQuery.data} action={bookingLink} />}
          </>
        }
      >
        {claim.decidedAt && <DecisionPanel claim={claim} />}
        <EvidencePanel claim={claim} />
        <OtherClaimsPanel claim={claim} />
        <QueryState query={bookingQuery}>
          {(booking) => <BookingEvidence booking={booking} />}
        </QueryState>
      </Columns>
    </RecordView>
  );
}

function EvidencePanel({ claim }) {
  const filerName = getMemberName(claim.filer);
  return (
    <Panel title="What happened">
      <Entry title={filerName} createdAt={claim.createdAt} text={claim.description}>
        <PhotoGallery photos={claim.photos} label="Claim photo" />
      </Entry>
      {claim.messages.map(({ id, kind, text, photos, createdAt }) => (
        <Entry
          key={id}
          title={kind === 'question' ? 'Support asked' : filerName}
          createdAt={createdAt}
          text={text}
        >
          <PhotoGallery photos={photos} label="Added photo" />
        </Entry>
      ))}
    </Panel>
  );
}

function CoveragePanel({
  claim: { limitCents, remainingCents, amountCents, decidedAt, filerClaimCount },
}) {
  const usedCents = limitCents - remainingCents;
  const pendingCents = decidedAt ? 0 : amountCents;
  const percent = Math.min(100, (100 * (usedCents + pendingCents)) / limitCents);
  return (
    <Panel
      title="Coverage"
      action={<Typography color="textSecondary">{formatPrice(limitCents)} limit</Typography>}
    >
      <LinearProgress
        variant="determinate"
        value={percent}
        aria-label="Share of the limit, with this claim"
        sx={{ height: 8, borderRadius: 4, bgcolor: 'tokens.accentTint' }}
      />
      <Facts
        items={[
          ['This claim', formatPrice(amountCents)],
          ['Approved so far', formatPrice(usedCents)],
          [
            'Filer’s other claims',
            filerClaimCount > 1 ? formatCappedCount(filerClaimCount - 1) : 'None',
          ],
        ]}
      />
    </Panel>
  );
}

function DecisionPanel({
  claim: { approvedCents, decisionReason, decidedAt, payout, hasPayoutAccount },
}) {
  const isAwaitingAccount = payout?.status === 'scheduled' && !hasPayoutAccount;
  return (
    <Panel title="Decision">
      <Facts
        items={[
          ['Approved', approvedCents && formatPrice(approvedCents)],
          ['Reason', decisionReason],
          ['Decided', formatDateTime(decidedAt)],
          [
            'Payout',
            isAwaitingAccount
              ? 'Waiting for the filer’s payout account'
              : payout && getPayoutStatus(payout).label,
          ],
        ]}
      />
    </Panel>
  );
}
