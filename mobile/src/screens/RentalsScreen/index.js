import { BOOKING_ROLES } from '@stowhood/domain/booking-lifecycle';
import { View } from 'react-native';
import { useBookings } from '../../api/bookings';
import { getBookingPhase } from '../../components/bookings/bookingPresentation';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SkeletonList } from '../../components/ui/Skeleton';
import { createStyleHook } from '../../theme/createStyleHook';
import { RentalList } from './components/RentalList';
import { useInitialRole } from './useInitialRole';

export function RentalsScreen({ navigation, route }) {
  const styles = useStyles();
  const initialRole = useInitialRole();
  const role = BOOKING_ROLES.includes(route.params?.role) ? route.params.role : initialRole;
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
        style={styles.inset}
      />
      {role ? (
        <RentalList key={role} role={role} />
      ) : (
        <View style={styles.inset}>
          <SkeletonList />
        </View>
      )}
    </Screen>
  );
}

function formatHostingLabel({ data, hasNextPage }) {
  const requests = data?.items.filter((booking) => getBookingPhase(booking) === 'requested') ?? [];
  if (requests.length === 0) return 'Hosting';
  return `Hosting · ${requests.length}${hasNextPage ? '+' : ''} new`;
}

const useStyles = createStyleHook(({ spacing }) => ({
  inset: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
}));
