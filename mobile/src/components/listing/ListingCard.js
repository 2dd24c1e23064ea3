import { useNavigation } from '@react-navigation/native';
import { computeDistanceMeters, formatDistance } from '@stowhood/domain/geo';
import { SPACE_TYPE_LABELS } from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { buildQuote } from '@stowhood/domain/pricing';
import { formatDimensions } from '@stowhood/domain/typed-numbers';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Rating } from '../ui/Rating';
import { Text } from '../ui/Text';
import { getPublicPoint } from './getPublicPoint';
import { SaveButton } from './SaveButton';

const PHOTO_SIZES = {
  full: { width: '100%', aspectRatio: 16 / 10 },
  short: { height: 164 },
  compact: { width: 84 },
};

function describeSpace(card, origin) {
  const location = origin
    ? formatDistance(computeDistanceMeters(origin, getPublicPoint(card)))
    : card.locality;
  return [SPACE_TYPE_LABELS[card.spaceType], formatDimensions(card), location]
    .filter(Boolean)
    .join(' · ');
}

function selectBadge({ isAvailable = true, climateControlled, accessType }) {
  if (!isAvailable) return { label: 'Not available now', icon: 'pause-circle' };
  if (climateControlled) return { label: 'Climate controlled', icon: 'snow' };
  if (accessType === 'anytime') return { label: '24/7 access', icon: 'time' };
  return null;
}

/**
 * A search result that opens its listing; `onOpen` runs when it does. It shows the distance from
 * `origin`, or else the town. `layout`: full, short (a lower photo), compact (the photo beside the text).
 */
export function ListingCard({ card, origin, layout = 'full', onOpen, style }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const isCompact = layout === 'compact';
  const hasPhoto = !(isCompact && isNarrow);
  const detailVariant = isCompact ? 'caption' : 'small';
  const badge = !isCompact && selectBadge(card);
  const rating = !isCompact && (
    <Rating rating={card.rating} reviewCount={card.reviewCount} style={styles.rating} />
  );

  function openListing() {
    onOpen?.();
    navigation.navigate('ListingDetail', { listingId: card.id });
  }

  return (
    <View style={[styles.container, style]}>
      <Card
        role="link"
        isPadded={false}
        onPress={openListing}
        style={isCompact && styles.compactCard}
      >
        {hasPhoto && <Photo photo={card.photo} isThumbnail style={PHOTO_SIZES[layout]} />}
        <View style={[styles.body, isCompact && styles.compactBody]}>
          <TextRow trailing={rating} style={[styles.titleRow, isCompact && styles.compactTitleRow]}>
            <Text
              variant={isCompact ? 'smallLabel' : 'label'}
              numberOfLines={layout === 'short' ? 1 : 2}
            >
              {card.title}
            </Text>
          </TextRow>
          <Text variant={detailVariant} tone="quiet" numberOfLines={2}>
            {describeSpace(card, origin)}
          </Text>
          <View style={styles.priceRow}>
            <Text variant="subtitle">
              {formatPrice(card.monthlyPriceCents)}
              <Text variant={detailVariant}> / month</Text>
            </Text>
            <Text variant={detailVariant} tone="quiet">
              {formatPrice(buildQuote(card.monthlyPriceCents).totalCents)} with fee
            </Text>
          </View>
        </View>
        {badge && <Badge {...badge} tone="onScrim" style={styles.badge} />}
      </Card>
      <SaveButton
        listingId={card.id}
        variant={isCompact ? 'plain' : 'floating'}
        style={isCompact ? styles.compactSaveButton : styles.saveButton}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  container: { borderRadius: radii.lg },
  compactCard: { flexDirection: 'row' },
  body: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactBody: { flex: 1, paddingHorizontal: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  compactTitleRow: { paddingRight: spacing.xxl },
  rating: { marginTop: 1 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: sizes.touchTarget + spacing.md,
  },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  compactSaveButton: { position: 'absolute', top: 0, right: 0 },
}));
