import { getPeriodEnd } from '@stowhood/domain/booking-rules';
import { fromUtcDate } from '@stowhood/domain/calendar-dates';
import { getReceiptNumber } from './receipt-numbers.js';

/** Only the renter sees which card was used, and the gateway's reference. */
export function toReceipt(payment, booking, viewerRole) {
  const isRenter = viewerRole === 'renter';
  const periodStart = fromUtcDate(payment.periodStart);
  return {
    id: payment.id,
    bookingId: payment.bookingId,
    receiptNumber: getReceiptNumber(payment),
    status: payment.status,
    amountCents: payment.amountCents,
    monthlyPriceCents: booking.monthlyPriceCents,
    renterFeeCents: booking.renterFeeCents,
    planCostCents: booking.planCostCents,
    periodStart,
    periodEnd: getPeriodEnd(periodStart),
    attempt: payment.attempt,
    providerRef: isRenter ? payment.providerRef : null,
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
