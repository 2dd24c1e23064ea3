import { Dependencies, Injectable } from '@nestjs/common';
import { isDue } from '../booking-lifecycle/booking-state.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { Sweep } from '../jobs/job.decorators.js';
import { ChargesService } from './charges.service.js';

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
  renewDueBookings() {
    return this.deadlines.processDueRows(this.prisma.booking, 'nextChargeAt', (bookingId) =>
      this.chargeDuePeriods(bookingId),
    );
  }

  /** Charges a renewal or retry if one is due. After an outage, several periods may be. */
  async chargeDuePeriods(bookingId) {
    const payment = await this.#createDuePayment(bookingId);
    if (!payment) return;
    await this.charges.collectPayment(payment);

    const { nextChargeAt } = await this.prisma.booking.findUniqueOrThrow({
      where: { id: bookingId },
      select: { nextChargeAt: true },
    });
    if (isDue(nextChargeAt, this.clock.now())) await this.chargeDuePeriods(bookingId);
  }

  #createDuePayment(bookingId) {
    return this.prisma.$transaction(async (transaction) => {
      // The update locks the row, so only one of several workers gets it back.
      const [booking] = await transaction.booking.updateManyAndReturn({
        where: { id: bookingId, nextChargeAt: { lte: this.clock.now() } },
        data: { nextChargeAt: null, renewalNoticeAt: null },
      });
      return booking && this.charges.createPayment(transaction, booking);
    });
  }
}
