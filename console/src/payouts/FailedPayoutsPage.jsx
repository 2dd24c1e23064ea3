import DoneAllOutlined from '@mui/icons-material/DoneAllOutlined';
import { Card } from '@mui/material';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { useCursorList } from '../api/useCursorList';
import { EmptyState } from '../components/EmptyState';
import { formatQuantity } from '../components/formats';
import { MemberLink } from '../components/MemberLink';
import { Page } from '../components/Page';
import { PagedTable } from '../components/PagedTable';
import { RecordLink } from '../components/RecordLink';
import { AMOUNT_COLUMN } from '../components/tableColumns';
import { TwoLines } from '../components/TwoLines';
import { RetryPayoutButton } from './RetryPayoutButton';

// The worker sends a retried payout, so its result arrives after the request.
const REFRESH_INTERVAL_MS = 5000;

const COLUMNS = [
  {
    label: 'Recipient',
    render: ({ recipient, listingTitle }) => (
      <MemberLink member={recipient} caption={listingTitle} />
    ),
  },
  {
    label: 'Problem',
    render: ({ bookingId, failureReason, scheduledDate, refusalCount }) => (
      <RecordLink resource="bookings" id={bookingId}>
        <TwoLines
          title={failureReason}
          subtitle={`Due ${formatCalendarDate(scheduledDate)} · Refused ${formatQuantity(refusalCount, 'time')}`}
        />
      </RecordLink>
    ),
  },
  AMOUNT_COLUMN,
  {
    label: 'Action',
    width: 110,
    align: 'right',
    render: (payout) => <RetryPayoutButton payout={payout} />,
  },
];

export function FailedPayoutsPage() {
  const list = useCursorList('failed-payouts', {}, { refetchInterval: REFRESH_INTERVAL_MS });
  return (
    <Page
      title="Failed payouts"
      subtitle="Each is retried once a day. Retry one sooner when its recipient has fixed their account."
    >
      <Card>
        {list.totalCount === 0 ? (
          <EmptyState
            Icon={DoneAllOutlined}
            tone="good"
            title="All clear"
            message="No payout is stuck."
          />
        ) : (
          <PagedTable list={list} columns={COLUMNS} />
        )}
      </Card>
    </Page>
  );
}
