import { Dependencies, Injectable } from '@nestjs/common';
import { addCalendarDays, fromUtcDate, toUtcDate } from '@stowhood/domain/calendar-dates';
import { computeTotalCents } from '@stowhood/domain/pricing';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import {
  acquireCallLease,
  awaitKnownResult,
  getLeaseExpiry,
} from '../integrations/gateway-calls.js';
import { GatewayClient } from '../integrations/gateway-client.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { Sweep } from '../jobs/job.decorators.js';
import { ChargeResultsService } from './charge-results.service.js';

const NO_CARD_RESULT = { status: 'refused', reason: 'There is no card on file.' };

@Injectable()
@Dependencies(PrismaService, Clock, GatewayClient, DeadlinesService, ChargeResultsService)
export class ChargesService {
  constructor(prisma, clock, gateway, deadlines, chargeResults) {
    this.prisma = prisma;
    this.clock = clock;
    this.gateway = gateway;
    this.deadlines = deadlines;
    this.chargeResults = chargeResults;
  }

  /**
   * Stores a pending payment for the first unpaid period of a locked `booking`. After the commit,
   * pass it to `collectPayment`; if that never happens, a sweep collects it.
   */
  async createPayment(transaction, booking) {
    const now = this.clock.now();
    const period = { bookingId: booking.id, periodStart: getFirstUnpaidDate(booking) };
    const previousAttemptCount = await transaction.payment.count({ where: period });
    const card = await transaction.paymentMethod.findFirst({
      where: { userId: booking.renterId, isDefault: true },
    });
    return transaction.payment.create({
      data: {
        ...period,
        status: 'pending',
        attempt: previousAttemptCount + 1,
        amountCents: computeTotalCents(booking),
        cardRef: card?.providerRef,
        cardBrand: card?.brand,
        cardLast4: card?.last4,
        nextCallAt: getLeaseExpiry(now),
        createdAt: now,
      },
    });
  }

  /** Charges the card and stores the result. Resolves to it, or to null while it is unknown. */
  async collectPayment(payment) {
    const result = payment.cardRef ? await this.#callGateway(payment) : NO_CARD_RESULT;
    if (result) await this.chargeResults.storeResult(payment, result);
    return result;
  }

  @Sweep('billing:collect-pending-payments')
  collectPendingPayments() {
    return this.deadlines.processDueRows(this.prisma.payment, 'nextCallAt', async (id) => {
      if (!(await acquireCallLease(this.prisma.payment, id, this.clock.now()))) return;
      await this.collectPayment(await this.prisma.payment.findUniqueOrThrow({ where: { id } }));
    });
  }

  #callGateway({ id, cardRef, amountCents, periodStart }) {
    const description = `Stowhood storage from ${fromUtcDate(periodStart)}`;
    return awaitKnownResult(
      this.gateway.chargeCard({ idempotencyKey: id, cardRef, amountCents, description }),
    );
  }
}

function getFirstUnpaidDate({ startDate, paidThroughDate }) {
  return paidThroughDate ? toUtcDate(addCalendarDays(fromUtcDate(paidThroughDate), 1)) : startDate;
}
