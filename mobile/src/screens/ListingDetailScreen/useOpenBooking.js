import { BOOKING_STATUS_GROUPS } from '@stowhood/domain/booking-lifecycle';
import { useBookings } from '../../api/bookings';

/** The user's newest pending or running booking of the listing, with `isRequest`, if any. */
export function useOpenBooking(listingId) {
  const { data } = useBookings({ role: 'renter', listingId });
  const booking = data?.items.find(({ status }) => !BOOKING_STATUS_GROUPS.past.includes(status));
  return (
    booking && { ...booking, isRequest: BOOKING_STATUS_GROUPS.pending.includes(booking.status) }
  );
}
