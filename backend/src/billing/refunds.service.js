import { Dependencies, Injectable } from '@nestjs/common';
import { lockRow } from '../database/lock-row.js';
import { ConflictError, NotFoundError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { buildCancellationLines } from '../ledger/ledger-lines.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { PayoutsService } from '../payouts/payouts.service.js';
import { SEND_REFUND_JOB } from './refund-sender.service.js';

@Injectable()
@Dependencies(Clock, LedgerService, PayoutsService)
export class RefundsService {
  constructor(clock, ledger, payouts) {
    this.clock = clock;
    this.ledger = ledger;
    this.payouts = payouts;
  }

  /** Refunds the one payment of a booking that was cancelled before its start, with no payout. */
  async refundCancelledBooking(transaction, booking) {
    const { id } = await transaction.payment.findFirstOrThrow({ where: { bookingId: booking.id } });
    const payment = await lockPayment(transaction, id);
    const hasGoodwillRefund = payment.refund !== null;

    const lines = buildCancellationLines(booking, { hasGoodwillRefund });
    await this.ledger.appendEntry(transaction, 'cancellation', payment.id, lines);
    await this.payouts.cancelRentPayout(transaction, payment.id);
    if (!hasGoodwillRefund) await this.#createRefund(transaction, payment);
  }

  /** Refunds a payment in full. The host keeps the payout and the period stays paid. */
  async refundAtPlatformCost(transaction, paymentId) {
    const payment = await lockPayment(transaction, paymentId);
    if (!payment) throw new NotFoundError('payment');
    if (payment.refund || payment.chargedBackAt) {
      throw new ConflictError('already_refunded', 'This payment has already been returned.');
    }
    if (payment.status !== 'succeeded') {
      throw new ConflictError('not_refundable', 'Only a successful payment can be refunded.');
    }

    await this.ledger.appendMovement(transaction, 'goodwill_refund', payment);
    return this.#createRefund(transaction, payment);
  }

  async #createRefund(transaction, payment) {
    const now = this.clock.now();
    const data = { paymentId: payment.id, createdAt: now };
    if (payment.chargedBackAt) {
      await this.ledger.appendMovement(transaction, 'refund_superseded', payment);
      return transaction.refund.create({ data: { ...data, status: 'superseded', settledAt: now } });
    }

    const refund = await transaction.refund.create({
      data: { ...data, status: 'pending', nextCallAt: now },
    });
    await enqueueJob(transaction, SEND_REFUND_JOB, { refundId: refund.id });
    return refund;
  }
}

async function lockPayment(transaction, id) {
  await lockRow(transaction, 'Payment', id);
  return transaction.payment.findUnique({ where: { id }, include: { refund: true } });
}
