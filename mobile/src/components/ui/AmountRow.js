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
  // A text value that does not fit moves to the next line. An amount stays beside its label.
  const isText = value !== undefined;
  const variant = isTotal ? 'heading' : 'body';
  return (
    <View accessible style={[styles.row, isText && styles.wrapping, isTotal && styles.total]}>
      <View style={!isText && styles.labels}>
        <Text variant={variant}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant={variant} tone={tone} style={styles.value}>
        {value ?? formatAmount(cents)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  row: { flexDirection: 'row', columnGap: spacing.lg },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  labels: { flex: 1 },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
}));
