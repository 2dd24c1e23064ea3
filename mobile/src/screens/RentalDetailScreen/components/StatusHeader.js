import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { getBookingPhase } from '../../../components/bookings/bookingPresentation';
import { BookingStatusBadge } from '../../../components/bookings/BookingStatusBadge';
import { RequestChecks } from '../../../components/items/RequestChecks';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { createStyleHook } from '../../../theme/createStyleHook';
import { describeStatus } from '../describeStatus';

const PAYMENT_FAILURE_EVENTS = ['fail_first_charge', 'exhaust_retries'];
const UNFULFILLED_PHASES = ['declined', 'expired', 'cancelled'];

/** Where the rental stands, why, and what the viewer can do about it. */
export function StatusHeader({ booking }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { role, closeEvent, closeReason, closedBy, listingId, unpaidDayCount } = booking;
  const phase = getBookingPhase(booking);
  const isRenter = role === 'renter';
  const isClosedUnpaid = PAYMENT_FAILURE_EVENTS.includes(closeEvent);
  const canFixCard = isRenter && (booking.isPastDue || closeEvent === 'fail_first_charge');
  const isRefusedByHost = closeEvent === 'decline' || closeEvent === 'cancel';

  return (
    <View style={styles.header}>
      <BookingStatusBadge booking={booking} />
      <ScreenIntro {...describeStatus(booking)} />
      {!isRenter && phase === 'requested' && <RequestChecks booking={booking} />}
      {(booking.isPastDue || isClosedUnpaid) && (
        <Notice
          tone="bad"
          title={`We couldn’t charge ${isRenter ? 'your' : 'the renter’s'} card`}
          message={isClosedUnpaid ? closeReason : booking.paymentFailureReason}
          action={
            canFixCard && {
              label: 'Change card',
              onPress: () => navigation.navigate('PaymentMethods'),
            }
          }
        />
      )}
      {Boolean(closeReason) && !isClosedUnpaid && (
        <Notice
          title={closedBy === 'system' ? 'Reason' : `The ${closedBy}’s reason`}
          message={closeReason}
        />
      )}
      {!isRenter && unpaidDayCount > 0 && (
        <Notice
          icon="shield-checkmark"
          title={`${formatPrice(booking.unpaidRentCents)} of rent went unpaid`}
          message="Unpaid days can be claimed under the host guarantee."
        />
      )}
      {isRenter &&
        UNFULFILLED_PHASES.includes(phase) &&
        (isRefusedByHost ? (
          <Button
            label="Find another space"
            onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
          />
        ) : (
          <Button
            label="Request again"
            onPress={() => navigation.navigate('ListingDetail', { listingId })}
          />
        ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: { gap: spacing.md },
}));
