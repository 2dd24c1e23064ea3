import { Dependencies, Injectable } from '@nestjs/common';
import { getPayoutDate } from '@stowhood/domain/booking-rules';
import {
  fromUtcDate,
  getCalendarDate,
  getStartOfDay,
  toUtcDate,
} from '@stowhood/domain/calendar-dates';
import { lockRow } from '../database/lock-row.js';
import { ConflictError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { SEND_PAYOUT_JOB } from './payout-sender.service.js';

@Injectable()
@Dependencies(Clock, LedgerService, LiveEventsService)
export class PayoutsService {
  constructor(clock, ledger, liveEvents) {
    this.clock = clock;
    this.ledger = ledger;
    this.liveEvents = liveEvents;
  }

  async scheduleRentPayout(transaction, booking, payment) {
    await this.#createPayout(
      transaction,
      booking,
      getPayoutDate(fromUtcDate(payment.periodStart)),
      {
        hostId: booking.hostId,
        paymentId: payment.id,
        periodStart: payment.periodStart,
        amountCents: booking.monthlyPriceCents,
      },
    );
  }

  /** Pays `claimId` at most once, as soon as `userId` has a payout account. */
  async scheduleClaimPayout(transaction, { claimId, bookingId, userId, amountCents }) {
    await lockRow(transaction, 'Claim', claimId);
    if ((await transaction.payout.count({ where: { claimId } })) > 0) return;

    const booking = await transaction.booking.findUniqueOrThrow({ where: { id: bookingId } });
    const today = getCalendarDate(this.clock.now(), booking.timeZone);
    const payout = await this.#createPayout(transaction, booking, today, {
      hostId: userId,
      claimId,
      amountCents,
    });
    await this.ledger.appendMovement(transaction, 'claim', payout);
    await this.liveEvents.publishChange(transaction, [userId], ['payouts']);
  }

  /** Only for a cancellation before the start date, when the transfer is over a day away. */
  async cancelRentPayout(transaction, paymentId) {
    await transaction.payout.update({
      where: { paymentId, status: 'scheduled', accountRef: null },
      data: { status: 'cancelled', nextCallAt: null },
    });
  }

  /** Sends a failed payout now, ahead of its daily retry. */
  async retryPayout(transaction, payoutId) {
    const { count } = await transaction.payout.updateMany({
      where: { id: payoutId, status: 'failed' },
      data: { nextCallAt: this.clock.now() },
    });
    if (count === 0)
      throw new ConflictError('not_retryable', 'Only a failed payout can be retried.');
    await enqueueJob(transaction, SEND_PAYOUT_JOB, { payoutId });
  }

  async #createPayout(transaction, booking, scheduledDate, columns) {
    const now = this.clock.now();
    const payout = await transaction.payout.create({
      data: {
        ...columns,
        bookingId: booking.id,
        status: 'scheduled',
        scheduledDate: toUtcDate(scheduledDate),
        nextCallAt: getStartOfDay(scheduledDate, booking.timeZone),
        createdAt: now,
      },
      select: { id: true, amountCents: true, nextCallAt: true },
    });
    if (payout.nextCallAt <= now) {
      await enqueueJob(transaction, SEND_PAYOUT_JOB, { payoutId: payout.id });
    }
    return payout;
  }
}
