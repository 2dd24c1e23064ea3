import { getPeriodEnd } from '@stowhood/domain/booking-rules';
import { fromUtcDate } from '@stowhood/domain/calendar-dates';

// The tail of a version 7 UUID is its random part.
const RECEIPT_NUMBER_LENGTH = 12;

/** Only the renter sees which card was used. */
export function toReceipt(payment, booking, viewerRole) {
  const isRenter = viewerRole === 'renter';
  const periodStart = fromUtcDate(payment.periodStart);
  return {
    id: payment.id,
    receiptNumber: payment.id.slice(-RECEIPT_NUMBER_LENGTH).toUpperCase(),
    status: payment.status,
    amountCents: payment.amountCents,
    monthlyPriceCents: booking.monthlyPriceCents,
    renterFeeCents: booking.renterFeeCents,
    planCostCents: booking.planCostCents,
    periodStart,
    periodEnd: getPeriodEnd(periodStart),
    attempt: payment.attempt,
    cardBrand: isRenter ? payment.cardBrand : null,
    cardLast4: isRenter ? payment.cardLast4 : null,
    failureReason: payment.failureReason,
    isRefundPending: payment.refund?.status === 'pending',
    refundedAt: payment.status === 'refunded' ? payment.refund.settledAt : null,
    chargedBackAt: payment.chargedBackAt,
    settledAt: payment.settledAt,
    createdAt: payment.createdAt,
  };
}
