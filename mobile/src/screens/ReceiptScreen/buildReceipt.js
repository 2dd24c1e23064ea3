import { formatAmount } from '@stowhood/domain/money';
import { formatBookingDate, formatDateRange } from '../../components/bookings/bookingPresentation';
import { formatCardName } from '../../components/payments/cardLabels';
import { getPaymentBadge, listChargeLines } from '../../components/payments/paymentPresentation';

/** The content of a receipt, for the screen and for the shared file. */
export function buildReceipt(payment, booking) {
  const { cardBrand: brand, cardLast4: last4, refundedAt } = payment;
  const facts = [
    { label: 'Reference', value: payment.receiptNumber },
    { label: 'Date', value: formatBookingDate(payment.settledAt ?? payment.createdAt, booking) },
    { label: 'Period', value: formatDateRange(payment.periodStart, payment.periodEnd) },
    { label: 'Card', value: last4 && formatCardName({ brand, last4 }) },
    { label: 'Renter', value: booking.renter.displayName },
    { label: 'Host', value: booking.host.displayName },
    { label: 'Refunded', value: refundedAt && formatBookingDate(refundedAt, booking) },
  ];
  return {
    title: booking.listing.title,
    badge: getPaymentBadge(payment),
    facts: facts.filter(({ value }) => value),
    lines: listChargeLines(payment, booking),
    totalCents: payment.amountCents,
  };
}

export function formatReceiptText({ title, badge, facts, lines, totalCents }) {
  return [
    'Stowhood receipt',
    title,
    '',
    `Status: ${badge.label}`,
    ...facts.map(({ label, value }) => `${label}: ${value}`),
    '',
    ...lines.map(({ label, cents }) => `${label}: ${formatAmount(cents)}`),
    `Total: ${formatAmount(totalCents)}`,
  ].join('\n');
}
