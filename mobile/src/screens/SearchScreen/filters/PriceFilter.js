import Slider from '@react-native-community/slider';
import { formatPrice } from '@stowhood/domain/money';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useTheme } from '../../../theme/useTheme';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;
// Keeps the slider usable before the histogram loads, and offline.
const EMPTY_HISTOGRAM = { bucketCents: 1500, counts: new Array(30).fill(0), medianCents: null };

/** A histogram of the area's prices over a slider for the maximum. At its end there is no maximum. */
export function PriceFilter({ histogram = EMPTY_HISTOGRAM, maxPriceCents, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bucketCents, counts, medianCents } = histogram;
  const maxCount = Math.max(1, ...counts);
  const includedBucketCount = maxPriceCents
    ? Math.min(counts.length - 1, Math.round(maxPriceCents / bucketCents))
    : counts.length;
  const valueText = maxPriceCents ? `Up to ${formatPrice(maxPriceCents)}` : 'Any price';

  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="label">Monthly price</Text>
        <Text variant="label" tone="accent">
          {valueText}
        </Text>
      </View>
      <Text variant="small" tone="quiet">
        {medianCents
          ? `Typically ${formatPrice(medianCents)} here, before the fee`
          : 'Before the fee'}
      </Text>
      <View aria-hidden style={styles.chart}>
        {counts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index < includedBucketCount && styles.includedBar,
              { height: count && Math.max(MIN_BAR_HEIGHT, (count / maxCount) * CHART_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <Slider
        // The native slider is not a View, so it ignores `aria-label`.
        accessibilityLabel="Maximum monthly price"
        aria-valuemin={0}
        aria-valuemax={counts.length}
        aria-valuenow={includedBucketCount}
        aria-valuetext={valueText}
        value={includedBucketCount}
        minimumValue={0}
        maximumValue={counts.length}
        lowerLimit={1}
        step={1}
        tapToSeek
        onValueChange={(value) => onChange(value < counts.length ? value * bucketCents : undefined)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.fieldBorder}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    height: CHART_HEIGHT,
    marginTop: spacing.md,
    marginHorizontal: spacing.md,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.fieldBorder,
  },
  includedBar: { backgroundColor: colors.accent, opacity: 0.6 },
  slider: { height: sizes.touchTarget, marginTop: -spacing.gutter, marginBottom: -spacing.sm },
}));
