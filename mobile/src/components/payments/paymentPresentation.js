import { formatPrice } from '@stowhood/domain/money';

const PAYMENT_BADGES = {
  pending: { label: 'Processing', tone: 'accent', icon: 'time-outline' },
  succeeded: { label: 'Paid', tone: 'good', icon: 'checkmark' },
  failed: { label: 'Failed', tone: 'bad', icon: 'close' },
  refunded: { label: 'Refunded', tone: 'quiet', icon: 'arrow-undo-outline' },
};

/** The `{ label, tone, icon }` of a payment's state. */
export function getPaymentBadge({ status, isRefundPending, chargedBackAt }) {
  if (chargedBackAt) return { ...PAYMENT_BADGES.refunded, label: 'Reversed by the bank' };
  if (isRefundPending) return { ...PAYMENT_BADGES.pending, label: 'Refund on its way' };
  return PAYMENT_BADGES[status];
}

/** AmountRow props for the parts of `charge`, which is a payment or the booking itself. */
export function listChargeLines(charge, { planName, planCoverageCents }) {
  const lines = [
    { label: 'Rent', cents: charge.monthlyPriceCents },
    { label: 'Service fee', cents: charge.renterFeeCents },
  ];
  if (planName) {
    const detail = `Covers up to ${formatPrice(planCoverageCents)}`;
    lines.push({ label: `${planName} protection`, detail, cents: charge.planCostCents });
  }
  return lines;
}
