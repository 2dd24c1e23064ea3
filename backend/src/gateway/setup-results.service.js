import { Dependencies, Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { GatewayClient, GatewayUnavailableError } from '../integrations/gateway-client.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { HOURLY, JobHandler, Sweep } from '../jobs/job.decorators.js';
import { PaymentMethodsService } from '../payment-methods/payment-methods.service.js';
import { PayoutAccountsService } from '../payout-accounts/payout-accounts.service.js';

export const SYNC_SETUP_JOB = 'gateway:sync-setup';
const SETUP_TTL_HOURS = 1;

/**
 * Applies the result of a hosted page exactly once. The member's return, the gateway's event and a
 * sweep each trigger a read of the setup, so none of them has to arrive, or to arrive in order.
 */
@Injectable()
@Dependencies(PrismaService, Clock, GatewayClient, PaymentMethodsService, PayoutAccountsService)
export class SetupResultsService {
  constructor(prisma, clock, gateway, paymentMethods, payoutAccounts) {
    this.prisma = prisma;
    this.clock = clock;
    this.gateway = gateway;
    this.paymentMethods = paymentMethods;
    this.payoutAccounts = payoutAccounts;
  }

  /** Syncs before the app reopens, so that it shows the result at once. */
  async syncOnReturn(setupId) {
    const setup = await this.prisma.gatewaySetup.findUnique({ where: { id: setupId } });
    try {
      if (setup) await this.syncSetup({ setupRef: setup.providerRef });
    } catch (error) {
      // The member must still get back to the app; the event or the sweep applies the result.
      if (!(error instanceof GatewayUnavailableError)) throw error;
    }
  }

  @Sweep('gateway:sync-stale-setups', HOURLY)
  async syncStaleSetups() {
    const setups = await this.prisma.gatewaySetup.findMany({
      where: { createdAt: { lte: subHours(this.clock.now(), SETUP_TTL_HOURS) } },
      select: { providerRef: true },
    });
    for (const { providerRef: setupRef } of setups) {
      await enqueueJob(this.prisma, SYNC_SETUP_JOB, { setupRef }, { deduplicationKey: setupRef });
    }
  }

  @JobHandler(SYNC_SETUP_JOB)
  async syncSetup({ setupRef }) {
    const setup = await this.prisma.gatewaySetup.findUnique({ where: { providerRef: setupRef } });
    if (!setup) return;
    const result = await this.gateway.getSetup(setupRef);
    if (result.status === 'open') return;

    await this.prisma.$transaction(async (transaction) => {
      await lockRow(transaction, 'User', setup.userId);
      const { count } = await transaction.gatewaySetup.deleteMany({ where: { id: setup.id } });
      if (count === 0 || result.status !== 'completed') return;

      const user = await transaction.user.findUniqueOrThrow({ where: { id: setup.userId } });
      if (user.status !== 'deleted') await this.#applyResult(transaction, setup, result);
      else if (result.card)
        await this.paymentMethods.enqueueCardDeletion(transaction, result.card.id);
    });
  }

  async #applyResult(transaction, { userId, kind }, { card, payoutAccount }) {
    if (kind === 'card') {
      await this.paymentMethods.saveCard(transaction, userId, card);
      return;
    }
    await this.payoutAccounts.saveAccount(transaction, userId, payoutAccount);
    // A page that was opened earlier would otherwise replace this account without a fresh code.
    await transaction.gatewaySetup.deleteMany({ where: { userId, kind } });
  }
}
