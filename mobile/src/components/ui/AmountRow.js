import { formatAmount } from '@stowhood/domain/money';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
import { Text } from './Text';

/**
 * A line of a price breakdown: `label` with an optional `detail`, and `cents` (or `value` text).
 * `isTotal` makes it bold, under a divider.
 */
export function AmountRow({ label, detail, cents, value, tone, isTotal = false }) {
  const styles = useStyles();
  const isText = value !== undefined;
  const variant = isTotal ? 'heading' : 'body';
  const valueText = (
    <Text variant={variant} tone={tone} style={styles.value}>
      {value ?? formatAmount(cents)}
    </Text>
  );
  return (
    <View accessible style={isTotal && styles.total}>
      <TextRow trailing={valueText} isShortText={isText} style={styles.row}>
        <Text variant={variant}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </TextRow>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  row: { alignItems: 'flex-start' },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
}));
