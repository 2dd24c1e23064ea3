import { formatAmount } from '@stowhood/domain/money';
import { View } from 'react-native';
import { useBooking } from '../../api/bookings';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/overlay/Toast';
import { AmountRow } from '../../components/ui/AmountRow';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { usePlatform } from '../../platform/usePlatform';
import { createStyleHook } from '../../theme/createStyleHook';
import { buildReceipt, formatReceiptText } from './buildReceipt';

export function ReceiptScreen({ route }) {
  const { bookingId, paymentId } = route.params;
  const query = useBooking(bookingId);
  return (
    <Screen title="Receipt">
      <QueryState query={query}>
        {(booking) => (
          <Receipt
            booking={booking}
            payment={booking.payments.find(({ id }) => id === paymentId)}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function Receipt({ booking, payment }) {
  const styles = useStyles();
  const { shareFile } = usePlatform();
  const receipt = buildReceipt(payment, booking);
  const { title, badge, facts, lines, totalCents } = receipt;

  async function shareReceipt() {
    const fileName = `stowhood-receipt-${payment.receiptNumber}.txt`;
    try {
      await shareFile({ fileName, mimeType: 'text/plain', text: formatReceiptText(receipt) });
    } catch {
      showToast('The receipt couldn’t be shared. Try again.', { tone: 'bad' });
    }
  }

  return (
    <>
      <View style={styles.summary}>
        <Badge {...badge} />
        <Text variant="display">{formatAmount(totalCents)}</Text>
        <Text tone="quiet" align="center">
          {title}
        </Text>
      </View>
      {payment.status === 'failed' && (
        <Notice tone="bad" title="You weren’t charged" message={payment.failureReason} />
      )}
      <Card>
        {lines.map((line) => (
          <AmountRow key={line.label} {...line} />
        ))}
        <AmountRow label="Total" cents={totalCents} isTotal />
      </Card>
      <Card>
        {facts.map((fact) => (
          <AmountRow key={fact.label} {...fact} tone="quiet" />
        ))}
      </Card>
      <Button
        label="Share receipt"
        icon="share-outline"
        variant="secondary"
        onPress={shareReceipt}
      />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
}));
