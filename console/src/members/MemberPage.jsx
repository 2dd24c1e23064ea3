import { Alert } from '@mui/material';
import { AUDIT_ACTIONS } from '@stowhood/domain/audit-actions';
import { useCursorList } from '../api/useCursorList';
import { BOOKING_COLUMNS } from '../bookings/bookingColumns';
import { CLAIM_COLUMNS } from '../claims/claimColumns';
import { ActionButton } from '../components/ActionButton';
import { Columns } from '../components/Columns';
import { Entry } from '../components/Entry';
import { ReasonInput } from '../components/inputs';
import { getMemberName, MemberAvatar } from '../components/MemberLink';
import { Panel } from '../components/Panel';
import { RecordView } from '../components/RecordView';
import { RelatedRecords } from '../components/RelatedRecords';
import { ShowMoreButton } from '../components/ShowMoreButton';
import { getMemberStatus } from '../components/statuses';
import { LISTING_COLUMNS } from '../listings/listingColumns';
import { REPORT_COLUMNS } from '../reports/reportColumns';
import { NotesPanel } from './NotesPanel';
import { ProfileFacts } from './ProfileFacts';
import { SuspendButton } from './SuspendButton';

export function MemberPage({ record: member }) {
  const userId = member.id;
  return (
    <RecordView
      avatar={<MemberAvatar member={member} size={48} />}
      title={getMemberName(member)}
      subtitle={member.city}
      status={getMemberStatus(member)}
      actions={<MemberActions member={member} />}
    >
      {member.status === 'suspended' && (
        <Alert severity="error">Suspended: {member.suspensionReason}</Alert>
      )}
      <Columns
        aside={
          <>
            <Panel title="Profile">
              <ProfileFacts member={member} />
            </Panel>
            <NotesPanel member={member} />
            <DecisionsPanel userId={userId} />
          </>
        }
      >
        <RelatedRecords
          title="Bookings"
          resource="bookings"
          filter={{ userId }}
          columns={[BOOKING_COLUMNS.summary, BOOKING_COLUMNS.start, BOOKING_COLUMNS.status]}
        />
        <RelatedRecords
          title="Listings"
          resource="listings"
          filter={{ userId }}
          columns={[LISTING_COLUMNS.summary, LISTING_COLUMNS.price, LISTING_COLUMNS.status]}
        />
        <RelatedRecords
          title="Reports about them"
          resource="reports"
          filter={{ userId, view: 'all' }}
          columns={REPORT_COLUMNS}
        />
        <RelatedRecords
          title="Claims they filed"
          resource="claims"
          filter={{ userId, view: 'all' }}
          columns={CLAIM_COLUMNS}
        />
      </Columns>
    </RecordView>
  );
}

function MemberActions({ member }) {
  if (member.status === 'deleted') return null;
  if (member.status === 'active')
    return <SuspendButton member={member} path={`members/${member.id}/suspend`} />;
  return (
    <ActionButton
      label="Reinstate"
      variant="contained"
      title={`Reinstate ${getMemberName(member)}`}
      description="Their active listings return to search. Cancelled requests stay cancelled."
      path={`members/${member.id}/reinstate`}
      successMessage="Member reinstated."
    >
      <ReasonInput
        reader="the member"
        suggestions={['We accepted your appeal.', 'We suspended your account by mistake.']}
      />
    </ActionButton>
  );
}

function DecisionsPanel({ userId }) {
  const { query, rows } = useCursorList(`members/${userId}/history`);
  if (rows.length === 0) return null;
  return (
    <Panel title="Staff decisions">
      {rows.map(({ id, action, staff, reason, createdAt }) => (
        <Entry
          key={id}
          title={AUDIT_ACTIONS[action].label}
          createdAt={createdAt}
          text={reason ? `${staff.name}: ${reason}` : staff.name}
        />
      ))}
      <ShowMoreButton query={query} />
    </Panel>
  );
}
