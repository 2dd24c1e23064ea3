import { Dependencies, Injectable } from '@nestjs/common';
import { findNextRetryDate } from '@stowhood/domain/booking-rules';
import { fromUtcDate, getCalendarDate, getStartOfDay } from '@stowhood/domain/calendar-dates';
import {
  buildEndingDeadlines,
  buildPaidPeriodDeadlines,
} from '../booking-lifecycle/booking-deadlines.js';
import { BookingEventsService } from '../booking-lifecycle/booking-events.service.js';
import { lockBooking } from '../booking-lifecycle/lock-booking.js';
import { OpenRequestsService } from '../booking-lifecycle/open-requests.service.js';
import { TransitionsService } from '../booking-lifecycle/transitions.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { buildChargeLines } from '../ledger/ledger-lines.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { PayoutsService } from '../payouts/payouts.service.js';

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  TransitionsService,
  BookingEventsService,
  OpenRequestsService,
  LedgerService,
  PayoutsService,
)
export class ChargeResultsService {
  constructor(prisma, clock, transitions, bookingEvents, openRequests, ledger, payouts) {
    this.prisma = prisma;
    this.clock = clock;
    this.transitions = transitions;
    this.bookingEvents = bookingEvents;
    this.openRequests = openRequests;
    this.ledger = ledger;
    this.payouts = payouts;
  }

  /** Applies the gateway's `result` to the payment, booking, ledger and payout, at most once. */
  storeResult(payment, result) {
    return this.prisma.$transaction(async (transaction) => {
      const booking = await lockBooking(transaction, payment.bookingId);
      const isPaid = result.status === 'succeeded';
      const { count } = await transaction.payment.updateMany({
        where: { id: payment.id, status: 'pending' },
        data: {
          status: isPaid ? 'succeeded' : 'failed',
          providerRef: result.providerRef,
          failureReason: result.reason,
          nextCallAt: null,
          settledAt: this.clock.now(),
        },
      });
      if (count === 0) return;

      if (isPaid) await this.#applySuccess(transaction, booking, payment);
      else await this.#applyRefusal(transaction, booking, payment, result.reason);
    });
  }

  async #applySuccess(transaction, booking, payment) {
    await this.ledger.appendEntry(transaction, 'charge', payment.id, buildChargeLines(booking));
    await this.payouts.scheduleRentPayout(transaction, booking, payment);

    const isFirstCharge = booking.status === 'approved';
    await this.transitions.applyEvent(transaction, booking, {
      event: isFirstCharge ? 'activate' : 'renew',
      changes: {
        ...buildPaidPeriodDeadlines(booking, fromUtcDate(payment.periodStart)),
        paymentFailureReason: null,
      },
    });
    if (isFirstCharge) await this.openRequests.closeRequestsIfFull(transaction, booking.listingId);
  }

  #applyRefusal(transaction, booking, payment, reason) {
    // It was ended while the charge was pending, so it already has its move-out date.
    if (booking.status === 'ending') return this.bookingEvents.publishChange(transaction, booking);

    const failure =
      booking.status === 'approved'
        ? { event: 'fail_first_charge' }
        : this.#planRenewalFailure(booking, payment);
    return this.transitions.applyEvent(transaction, booking, {
      event: failure.event,
      reason,
      changes: { ...failure.deadlines, paymentFailureReason: reason },
    });
  }

  #planRenewalFailure(booking, { periodStart, attempt }) {
    const today = getCalendarDate(this.clock.now(), booking.timeZone);
    const retryDate = findNextRetryDate({ dueDate: fromUtcDate(periodStart), today, attempt });
    if (!retryDate) {
      return { event: 'exhaust_retries', deadlines: buildEndingDeadlines(booking, today) };
    }
    const nextChargeAt = getStartOfDay(retryDate, booking.timeZone);
    return { event: 'fail_renewal', deadlines: { nextChargeAt } };
  }
}
