import { formatAmount } from '@stowhood/domain/money';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from './Text';

/**
 * A line of a price breakdown: `label` with an optional `detail`, and `cents` (or `value` text).
 * `isTotal` makes it bold, under a divider.
 */
export function AmountRow({ label, detail, cents, value, tone, isTotal = false }) {
  const styles = useStyles();
  const variant = isTotal ? 'heading' : 'body';
  return (
    <View accessible style={[styles.row, isTotal && styles.total]}>
      <View style={styles.labels}>
        <Text variant={variant}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant={variant} tone={tone} align="right" style={styles.value}>
        {value ?? formatAmount(cents)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.lg },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  labels: { flex: 1 },
  value: { maxWidth: '72%', fontVariant: ['tabular-nums'] },
}));
