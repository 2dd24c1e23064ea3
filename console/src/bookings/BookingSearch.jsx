import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatAmount } from '@stowhood/domain/money';
import { getMemberName } from '../components/MemberLink';
import { SearchPage } from '../components/SearchPage';
import { getBookingStatus } from '../components/statuses';
import { buildStatusColumn } from '../components/tableColumns';
import { ListingCell } from '../listings/ListingCell';

const VIEWS = {
  requested: 'Requested',
  active: 'Active',
  ending: 'Ending',
  completed: 'Completed',
};

export function describeParties({ renter, host }) {
  return `${getMemberName(renter)}, hosted by ${getMemberName(host)}`;
}

export const BOOKING_COLUMNS = {
  summary: {
    label: 'Booking',
    render: (booking) => (
      <ListingCell
        resource="bookings"
        id={booking.id}
        photo={booking.listing.coverPhoto}
        title={booking.listing.title}
        subtitle={describeParties(booking)}
      />
    ),
  },
  start: { label: 'Start', width: 140, render: ({ startDate }) => formatCalendarDate(startDate) },
  total: {
    label: 'Every 30 days',
    width: 140,
    align: 'right',
    render: ({ totalCents }) => formatAmount(totalCents),
  },
  status: buildStatusColumn(getBookingStatus),
};

export function BookingSearch() {
  return (
    <SearchPage
      resource="bookings"
      title="Bookings"
      searchHint="Renter, host, listing, address, receipt number or ID"
      views={VIEWS}
      columns={Object.values(BOOKING_COLUMNS)}
      getRowPath={({ id }) => `/bookings/${id}`}
    />
  );
}
