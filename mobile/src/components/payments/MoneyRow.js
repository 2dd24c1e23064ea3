import { formatAmount } from '@stowhood/domain/money';
import { createStyleHook } from '../../theme/createStyleHook';
import { TextRow } from '../layout/TextRow';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A row of a payment or payout history. `status` is a line of text under the `title`. */
export function MoneyRow({ icon, tone, title, status, amountCents, onPress }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const amountText = (
    <Text variant="label" style={styles.amount}>
      {formatAmount(amountCents)}
    </Text>
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isNarrow && <IconDisc icon={icon} tone={tone} size={36} />}
      <TextRow trailing={amountText} style={styles.titles}>
        <Text variant="smallLabel" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone={tone === 'bad' ? 'bad' : 'quiet'}>
          {status}
        </Text>
      </TextRow>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
}));
