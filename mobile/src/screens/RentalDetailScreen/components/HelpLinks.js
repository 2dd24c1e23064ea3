import { useNavigation } from '@react-navigation/native';
import { getCounterparty } from '../../../components/bookings/bookingPresentation';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';

export function HelpLinks({ booking }) {
  const navigation = useNavigation();
  const reportTarget = { targetType: 'user', targetId: getCounterparty(booking).id };
  return (
    <ListGroup>
      <ListRow
        icon="help-buoy-outline"
        title="Get help with this rental"
        onPress={() => navigation.navigate('Support', { bookingId: booking.id })}
      />
      <ListRow
        icon="flag-outline"
        title={booking.role === 'host' ? 'Report this renter' : 'Report this host'}
        onPress={() => navigation.navigate('Report', reportTarget)}
      />
    </ListGroup>
  );
}
