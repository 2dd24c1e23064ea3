import { Dependencies, Injectable } from '@nestjs/common';
import {
  fromUtcDate,
  getCalendarDate,
  getLaterDate,
  toUtcDate,
} from '@stowhood/domain/calendar-dates';
import { secondsInDay } from 'date-fns/constants';
import { ChargesService } from '../billing/charges.service.js';
import { RefundsService } from '../billing/refunds.service.js';
import { RenewalsService } from '../billing/renewals.service.js';
import { buildEndingDeadlines } from '../booking-lifecycle/booking-deadlines.js';
import { getBookingRole } from '../booking-lifecycle/booking-state.js';
import { lockBooking, lockParties } from '../booking-lifecycle/lock-booking.js';
import { TransitionsService } from '../booking-lifecycle/transitions.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { PaymentDeclinedError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { findOwnBooking } from './booking-access.js';
import { assertSpotIsFree } from './request-gates.js';

// Card networks penalize repeated attempts on a declined card.
const MANUAL_PAYMENT_LIMIT = {
  name: 'manual-payments-per-booking',
  maxHits: 10,
  windowSeconds: secondsInDay,
  message: 'That’s a lot of payment attempts.',
};

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  TransitionsService,
  ChargesService,
  RenewalsService,
  RefundsService,
  RateLimitsService,
)
export class BookingActionsService {
  constructor(prisma, clock, transitions, charges, renewals, refunds, rateLimits) {
    this.prisma = prisma;
    this.clock = clock;
    this.transitions = transitions;
    this.charges = charges;
    this.renewals = renewals;
    this.refunds = refunds;
    this.rateLimits = rateLimits;
  }

  async approveRequest(userId, bookingId) {
    const [payment] = await this.#withLockedBooking(
      userId,
      bookingId,
      async (transaction, booking, actor) => {
        this.transitions.requireTransition(booking, 'approve', actor);
        assertSpotIsFree(
          await transaction.listing.findUniqueOrThrow({ where: { id: booking.listingId } }),
        );

        const startDate = getLaterDate(fromUtcDate(booking.startDate), this.#getToday(booking));
        const approvedBooking = await this.transitions.applyEvent(transaction, booking, {
          event: 'approve',
          actor,
          changes: { startDate: toUtcDate(startDate) },
        });
        return this.charges.createPayments(transaction, [approvedBooking]);
      },
    );
    await this.#collectOrThrow(payment);
  }

  async declineRequest(userId, bookingId, reason) {
    await this.#withLockedBooking(userId, bookingId, (transaction, booking, actor) =>
      this.transitions.applyEvent(transaction, booking, { event: 'decline', actor, reason }),
    );
  }

  /** A renter withdraws a request; a host cancels a paid booking before it starts. */
  async cancelBooking(userId, bookingId, reason) {
    await this.#withLockedBooking(userId, bookingId, async (transaction, booking, actor) => {
      if (actor === 'renter') {
        await this.transitions.applyEvent(transaction, booking, {
          event: 'withdraw',
          actor,
          reason,
        });
        return;
      }
      const changes = { endDate: null, paidThroughDate: null };
      await this.transitions.applyEvent(transaction, booking, {
        event: 'cancel',
        actor,
        reason,
        changes,
      });
      await this.refunds.refundCancelledBooking(transaction, booking);
    });
  }

  async endRental(userId, bookingId, reason) {
    // Billing what is due first makes the end date the same whether or not the worker is late.
    await findOwnBooking(this.prisma, userId, bookingId);
    await this.renewals.chargeDuePeriods(bookingId);

    await this.#withLockedBooking(userId, bookingId, (transaction, booking, actor) => {
      const changes = buildEndingDeadlines(booking, this.#getToday(booking));
      return this.transitions.applyEvent(transaction, booking, {
        event: 'end',
        actor,
        reason,
        changes,
      });
    });
  }

  async payOverduePeriod(userId, bookingId) {
    await this.rateLimits.consumeHit(MANUAL_PAYMENT_LIMIT, `${userId}:${bookingId}`);
    const [payment] = await this.#withLockedBooking(
      userId,
      bookingId,
      async (transaction, booking, actor) => {
        const changes = { nextChargeAt: null };
        await this.transitions.applyEvent(transaction, booking, { event: 'pay', actor, changes });
        return this.charges.createPayments(transaction, [booking]);
      },
    );
    await this.#collectOrThrow(payment);
  }

  #withLockedBooking(userId, bookingId, operation) {
    return this.prisma.$transaction(async (transaction) => {
      await lockParties(transaction, await findOwnBooking(transaction, userId, bookingId));
      const booking = await lockBooking(transaction, bookingId);
      return operation(transaction, booking, getBookingRole(booking, userId));
    });
  }

  async #collectOrThrow(payment) {
    const result = await this.charges.collectPayment(payment);
    if (result?.status === 'refused') throw new PaymentDeclinedError(result.reason);
  }

  #getToday(booking) {
    return getCalendarDate(this.clock.now(), booking.timeZone);
  }
}
