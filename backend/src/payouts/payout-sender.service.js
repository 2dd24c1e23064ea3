import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { getCalendarDate, toUtcDate } from '@stowhood/domain/calendar-dates';
import { formatPrice } from '@stowhood/domain/money';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import {
  acquireCallLease,
  awaitKnownResult,
  buildNextAttempt,
  updateCurrentAttempt,
} from '../integrations/gateway-calls.js';
import { GatewayClient } from '../integrations/gateway-client.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { JobHandler, Sweep } from '../jobs/job.decorators.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';

export const SEND_PAYOUT_JOB = 'payouts:send-payout';

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  GatewayClient,
  DeadlinesService,
  LedgerService,
  NotificationsService,
  LiveEventsService,
)
export class PayoutSenderService {
  constructor(prisma, clock, gateway, deadlines, ledger, notifications, liveEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.gateway = gateway;
    this.deadlines = deadlines;
    this.ledger = ledger;
    this.notifications = notifications;
    this.liveEvents = liveEvents;
  }

  @Sweep('payouts:send-due-payouts')
  sendDuePayouts() {
    return this.deadlines.processDueRows(this.prisma.payout, 'nextCallAt', (payoutId) =>
      this.sendPayout({ payoutId }),
    );
  }

  /** The job only saves waiting for the next sweep. */
  @JobHandler(SEND_PAYOUT_JOB)
  async sendPayout({ payoutId }) {
    if (!(await acquireCallLease(this.prisma.payout, payoutId, this.clock.now()))) return;
    await this.#assignDestination(payoutId);
    const payout = await this.prisma.payout.findUniqueOrThrow({
      where: { id: payoutId },
      include: { booking: { select: { listingTitle: true, timeZone: true } } },
    });
    // The recipient has no payout account yet. The next sweep looks again.
    if (!payout.accountRef) return;

    const result = await awaitKnownResult(
      this.gateway.sendTransfer({
        idempotencyKey: `${payout.id}-${payout.attempt}`,
        accountRef: payout.accountRef,
        amountCents: payout.amountCents,
        description: payout.claimId ? 'Stowhood claim' : 'Stowhood rent',
      }),
    );
    if (!result) return;

    await this.prisma.$transaction(async (transaction) => {
      if (result.status === 'succeeded') await this.#storeSuccess(transaction, payout, result);
      else await this.#storeRefusal(transaction, payout, result);
      await this.liveEvents.publishChange(
        transaction,
        [payout.hostId],
        ['payouts', 'bookings', 'claims'],
      );
    });
  }

  /** An attempt keeps its destination, even if the recipient changes accounts before its result. */
  #assignDestination(payoutId) {
    return this.prisma.$executeRaw`
      UPDATE "Payout" AS payout SET "accountRef" = account."providerRef"
      FROM "PayoutAccount" AS account
      WHERE payout.id = ${payoutId}::uuid AND payout."accountRef" IS NULL
        AND account."userId" = payout."hostId" AND account.status = 'ready'`;
  }

  async #storeSuccess(transaction, payout, { providerRef }) {
    const paidAt = this.clock.now();
    const paidDate = toUtcDate(getCalendarDate(paidAt, payout.booking.timeZone));
    const data = {
      status: 'paid',
      providerRef,
      paidAt,
      paidDate,
      failureReason: null,
      nextCallAt: null,
    };
    if (!(await updateCurrentAttempt(transaction.payout, payout, data))) return;

    await this.ledger.appendMovement(transaction, 'transfer', payout);
    await this.#notifyRecipient(transaction, payout, {
      title: 'Payout sent',
      body: `${describePayout(payout)} is on its way to your bank.`,
    });
  }

  async #storeRefusal(transaction, payout, { reason }) {
    const data = {
      ...buildNextAttempt(reason, this.clock.now()),
      status: 'failed',
      accountRef: null,
    };
    const isStored = await updateCurrentAttempt(transaction.payout, payout, data);
    if (!isStored || payout.attempt > 1) return;

    await this.#notifyRecipient(transaction, payout, {
      title: 'Check your payout account',
      body: `We couldn’t send ${describePayout(payout)}. It’s still yours, and we’ll try again every day. Reason: ${reason}`,
    });
  }

  #notifyRecipient(transaction, payout, text) {
    const notice = {
      ...text,
      userId: payout.hostId,
      topic: 'payments',
      path: buildAppPath('earnings'),
    };
    return this.notifications.notifyUser(transaction, notice);
  }
}

function describePayout({ amountCents, claimId, booking }) {
  const subject = claimId ? 'your claim' : `“${booking.listingTitle}”`;
  return `${formatPrice(amountCents)} for ${subject}`;
}
