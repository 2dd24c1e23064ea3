import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@stowhood/domain/money';
import { buildQuote } from '@stowhood/domain/pricing';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useStartRequest } from '../../../hooks/useStartRequest';

function useMainAction(listing, openBooking) {
  const navigation = useNavigation();
  const startRequest = useStartRequest(listing.id);

  if (listing.isOwn) {
    return {
      label: 'Edit listing',
      onPress: () => navigation.navigate('ListingEditor', { listingId: listing.id }),
    };
  }
  if (openBooking) {
    return {
      label: openBooking.isRequest ? 'View request' : 'View rental',
      onPress: () => navigation.navigate('RentalDetail', { bookingId: openBooking.id }),
    };
  }
  if (listing.isAvailable) return { label: 'Request to book', onPress: startRequest };
  return { label: listing.isFull ? 'Full' : 'Unavailable', variant: 'secondary', isDisabled: true };
}

export function BookingBar({ listing, openBooking }) {
  const styles = useStyles();
  const mainAction = useMainAction(listing, openBooking);
  const priceCents = listing.monthlyPriceCents;

  return (
    <View style={styles.bar}>
      {priceCents !== null && (
        <View accessible style={styles.price}>
          <Text variant="subtitle">
            {formatPrice(priceCents)}
            <Text variant="small"> / month</Text>
          </Text>
          <Text variant="small" tone="quiet">
            {formatPrice(buildQuote(priceCents).totalCents)} with fee
          </Text>
        </View>
      )}
      <Button {...mainAction} style={styles.button} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  price: { flexGrow: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
