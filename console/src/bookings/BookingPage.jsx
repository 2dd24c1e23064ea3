import { BOOKING_TIMELINE_STEPS } from '@stowhood/domain/booking-timeline';
import { CLAIM_COLUMNS } from '../claims/claimColumns';
import { Columns } from '../components/Columns';
import { Entry } from '../components/Entry';
import { Panel } from '../components/Panel';
import { RecordView } from '../components/RecordView';
import { RelatedRecords } from '../components/RelatedRecords';
import { getBookingStatus } from '../components/statuses';
import { describeParties } from './bookingColumns';
import { BookingEvidence } from './BookingEvidence';
import { BookingMoney } from './BookingMoney';
import { BookingTerms } from './BookingTerms';

export function BookingPage({ record: booking }) {
  return (
    <RecordView
      title={booking.listing.title}
      subtitle={describeParties(booking)}
      status={getBookingStatus(booking)}
    >
      <Columns
        aside={
          <>
            <BookingTerms booking={booking} />
            <TimelinePanel timeline={booking.timeline} />
          </>
        }
      >
        <BookingMoney booking={booking} />
        <RelatedRecords
          title="Claims"
          resource="claims"
          filter={{ bookingId: booking.id, view: 'all' }}
          columns={CLAIM_COLUMNS}
        />
        <BookingEvidence booking={booking} />
      </Columns>
    </RecordView>
  );
}

// Renewals have no step; they show under Payments.
function TimelinePanel({ timeline }) {
  return (
    <Panel title="Timeline">
      {timeline
        .filter(({ event }) => event in BOOKING_TIMELINE_STEPS)
        .map(({ id, event, reason, createdAt }) => (
          <Entry
            key={id}
            title={BOOKING_TIMELINE_STEPS[event].title}
            createdAt={createdAt}
            text={reason}
          />
        ))}
    </Panel>
  );
}
