import { Dependencies, Injectable } from '@nestjs/common';
import { isDue } from '../booking-lifecycle/booking-state.js';
import { lockBooking } from '../booking-lifecycle/lock-booking.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { Sweep } from '../jobs/job.decorators.js';
import { ChargesService } from './charges.service.js';

const BATCH_SIZE = 100;

/** Charges due renewals and retries. Both methods loop, as an outage can leave several periods due. */
@Injectable()
@Dependencies(PrismaService, Clock, DeadlinesService, ChargesService)
export class RenewalsService {
  constructor(prisma, clock, deadlines, charges) {
    this.prisma = prisma;
    this.clock = clock;
    this.deadlines = deadlines;
    this.charges = charges;
  }

  @Sweep('billing:renew-bookings')
  async renewDueBookings() {
    const now = this.clock.now();
    const collectPayment = (payment) => this.charges.collectPayment(payment);
    let paymentCount;
    do {
      paymentCount = await this.deadlines.processRows(
        this.#generateDuePayments(now),
        collectPayment,
      );
    } while (paymentCount > 0);
  }

  async chargeDuePeriods(bookingId) {
    while (true) {
      const [payment] = await this.prisma.$transaction(async (transaction) => {
        const booking = await lockBooking(transaction, bookingId);
        if (!isDue(booking.nextChargeAt, this.clock.now())) return [];
        return this.#startRenewals(transaction, [booking]);
      });
      if (!payment) return;
      await this.charges.collectPayment(payment);
    }
  }

  async *#generateDuePayments(now) {
    while (true) {
      const payments = await this.prisma.$transaction(async (transaction) => {
        const bookings = await transaction.$queryRaw`
          SELECT id, "renterId", "startDate", "paidThroughDate",
            "monthlyPriceCents", "renterFeeCents", "planCostCents"
          FROM "Booking" WHERE "nextChargeAt" <= ${now}
          ORDER BY "nextChargeAt", id LIMIT ${BATCH_SIZE}
          FOR NO KEY UPDATE SKIP LOCKED`;
        return bookings.length > 0 ? this.#startRenewals(transaction, bookings) : [];
      });
      yield* payments;
      if (payments.length < BATCH_SIZE) return;
    }
  }

  async #startRenewals(transaction, bookings) {
    await transaction.booking.updateMany({
      where: { id: { in: bookings.map(({ id }) => id) } },
      data: { nextChargeAt: null, renewalNoticeAt: null },
    });
    return this.charges.createPayments(transaction, bookings);
  }
}
