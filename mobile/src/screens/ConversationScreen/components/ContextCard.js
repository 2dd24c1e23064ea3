import { useNavigation } from '@react-navigation/native';
import { BOOKING_STATUS_GROUPS } from '@stowhood/domain/booking-lifecycle';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBooking } from '../../../api/bookings';
import { BookingStatusBadge } from '../../../components/bookings/BookingStatusBadge';
import { RequestChecks } from '../../../components/items/RequestChecks';
import { ButtonRow } from '../../../components/layout/ButtonRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useBookingActions } from '../../../hooks/useBookingActions';
import { useStartRequest } from '../../../hooks/useStartRequest';
import { useAcknowledgeNotices } from '../../../live/useAcknowledgeNotices';
import { createStyleHook } from '../../../theme/createStyleHook';
import { BookingTerms, BookingTiming } from './BookingFacts';

// Withdrawing, ending and cancelling stay on Rental detail, one tap away.
const CARD_EVENTS = ['approve', 'decline', 'pay'];

function CardSummary({ listing, hint, onPress, children }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessibilityHint={hint} onPress={onPress} style={styles.summary}>
      <Photo photo={listing.coverPhoto} isThumbnail style={styles.photo} />
      <View style={styles.details}>
        <Text variant="smallLabel" numberOfLines={1}>
          {listing.title}
        </Text>
        <View style={styles.status}>{children}</View>
      </View>
      {onPress && <Icon name="chevron-forward" tone="quiet" size={18} />}
    </Container>
  );
}

function describeOffer({ status, isFull, monthlyPriceCents }) {
  if (status === 'deleted') return 'No longer listed';
  if (isFull) return 'This space is full';
  return status === 'active' ? `${formatPrice(monthlyPriceCents)} / month` : 'Not taking requests';
}

function ListingSummary({ listing }) {
  const navigation = useNavigation();
  const isDeleted = listing.status === 'deleted';
  const openListing = () => navigation.navigate('ListingDetail', { listingId: listing.id });
  return (
    <CardSummary
      listing={listing}
      hint="Opens the listing"
      onPress={isDeleted ? undefined : openListing}
    >
      <Text variant="small" tone="quiet">
        {describeOffer(listing)}
      </Text>
    </CardSummary>
  );
}

function BookingSummary({ conversation, isCompact }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const bookingId = conversation.booking.id;
  const { data: booking, dataUpdatedAt } = useBooking(bookingId);
  const { actions, actionSheet } = useBookingActions(booking);
  const cardActions = actions.filter(({ event }) => CARD_EVENTS.includes(event));
  useAcknowledgeNotices(`rentals/${bookingId}`);

  return (
    <>
      <CardSummary
        listing={conversation.listing}
        hint="Opens the booking"
        onPress={() => navigation.navigate('RentalDetail', { bookingId })}
      >
        <BookingStatusBadge booking={booking ?? conversation.booking} />
        {booking && <BookingTiming booking={booking} fetchedAt={dataUpdatedAt} />}
      </CardSummary>
      {!isCompact && booking?.status === 'requested' && (
        <>
          <BookingTerms booking={booking} />
          <RequestChecks booking={booking} />
        </>
      )}
      {!isCompact && cardActions.length > 0 && (
        <ButtonRow style={styles.actions}>
          {cardActions.map(({ event, buttonProps }) => (
            <Button key={event} size="small" style={styles.action} {...buttonProps} />
          ))}
        </ButtonRow>
      )}
      {actionSheet}
    </>
  );
}

function canRequestBooking({ role, listing, booking, restriction }) {
  const hasOpenBooking = booking && !BOOKING_STATUS_GROUPS.past.includes(booking.status);
  const isAvailable = listing.status === 'active' && !listing.isFull;
  return role === 'renter' && isAvailable && !hasOpenBooking && !restriction;
}

/** What the conversation is about: its latest booking, or the listing until there is one. */
export function ContextCard({ conversation }) {
  const styles = useStyles();
  const startRequest = useStartRequest(conversation.listingId);
  // On a small phone the full card and the keyboard would leave no room for the thread.
  const isCompact = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <Card
      role="region"
      aria-label={conversation.booking ? 'Booking' : 'Listing'}
      style={styles.card}
    >
      {conversation.booking ? (
        <BookingSummary conversation={conversation} isCompact={isCompact} />
      ) : (
        <ListingSummary listing={conversation.listing} />
      )}
      {!isCompact && canRequestBooking(conversation) && (
        <Button label="Request to book" variant="secondary" size="small" onPress={startRequest} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ radii, shadows, spacing }) => ({
  card: {
    zIndex: 1,
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    // The thread scrolls under the card's rounded corners.
    marginBottom: -radii.lg,
    padding: spacing.md,
    ...shadows.raised,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 48, height: 48, borderRadius: radii.md },
  details: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  actions: { flexDirection: 'row-reverse' },
  action: { paddingHorizontal: spacing.sm },
}));
