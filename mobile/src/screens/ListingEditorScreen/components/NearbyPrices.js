import { computeArea } from '@stowhood/domain/listing-rules';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { usePriceSuggestion } from '../../../api/search';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADII } from '../../../theme/tokens';

const MARKER_SIZE = 20;

// The typical range takes the middle half of the track.
function computeMarkerPercent(priceCents, { lowCents, highCents }) {
  const percent = 25 + (50 * (priceCents - lowCents)) / Math.max(1, highCents - lowCents);
  return Math.max(3, Math.min(97, percent));
}

function comparePrice(priceCents, { lowCents, highCents }) {
  if (priceCents < lowCents) return 'Yours is below that range.';
  return priceCents > highCents ? 'Yours is above that range.' : 'Yours is in that range.';
}

export function NearbyPrices({ fields, onSelectPrice }) {
  const styles = useStyles();
  const {
    data: prices,
    isLoading,
    error,
    refetch,
  } = usePriceSuggestion({ ...fields, areaSqFt: computeArea(fields) });
  const priceCents = fields.monthlyPriceCents;

  if (isLoading) return <Skeleton height={180} radius={RADII.lg} />;
  if (!prices && error) {
    return (
      <Notice
        message="Nearby prices didn’t load."
        action={{ label: 'Try again', onPress: () => refetch() }}
      />
    );
  }
  if (!prices) return <Notice message="Add the type, size and location to see nearby prices." />;
  if (prices.medianCents === null) {
    return <Notice message="There aren’t enough similar spaces nearby to compare prices yet." />;
  }

  const lowPrice = formatPrice(prices.lowCents);
  const highPrice = formatPrice(prices.highCents);
  return (
    <Card title="Similar spaces nearby">
      <Text variant="small" tone="quiet">
        Going by {prices.comparableCount} listings, a space like yours asks {lowPrice} to{' '}
        {highPrice}. {priceCents && comparePrice(priceCents, prices)}
      </Text>
      <View aria-hidden style={styles.chart}>
        <View style={styles.track}>
          <View style={styles.range} />
          {Boolean(priceCents) && (
            <View
              style={[styles.marker, { left: `${computeMarkerPercent(priceCents, prices)}%` }]}
            />
          )}
        </View>
        <View style={styles.labels}>
          <Text variant="captionLabel">{lowPrice}</Text>
          <Text variant="captionLabel">{highPrice}</Text>
        </View>
      </View>
      <Button
        label={`Use the typical ${formatPrice(prices.medianCents)}`}
        variant="secondary"
        size="small"
        onPress={() => onSelectPrice(prices.medianCents)}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  chart: { gap: spacing.md, marginTop: spacing.sm },
  track: {
    justifyContent: 'center',
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  range: {
    flex: 1,
    marginHorizontal: '25%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE / 4,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 8,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    ...shadows.raised,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-around' },
}));
