import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { StepUpService } from '../auth/step-up.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { UnavailableError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { GatewayClient, GatewayUnavailableError } from '../integrations/gateway-client.js';
import { PaymentMethodsService } from '../payment-methods/payment-methods.service.js';
import { PayoutAccountsService } from '../payout-accounts/payout-accounts.service.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { SETTINGS } from '../settings/settings.js';

// Also keeps the hosted page from being used to test stolen cards.
const SETUP_LIMIT = {
  name: 'gateway-setup',
  maxHits: 20,
  windowSeconds: 3600,
  message: 'You’ve opened the payment page too many times.',
};

/** Starts the gateway's hosted pages. SetupResultsService applies what the member enters there. */
@Injectable()
@Dependencies(
  SETTINGS,
  PrismaService,
  Clock,
  GatewayClient,
  RateLimitsService,
  StepUpService,
  PaymentMethodsService,
  PayoutAccountsService,
)
export class SetupsService {
  constructor(
    settings,
    prisma,
    clock,
    gateway,
    rateLimits,
    stepUp,
    paymentMethods,
    payoutAccounts,
  ) {
    this.settings = settings;
    this.prisma = prisma;
    this.clock = clock;
    this.gateway = gateway;
    this.rateLimits = rateLimits;
    this.stepUp = stepUp;
    this.paymentMethods = paymentMethods;
    this.payoutAccounts = payoutAccounts;
  }

  async startCardSetup(user) {
    await this.paymentMethods.assertBelowCardLimit(user.id);
    return this.#startSetup(user.id, 'card', 'payment-methods/setup');
  }

  async startPayoutOnboarding(user) {
    const { status } = await this.payoutAccounts.getAccount(user.id);
    if (status === 'ready') await this.stepUp.assertSteppedUp(user);
    const hostedPage = await this.#startSetup(user.id, 'payout_account', 'payouts/onboarding');
    await this.payoutAccounts.markOnboardingStarted(user.id);
    return hostedPage;
  }

  async #startSetup(userId, kind, routePath) {
    await this.rateLimits.consumeHit(SETUP_LIMIT, userId);
    const id = randomUUID();
    const returnUrl = `${this.settings.PUBLIC_URL}/${routePath}/${id}/return`;
    try {
      const setup = await this.gateway.createSetup({ kind, customerId: userId, returnUrl });
      await this.prisma.gatewaySetup.create({
        data: { id, userId, kind, providerRef: setup.id, createdAt: this.clock.now() },
      });
      return { url: setup.url };
    } catch (error) {
      if (!(error instanceof GatewayUnavailableError)) throw error;
      await this.rateLimits.refundHit(SETUP_LIMIT, userId);
      throw new UnavailableError(
        'Our payment provider isn’t answering. Try again in a few minutes.',
        error,
      );
    }
  }
}
