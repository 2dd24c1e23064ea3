import { formatPrice } from '@stowhood/domain/money';
import { compareWithSelfStorage, SELF_STORAGE_RATES } from '@stowhood/domain/storage-comparison';
import { formatArea } from '@stowhood/domain/typed-numbers';
import { View } from 'react-native';
import { TextRow } from '../../../components/layout/TextRow';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

function PriceBar({ label, price, fraction, barStyle }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.priceBar}>
      <TextRow trailing={<Text variant="smallLabel">{price}</Text>}>
        <Text variant="small">{label}</Text>
      </TextRow>
      <View style={[styles.bar, barStyle, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

/** Shown whether or not the space is cheaper. */
export function StorageComparison({ listing }) {
  const styles = useStyles();
  const comparison = compareWithSelfStorage(listing);
  if (!comparison) return null;

  const { totalCents, selfStorageCents, savingCents, unitAreaSqFt } = comparison;
  const maxCents = Math.max(totalCents, selfStorageCents);
  return (
    <View style={styles.panel}>
      <Text variant="smallLabel" tone={savingCents > 0 ? 'good' : 'default'}>
        {savingCents > 0
          ? `You save about ${formatPrice(savingCents)} a month`
          : 'Compared with self-storage'}
      </Text>
      <PriceBar
        label="This space, with fee"
        price={formatPrice(totalCents)}
        fraction={totalCents / maxCents}
        barStyle={styles.listingBar}
      />
      <PriceBar
        label="Self-storage"
        price={`about ${formatPrice(selfStorageCents)}`}
        fraction={selfStorageCents / maxCents}
      />
      <Text variant="caption" tone="quiet">
        {SELF_STORAGE_RATES.year} US average for a unit of {formatArea(unitAreaSqFt)}. Local prices
        vary.
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  priceBar: { gap: spacing.xs },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  listingBar: { backgroundColor: colors.accent },
}));
