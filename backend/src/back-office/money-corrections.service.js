import { Dependencies, Injectable } from '@nestjs/common';
import { RefundsService } from '../billing/refunds.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { toPayout } from '../payouts/payout.mapper.js';
import { PayoutsService } from '../payouts/payouts.service.js';
import { AuditLogService } from '../staff/audit-log.service.js';
import { findCountedPage } from '../staff/find-counted-page.js';
import { UserMapper } from '../users/user.mapper.js';

export const FAILED_PAYOUTS_VIEW = { where: { status: 'failed' }, direction: 'asc' };

@Injectable()
@Dependencies(
  PrismaService,
  PayoutsService,
  RefundsService,
  AuditLogService,
  LiveEventsService,
  UserMapper,
)
export class MoneyCorrectionsService {
  constructor(prisma, payouts, refunds, auditLog, liveEvents, userMapper) {
    this.prisma = prisma;
    this.payouts = payouts;
    this.refunds = refunds;
    this.auditLog = auditLog;
    this.liveEvents = liveEvents;
    this.userMapper = userMapper;
  }

  listFailedPayouts(cursor) {
    return findCountedPage(this.prisma.payout, {
      ...FAILED_PAYOUTS_VIEW,
      cursor,
      include: { host: true, booking: { select: { listingTitle: true } } },
      mapRow: (payout) => ({
        ...toPayout(payout, payout.booking),
        recipient: this.userMapper.toStaffSummary(payout.host),
        refusalCount: payout.attempt - 1,
      }),
    });
  }

  retryPayout(staffId, payoutId, reason) {
    return this.prisma.$transaction(async (transaction) => {
      const payout = await transaction.payout.findUnique({ where: { id: payoutId } });
      if (!payout) throw new NotFoundError('payout');
      await this.payouts.retryPayout(transaction, payoutId);
      await this.auditLog.recordEntry(transaction, {
        staffId,
        action: 'retry_payout',
        targetId: payout.bookingId,
        userId: payout.hostId,
        reason,
        details: { payoutId, amountCents: payout.amountCents },
      });
    });
  }

  refundPayment(staffId, paymentId, reason) {
    return this.prisma.$transaction(async (transaction) => {
      await this.refunds.refundAtPlatformCost(transaction, paymentId);
      const { booking, amountCents } = await transaction.payment.findUniqueOrThrow({
        where: { id: paymentId },
        include: { booking: true },
      });
      await this.auditLog.recordEntry(transaction, {
        staffId,
        action: 'refund_payment',
        targetId: booking.id,
        userId: booking.renterId,
        reason,
        details: { paymentId, amountCents },
      });
      await this.liveEvents.publishChange(transaction, [booking.renterId], ['bookings']);
    });
  }
}
