import { SearchPage } from '../components/SearchPage';
import { BOOKING_COLUMNS } from './bookingColumns';

const VIEWS = {
  requested: 'Requested',
  active: 'Active',
  ending: 'Ending',
  completed: 'Completed',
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
