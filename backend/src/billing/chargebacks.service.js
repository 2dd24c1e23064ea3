import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { BookingEventsService } from '../booking-lifecycle/booking-events.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { CHARGEBACK_JOB } from '../integrations/gateway-events.js';
import { JobHandler } from '../jobs/job.decorators.js';
import { LedgerService } from '../ledger/ledger.service.js';

@Injectable()
@Dependencies(PrismaService, Clock, LedgerService, BookingEventsService)
export class ChargebacksService {
  #logger = new Logger(ChargebacksService.name);

  constructor(prisma, clock, ledger, bookingEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.ledger = ledger;
    this.bookingEvents = bookingEvents;
  }

  /**
   * Books the platform's loss once, and leaves the booking and payout alone. The payment is found
   * by its idempotency key, because the event can arrive before the charge's own reply.
   */
  @JobHandler(CHARGEBACK_JOB)
  async recordChargeback({ chargeRef, idempotencyKey, amountCents }) {
    const payment =
      isUUID(idempotencyKey) &&
      (await this.prisma.payment.findUnique({
        where: { id: idempotencyKey },
        include: { booking: true },
      }));
    if (!payment) {
      this.#logger.warn(`Ignoring a chargeback of charge ${chargeRef}, which matches no payment`);
      return;
    }

    await this.prisma.$transaction(async (transaction) => {
      const { count } = await transaction.payment.updateMany({
        where: { id: payment.id, chargedBackAt: null },
        data: { chargedBackAt: this.clock.now() },
      });
      if (count === 0) return;

      await this.ledger.appendMovement(transaction, 'chargeback', { id: payment.id, amountCents });
      await this.bookingEvents.publishChange(transaction, payment.booking);
    });
  }
}
