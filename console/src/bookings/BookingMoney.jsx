import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { formatAmount } from '@stowhood/domain/money';
import { Stack } from '@mui/material';
import { CanAccess } from 'react-admin';
import { ActionButton } from '../components/ActionButton';
import { ReasonInput } from '../components/inputs';
import { Panel } from '../components/Panel';
import { RecordLink } from '../components/RecordLink';
import { RecordTable } from '../components/RecordTable';
import { getPaymentStatus, getPayoutStatus } from '../components/statuses';
import { AMOUNT_COLUMN, buildStatusColumn } from '../components/tableColumns';
import { TwoLines } from '../components/TwoLines';
import { RetryPayoutButton } from '../payouts/RetryPayoutButton';

const PAYMENT_COLUMNS = [
  { label: 'Period', render: (payment) => <PaymentCell payment={payment} /> },
  AMOUNT_COLUMN,
  buildStatusColumn(getPaymentStatus),
];
const PAYOUT_COLUMNS = [
  { label: 'For', render: (payout) => <PayoutCell payout={payout} /> },
  AMOUNT_COLUMN,
  buildStatusColumn(getPayoutStatus),
];

export function BookingMoney({ booking }) {
  return (
    <>
      <Panel title="Payments" isFlush>
        <RecordTable
          columns={PAYMENT_COLUMNS}
          rows={booking.payments}
          emptyText="Nothing has been charged."
        />
      </Panel>
      <Panel title="Payouts" isFlush>
        <RecordTable columns={PAYOUT_COLUMNS} rows={booking.payouts} emptyText="Nothing is owed." />
      </Panel>
    </>
  );
}

function formatPeriod({ periodStart, periodEnd }) {
  return `${formatCalendarDate(periodStart, 'MMM d')} to ${formatCalendarDate(periodEnd)}`;
}

function PaymentCell({ payment }) {
  const { id, status, amountCents, isRefundPending, chargedBackAt } = payment;
  const isRefundable = status === 'succeeded' && !isRefundPending && !chargedBackAt;
  return (
    <Stack direction="row" alignItems="center" gap={1}>
      <TwoLines
        title={formatPeriod(payment)}
        subtitle={payment.failureReason ?? `Receipt ${payment.receiptNumber}`}
      />
      {isRefundable && (
        <CanAccess resource="refunds" action="create">
          <ActionButton
            label="Refund"
            size="small"
            title={`Refund ${formatAmount(amountCents)}`}
            description="Stowhood bears the cost. The host keeps the payout, and the period stays paid."
            path={`payments/${id}/refund`}
            successMessage="Refund started."
          >
            <ReasonInput />
          </ActionButton>
        </CanAccess>
      )}
    </Stack>
  );
}

function PayoutCell({ payout }) {
  const { claimId, paidDate, scheduledDate, failureReason } = payout;
  const title = claimId ? (
    <RecordLink resource="claims" id={claimId}>
      Approved claim
    </RecordLink>
  ) : (
    formatPeriod(payout)
  );
  const timing = `${paidDate ? 'Sent' : 'Due'} ${formatCalendarDate(paidDate ?? scheduledDate)}`;
  return (
    <Stack direction="row" alignItems="center" gap={1}>
      <TwoLines title={title} subtitle={failureReason ?? timing} />
      {payout.status === 'failed' && <RetryPayoutButton payout={payout} />}
    </Stack>
  );
}
