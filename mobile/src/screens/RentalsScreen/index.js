import { useBookings } from '../../api/bookings';
import { getBookingPhase } from '../../components/bookings/bookingPresentation';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createStyleHook } from '../../theme/createStyleHook';
import { RentalList } from './components/RentalList';

export function RentalsScreen({ navigation, route }) {
  const styles = useStyles();
  const role = route.params?.role === 'host' ? 'host' : 'renter';
  const hostRequests = useBookings({ role: 'host', group: 'pending' });

  return (
    <Screen title="Rentals" isScrollable={false}>
      <SegmentedControl
        label="Rentals"
        options={[
          { value: 'renter', label: 'Renting' },
          { value: 'host', label: formatHostingLabel(hostRequests) },
        ]}
        value={role}
        onChange={(selectedRole) => navigation.setParams({ role: selectedRole })}
        style={styles.roles}
      />
      <RentalList key={role} role={role} />
    </Screen>
  );
}

function formatHostingLabel({ data, hasNextPage }) {
  const requests = data?.items.filter((booking) => getBookingPhase(booking) === 'requested') ?? [];
  if (requests.length === 0) return 'Hosting';
  return `Hosting · ${requests.length}${hasNextPage ? '+' : ''} new`;
}

const useStyles = createStyleHook(({ spacing }) => ({
  roles: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
}));
