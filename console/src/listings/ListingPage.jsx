import { Alert } from '@mui/material';
import { BOOKING_COLUMNS } from '../bookings/bookingColumns';
import { ActionButton } from '../components/ActionButton';
import { Columns } from '../components/Columns';
import { formatDate } from '../components/formats';
import { ReasonInput } from '../components/inputs';
import { MemberLink } from '../components/MemberLink';
import { Panel } from '../components/Panel';
import { RecordView } from '../components/RecordView';
import { RelatedRecords } from '../components/RelatedRecords';
import { getListingStatus } from '../components/statuses';
import { NotesPanel } from '../members/NotesPanel';
import { getListingTitle } from './ListingCell';
import { ListingPanel } from './ListingPanel';
import { TakeDownButton } from './TakeDownButton';

export function ListingPage({ record: listing }) {
  return (
    <RecordView
      title={getListingTitle(listing)}
      subtitle={`Created ${formatDate(listing.createdAt)}`}
      status={getListingStatus(listing)}
      actions={<ListingActions listing={listing} />}
    >
      {listing.takedownReason && (
        <Alert severity="error">Taken down: {listing.takedownReason}</Alert>
      )}
      <Columns
        aside={
          <>
            <Panel title="Host">
              <MemberLink member={listing.host} />
            </Panel>
            <NotesPanel member={listing.host} />
          </>
        }
      >
        <ListingPanel listing={listing} />
        <RelatedRecords
          title="Bookings"
          resource="bookings"
          filter={{ q: listing.id }}
          columns={[BOOKING_COLUMNS.summary, BOOKING_COLUMNS.start, BOOKING_COLUMNS.status]}
        />
      </Columns>
    </RecordView>
  );
}

function ListingActions({ listing: { id, status, takedownReason } }) {
  if (status === 'draft') return null;
  if (!takedownReason) return <TakeDownButton path={`listings/${id}/take-down`} />;
  return (
    <ActionButton
      label="Lift takedown"
      variant="contained"
      title="Lift this takedown"
      description="The listing stays hidden until its host resumes it."
      path={`listings/${id}/restore`}
      successMessage="Takedown lifted."
    >
      <ReasonInput
        reader="the host"
        suggestions={['You fixed the problem.', 'We accepted your appeal.']}
      />
    </ActionButton>
  );
}
