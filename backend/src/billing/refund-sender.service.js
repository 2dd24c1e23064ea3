import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { BookingEventsService } from '../booking-lifecycle/booking-events.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import {
  acquireCallLease,
  awaitKnownResult,
  buildNextAttempt,
  updateCurrentAttempt,
} from '../integrations/gateway-calls.js';
import { GatewayClient } from '../integrations/gateway-client.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { JobHandler, Sweep } from '../jobs/job.decorators.js';
import { LedgerService } from '../ledger/ledger.service.js';

export const SEND_REFUND_JOB = 'billing:send-refund';

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  GatewayClient,
  DeadlinesService,
  LedgerService,
  BookingEventsService,
)
export class RefundSenderService {
  #logger = new Logger(RefundSenderService.name);

  constructor(prisma, clock, gateway, deadlines, ledger, bookingEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.gateway = gateway;
    this.deadlines = deadlines;
    this.ledger = ledger;
    this.bookingEvents = bookingEvents;
  }

  @Sweep('billing:send-due-refunds')
  sendDueRefunds() {
    return this.deadlines.processDueRows(this.prisma.refund, 'nextCallAt', (refundId) =>
      this.sendRefund({ refundId }),
    );
  }

  /** The job only saves waiting for the next sweep. */
  @JobHandler(SEND_REFUND_JOB)
  async sendRefund({ refundId }) {
    if (!(await acquireCallLease(this.prisma.refund, refundId, this.clock.now()))) return;
    const refund = await this.prisma.refund.findUniqueOrThrow({
      where: { id: refundId },
      include: { payment: { include: { booking: true } } },
    });
    const result = await awaitKnownResult(
      this.gateway.refundCharge({
        idempotencyKey: `${refund.id}-${refund.attempt}`,
        chargeRef: refund.payment.providerRef,
        amountCents: refund.payment.amountCents,
      }),
    );
    if (!result) return;

    await this.prisma.$transaction((transaction) =>
      result.status === 'succeeded'
        ? this.#storeSuccess(transaction, refund, result.providerRef)
        : this.#storeRefusal(transaction, refund, result.reason),
    );
  }

  async #storeSuccess(transaction, refund, providerRef) {
    const { payment } = refund;
    const data = { status: 'succeeded', providerRef, ...this.#buildSettledColumns() };
    if (!(await updateCurrentAttempt(transaction.refund, refund, data))) return;

    await transaction.payment.update({ where: { id: payment.id }, data: { status: 'refunded' } });
    await this.ledger.appendMovement(transaction, 'refund', payment);
    await this.bookingEvents.sendNotices(transaction, payment.booking, 'refund');
  }

  async #storeRefusal(transaction, refund, reason) {
    const { payment } = refund;
    if (!payment.chargedBackAt) {
      this.#logger.warn(
        `Gateway refused refund ${refund.id}, attempt ${refund.attempt}: ${reason}`,
      );
      await updateCurrentAttempt(
        transaction.refund,
        refund,
        buildNextAttempt(reason, this.clock.now()),
      );
      return;
    }

    const data = { status: 'superseded', ...this.#buildSettledColumns() };
    if (!(await updateCurrentAttempt(transaction.refund, refund, data))) return;
    await this.ledger.appendMovement(transaction, 'refund_superseded', payment);
    await this.bookingEvents.publishChange(transaction, payment.booking);
  }

  #buildSettledColumns() {
    return { failureReason: null, nextCallAt: null, settledAt: this.clock.now() };
  }
}
