import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { Sweep } from '../jobs/job.decorators.js';
import { BookingEventsService } from './booking-events.service.js';
import { isDue } from './booking-state.js';
import { lockBooking } from './lock-booking.js';
import { TransitionsService } from './transitions.service.js';

@Injectable()
@Dependencies(PrismaService, Clock, DeadlinesService, TransitionsService, BookingEventsService)
export class BookingSweepsService {
  constructor(prisma, clock, deadlines, transitions, bookingEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.deadlines = deadlines;
    this.transitions = transitions;
    this.bookingEvents = bookingEvents;
  }

  @Sweep('bookings:expire-requests')
  expireRequests() {
    return this.#processDueBookings('expiresAt', (transaction, booking) =>
      this.transitions.applyEvent(transaction, booking, { event: 'expire' }),
    );
  }

  @Sweep('bookings:remind-hosts')
  remindHosts() {
    return this.#sendReminders('request_reminder', {
      deadlineField: 'remindAt',
      subjectField: 'expiresAt',
    });
  }

  @Sweep('bookings:announce-renewals')
  announceRenewals() {
    return this.#sendReminders('renewal_notice', {
      deadlineField: 'renewalNoticeAt',
      subjectField: 'nextChargeAt',
    });
  }

  @Sweep('bookings:complete-rentals')
  completeRentals() {
    return this.#processDueBookings('completesAt', async (transaction, booking) => {
      // A pending charge may still extend the rental, so completion waits for its result.
      const where = { bookingId: booking.id, status: 'pending' };
      if ((await transaction.payment.count({ where })) > 0) return;

      const changes = { completedAt: booking.completesAt };
      await this.transitions.applyEvent(transaction, booking, { event: 'complete', changes });
    });
  }

  /** Drops a reminder whose subject, the deadline in `subjectField`, has already passed. */
  #sendReminders(noticeName, { deadlineField, subjectField }) {
    return this.#processDueBookings(deadlineField, async (transaction, booking) => {
      await transaction.booking.updateMany({
        where: { id: booking.id },
        data: { [deadlineField]: null },
      });
      if (isDue(booking[subjectField], this.clock.now())) return;
      await this.bookingEvents.sendNotices(transaction, booking, noticeName);
    });
  }

  #processDueBookings(deadlineField, processBooking) {
    return this.deadlines.processDueRows(this.prisma.booking, deadlineField, (bookingId) =>
      this.prisma.$transaction(async (transaction) => {
        const booking = await lockBooking(transaction, bookingId);
        if (!isDue(booking[deadlineField], this.clock.now())) return;
        await processBooking(transaction, booking);
      }),
    );
  }
}
