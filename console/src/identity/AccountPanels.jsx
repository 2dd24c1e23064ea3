import { REJECTION_REASONS } from '@stowhood/domain/identity';
import { formatDate } from '../components/formats';
import { MemberLink } from '../components/MemberLink';
import { Panel } from '../components/Panel';
import { RecordLink } from '../components/RecordLink';
import { TwoLines } from '../components/TwoLines';

function describeAccount({ createdAt, idVerified }) {
  return `Joined ${formatDate(createdAt)}${idVerified ? ' · ID verified' : ''}`;
}

export function AccountPanels({ check: { member, otherHolders, rejections } }) {
  return (
    <>
      {otherHolders.length > 0 && (
        <Panel title="Same ID used by">
          {otherHolders.map((holder) => (
            <MemberLink key={holder.id} member={holder} caption={describeAccount(holder)} />
          ))}
        </Panel>
      )}
      <Panel title="Member">
        <MemberLink member={member} caption={describeAccount(member)} />
      </Panel>
      {rejections.length > 0 && (
        <Panel title="Rejected checks">
          {rejections.map(({ id, rejectionReason, decidedAt }) => (
            <RecordLink key={id} resource="identity-checks" id={id}>
              <TwoLines
                title={REJECTION_REASONS[rejectionReason].label}
                subtitle={formatDate(decidedAt)}
              />
            </RecordLink>
          ))}
        </Panel>
      )}
    </>
  );
}
