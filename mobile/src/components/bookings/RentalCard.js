import { useNavigation } from '@react-navigation/native';
import { PERIOD_DAYS } from '@stowhood/domain/booking-rules';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { ITEM_CATEGORY_LABELS } from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { useCacheAccessDetails } from '../../api/bookings';
import {
  canReviewBooking,
  formatDateRange,
  formatDeadline,
  getBookingPhase,
  getCounterparty,
  getPeriodAmountCents,
} from './bookingPresentation';
import { TextRow } from '../layout/TextRow';
import { BookingStatusBadge } from './BookingStatusBadge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/useTheme';

export function RentalCard({ booking }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const { listing, role, startDate, endDate } = booking;
  const { displayName } = getCounterparty(booking);
  const nextStep = describeNextStep(booking);
  useCacheAccessDetails(booking);

  const photo = (
    <Photo
      photo={listing.coverPhoto}
      isThumbnail
      fallbackIcon="cube-outline"
      style={styles.photo}
    />
  );
  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('RentalDetail', { bookingId: booking.id })}
      style={styles.card}
    >
      <TextRow leading={photo} style={styles.summary} contentStyle={styles.titles}>
        <BookingStatusBadge booking={booking} />
        <Text variant="label" numberOfLines={2}>
          {listing.title}
        </Text>
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {role === 'host'
            ? `${displayName} · ${ITEM_CATEGORY_LABELS[booking.itemCategory]}`
            : `Hosted by ${displayName}`}
        </Text>
      </TextRow>
      <View style={styles.terms}>
        <Text variant="small" tone="quiet">
          {endDate ? formatDateRange(startDate, endDate) : `From ${formatCalendarDate(startDate)}`}
        </Text>
        <Text variant="small" tone="quiet">
          <Text variant="heading">{formatPrice(getPeriodAmountCents(booking))}</Text> every{' '}
          {PERIOD_DAYS} days
        </Text>
      </View>
      {nextStep && (
        <View style={[styles.nextStep, { backgroundColor: tones[nextStep.tone].background }]}>
          <Icon name={nextStep.icon} tone={nextStep.tone} size={16} />
          <Text variant="smallLabel" tone={nextStep.tone} style={styles.nextStepText}>
            {nextStep.text}
          </Text>
        </View>
      )}
    </Card>
  );
}

function describeNextStep(booking) {
  const isHost = booking.role === 'host';
  const phase = getBookingPhase(booking);
  if (phase === 'requested') {
    const text = `${isHost ? 'Answer by' : 'Expires'} ${formatDeadline(booking.expiresAt)}`;
    return { icon: 'time-outline', tone: isHost ? 'caution' : 'quiet', text };
  }
  if (phase === 'pastDue' && !isHost) {
    return { icon: 'alert-circle-outline', tone: 'bad', text: 'Pay now to keep your space' };
  }
  if (phase === 'ending') {
    const text = `${isHost ? 'Moves' : 'Move'} out by ${formatCalendarDate(booking.endDate)}`;
    return { icon: 'exit-outline', tone: isHost ? 'quiet' : 'caution', text };
  }
  if (canReviewBooking(booking)) {
    return { icon: 'star-outline', tone: 'accent', text: 'How was it? Leave a review' };
  }
  if (booking.nextChargeDate && !isHost) {
    const text = `Next charge ${formatCalendarDate(booking.nextChargeDate)}`;
    return { icon: 'card-outline', tone: 'quiet', text };
  }
  return null;
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  card: { marginBottom: spacing.md },
  summary: { alignItems: 'stretch', rowGap: spacing.sm, padding: spacing.md },
  photo: { width: 88, minHeight: 88, borderRadius: radii.md },
  titles: { justifyContent: 'center', gap: spacing.xs },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  nextStep: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  nextStepText: { flex: 1 },
}));
