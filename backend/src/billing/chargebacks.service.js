import { Dependencies, Injectable } from '@nestjs/common';
import { BookingEventsService } from '../booking-lifecycle/booking-events.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { CHARGEBACK_JOB } from '../integrations/gateway-events.js';
import { JobHandler, Sweep } from '../jobs/job.decorators.js';
import { LedgerService } from '../ledger/ledger.service.js';

/** Books each chargeback once as the platform's loss. The booking and its payout are untouched. */
@Injectable()
@Dependencies(PrismaService, Clock, LedgerService, BookingEventsService)
export class ChargebacksService {
  constructor(prisma, clock, ledger, bookingEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.ledger = ledger;
    this.bookingEvents = bookingEvents;
  }

  @JobHandler(CHARGEBACK_JOB)
  async recordChargeback({ chargeRef }) {
    await this.prisma.unmatchedChargeback.createMany({
      data: { chargeRef, createdAt: this.clock.now() },
      skipDuplicates: true,
    });
    await this.matchChargebacks();
  }

  /** A chargeback that arrived before the result of its charge is matched on a later run. */
  @Sweep('billing:match-chargebacks')
  async matchChargebacks() {
    const matches = await this.prisma.$queryRaw`
      SELECT "chargeRef" FROM "UnmatchedChargeback" JOIN "Payment" ON "providerRef" = "chargeRef"`;
    for (const { chargeRef } of matches) {
      await this.prisma.$transaction((transaction) => this.#bookLoss(transaction, chargeRef));
    }
  }

  async #bookLoss(transaction, chargeRef) {
    await transaction.unmatchedChargeback.deleteMany({ where: { chargeRef } });
    const [payment] = await transaction.payment.updateManyAndReturn({
      where: { providerRef: chargeRef, chargedBackAt: null },
      data: { chargedBackAt: this.clock.now() },
      include: { booking: true },
    });
    if (!payment) return;

    await this.ledger.appendMovement(transaction, 'chargeback', payment);
    await this.bookingEvents.publishChange(transaction, payment.booking);
  }
}
