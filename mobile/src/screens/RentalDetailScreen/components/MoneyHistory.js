import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  formatBookingDate,
  formatDateRange,
} from '../../../components/bookings/bookingPresentation';
import { MoneyRow } from '../../../components/payments/MoneyRow';
import { getPaymentBadge } from '../../../components/payments/paymentPresentation';
import { PayoutRow } from '../../../components/payments/PayoutRow';
import { Button } from '../../../components/ui/Button';
import { ListGroup } from '../../../components/ui/ListGroup';

const PREVIEW_COUNT = 4;

/** The renter's payments, and the viewer's payouts: rent for a host, approved claims for either. */
export function MoneyHistory({ booking }) {
  const navigation = useNavigation();
  const payments = booking.role === 'renter' ? booking.payments : [];

  function renderPayment(payment) {
    const { label, icon, tone } = getPaymentBadge(payment);
    return (
      <MoneyRow
        key={payment.id}
        icon={icon}
        tone={tone}
        title={formatDateRange(payment.periodStart, payment.periodEnd)}
        status={`${label} · ${formatBookingDate(payment.refundedAt ?? payment.createdAt, booking)}`}
        amountCents={payment.amountCents}
        onPress={() =>
          navigation.navigate('Receipt', { bookingId: booking.id, paymentId: payment.id })
        }
      />
    );
  }

  function renderPayout(payout) {
    return (
      <PayoutRow
        key={payout.id}
        payout={payout}
        title={payout.periodStart && formatDateRange(payout.periodStart, payout.periodEnd)}
        onPress={() => navigation.navigate('Earnings', undefined, { pop: true })}
      />
    );
  }

  return (
    <>
      <HistoryGroup
        title="Payments"
        description="Tap one for its receipt."
        rows={payments.map(renderPayment)}
      />
      <HistoryGroup title="Payouts" rows={booking.payouts.map(renderPayout)} />
    </>
  );
}

function HistoryGroup({ rows, ...groupProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  const visibleRows = isExpanded ? rows : rows.slice(0, PREVIEW_COUNT);
  return (
    <ListGroup {...groupProps}>
      {visibleRows}
      {visibleRows.length < rows.length && (
        <Button
          label={`Show all ${rows.length}`}
          variant="quiet"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
