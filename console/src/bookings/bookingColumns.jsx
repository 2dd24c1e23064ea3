import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatAmount } from '@stowhood/domain/money';
import { getMemberName } from '../components/MemberLink';
import { getBookingStatus } from '../components/statuses';
import { buildStatusColumn } from '../components/tableColumns';
import { ListingCell } from '../listings/ListingCell';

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
