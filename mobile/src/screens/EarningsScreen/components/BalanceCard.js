import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatAmount } from '@stowhood/domain/money';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function BalanceCard({
  earnings: { pendingCents, nextPayoutDate, lifetimeCents },
  isDelayed,
}) {
  const styles = useStyles();
  const scheduleText = nextPayoutDate ? formatCalendarDate(nextPayoutDate) : 'None due';
  const figures = [
    {
      label: 'Next payout',
      value: isDelayed ? 'Delayed' : scheduleText,
    },
    { label: 'Paid to date', value: formatAmount(lifetimeCents) },
  ];
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="smallLabel" tone="onAccent">
          Pending balance
        </Text>
        <Text variant="display" tone="onAccent">
          {formatAmount(pendingCents)}
        </Text>
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="small" tone="onAccent">
              {label}
            </Text>
            <Text variant="heading" tone="onAccent">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderWidth: 0,
    borderRadius: radii.xl,
    backgroundColor: colors.accent,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1 },
}));
