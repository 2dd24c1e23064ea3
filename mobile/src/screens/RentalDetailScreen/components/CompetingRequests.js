import { useNavigation } from '@react-navigation/native';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { getItemName } from '@stowhood/domain/item-presets';
import { useBookings } from '../../../api/bookings';
import { getBookingPhase } from '../../../components/bookings/bookingPresentation';
import { Avatar } from '../../../components/ui/Avatar';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Rating } from '../../../components/ui/Rating';

/** The other open requests for the last spot of the host's listing. */
export function CompetingRequests({ booking }) {
  const navigation = useNavigation();
  const { data } = useBookings({ role: 'host', group: 'pending', listingId: booking.listingId });
  const requests = (data?.items ?? []).filter(
    (request) => request.id !== booking.id && getBookingPhase(request) === 'requested',
  );
  if (requests.length === 0) return null;

  return (
    <ListGroup title="Also asking for this spot" description="Approving one declines the rest.">
      {requests.map(({ id, renter, ...request }) => (
        <ListRow
          key={id}
          leading={<Avatar name={renter.displayName} photoUrl={renter.photoUrl} />}
          title={renter.displayName}
          subtitle={`${getItemName(request)} from ${formatCalendarDate(request.startDateIfApproved, 'MMM d')}`}
          accessory={<Rating rating={renter.rating} reviewCount={renter.reviewCount} />}
          onPress={() => navigation.replace('RentalDetail', { bookingId: id })}
        />
      ))}
    </ListGroup>
  );
}
