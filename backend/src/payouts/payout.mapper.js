import { getPeriodEnd } from '@stowhood/domain/booking-rules';
import { fromUtcDate } from '@stowhood/domain/calendar-dates';

export function toPayout(payout, booking) {
  const periodStart = fromUtcDate(payout.periodStart);
  return {
    id: payout.id,
    kind: payout.claimId ? 'claim' : 'rent',
    hostId: payout.hostId,
    bookingId: payout.bookingId,
    claimId: payout.claimId,
    listingTitle: booking.listingTitle,
    amountCents: payout.amountCents,
    status: payout.status,
    providerRef: payout.providerRef,
    periodStart,
    periodEnd: periodStart && getPeriodEnd(periodStart),
    scheduledDate: fromUtcDate(payout.scheduledDate),
    paidDate: fromUtcDate(payout.paidDate),
    paidAt: payout.paidAt,
    failureReason: payout.failureReason,
    createdAt: payout.createdAt,
  };
}
