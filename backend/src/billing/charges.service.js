import { Dependencies, Injectable } from '@nestjs/common';
import { addCalendarDays, fromUtcDate, toUtcDate } from '@stowhood/domain/calendar-dates';
import { computeTotalCents } from '@stowhood/domain/pricing';
import { isEqual } from 'date-fns/isEqual';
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
   * Stores a pending payment for the first unpaid period of each locked booking. After the commit,
   * pass each to `collectPayment`; if that never happens, a sweep collects it.
   */
  async createPayments(transaction, bookings) {
    const now = this.clock.now();
    const cards = await transaction.paymentMethod.findMany({
      where: { userId: { in: bookings.map(({ renterId }) => renterId) }, isDefault: true },
    });
    const failedPayments = await transaction.payment.findMany({
      where: { bookingId: { in: bookings.map(({ id }) => id) }, status: 'failed' },
      select: { bookingId: true, periodStart: true },
    });

    const data = bookings.map((booking) => {
      const card = cards.find(({ userId }) => userId === booking.renterId);
      const periodStart = getFirstUnpaidDate(booking);
      const previousAttempts = failedPayments.filter(
        (payment) => payment.bookingId === booking.id && isEqual(payment.periodStart, periodStart),
      );
      return {
        bookingId: booking.id,
        periodStart,
        status: 'pending',
        attempt: previousAttempts.length + 1,
        amountCents: computeTotalCents(booking),
        cardRef: card?.providerRef,
        cardBrand: card?.brand,
        cardLast4: card?.last4,
        nextCallAt: getLeaseExpiry(now),
        createdAt: now,
      };
    });
    return transaction.payment.createManyAndReturn({ data });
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
