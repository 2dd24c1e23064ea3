import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';

@Injectable()
@Dependencies(PrismaService, Clock, LiveEventsService, NotificationsService)
export class PayoutAccountsService {
  constructor(prisma, clock, liveEvents, notifications) {
    this.prisma = prisma;
    this.clock = clock;
    this.liveEvents = liveEvents;
    this.notifications = notifications;
  }

  async getAccount(userId) {
    const account = await this.prisma.payoutAccount.findUnique({ where: { userId } });
    if (!account) return { status: 'not_started', bankName: null, last4: null };
    return { status: account.status, bankName: account.bankName, last4: account.last4 };
  }

  /** Leaves an existing account as it is, so that payouts continue while it is being replaced. */
  async markOnboardingStarted(userId) {
    await this.prisma.payoutAccount.createMany({
      data: { userId, status: 'pending', createdAt: this.clock.now() },
      skipDuplicates: true,
    });
  }

  /** Makes the gateway's account the destination of the member's payouts. */
  async saveAccount(transaction, userId, { id, bankName, last4 }) {
    const previousAccount = await transaction.payoutAccount.findUnique({ where: { userId } });
    const account = { status: 'ready', providerRef: id, bankName, last4 };
    await transaction.payoutAccount.upsert({
      where: { userId },
      create: { ...account, userId, createdAt: this.clock.now() },
      update: account,
    });
    // Refused payouts skip the wait for their daily retry. One with an accountRef is being sent.
    await transaction.payout.updateMany({
      where: { hostId: userId, status: 'failed', accountRef: null },
      data: { nextCallAt: this.clock.now() },
    });

    const destination = `Your payouts now go to ${bankName}, account ending in ${last4}.`;
    const notice =
      previousAccount?.status === 'ready'
        ? {
            title: 'Your payout account was changed',
            body: `${destination} If you didn’t make this change, contact support right away.`,
          }
        : { title: 'Payouts are set up', body: destination };
    await this.notifications.notifyUser(transaction, {
      ...notice,
      userId,
      topic: 'account',
      path: buildAppPath('earnings'),
    });
    await this.liveEvents.publishChange(transaction, [userId], ['payouts', 'listings']);
  }
}
