import { Dependencies, Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { isDatabaseUnavailable } from '../database/is-database-unavailable.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, NotFoundError, PaymentDeclinedError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { HOURLY, Sweep } from '../jobs/job.decorators.js';
import { KeyringService } from '../keyring/keyring.service.js';

const KEY_TTL_HOURS = 24;
const MAX_REQUEST_MINUTES = 1;

@Injectable()
@Dependencies(PrismaService, Clock, KeyringService)
export class IdempotencyService {
  constructor(prisma, clock, keyring) {
    this.prisma = prisma;
    this.clock = clock;
    this.keyring = keyring;
  }

  /** Applies equal requests once, through `handleRequest`, and gives each of them the outcome. */
  async executeRequestOnce({ userId, key, route, body, isSafeToRerun }, handleRequest) {
    const scopeHash = this.keyring.computeHash('idempotency-scope', userId, key, route, body);
    const isFirstRequest = await this.#claimScope(scopeHash, userId);
    const outcome = isFirstRequest
      ? await this.#handleFirstRequest(scopeHash, handleRequest)
      : await this.#handleRetry(scopeHash, handleRequest, isSafeToRerun);

    if (outcome.declineReason) throw new PaymentDeclinedError(outcome.declineReason);
    return outcome.body;
  }

  @Sweep('idempotency:delete-expired', HOURLY)
  async deleteExpiredRequests() {
    const where = { createdAt: { lte: subHours(this.clock.now(), KEY_TTL_HOURS) } };
    await this.prisma.idempotentRequest.deleteMany({ where });
  }

  async #claimScope(scopeHash, userId) {
    const now = this.clock.now();
    const rowCount = await this.prisma.$executeRaw`
      INSERT INTO "IdempotentRequest" AS stored ("scopeHash", "userId", "createdAt")
      VALUES (${scopeHash}, ${userId}::uuid, ${now})
      ON CONFLICT ("scopeHash") DO UPDATE SET outcome = NULL, "createdAt" = ${now}
      WHERE stored."createdAt" <= ${subHours(now, KEY_TTL_HOURS)}`;
    return rowCount === 1;
  }

  async #handleFirstRequest(scopeHash, handleRequest) {
    try {
      return await this.#recordOutcome(scopeHash, handleRequest);
    } catch (error) {
      // A write may have committed before its connection was lost, so then the key stays claimed.
      if (!isDatabaseUnavailable(error)) {
        await this.prisma.idempotentRequest.deleteMany({ where: { scopeHash, outcome: null } });
      }
      throw error;
    }
  }

  async #handleRetry(scopeHash, handleRequest, isSafeToRerun) {
    const stored = await this.prisma.idempotentRequest.findUnique({ where: { scopeHash } });
    if (stored?.outcome) {
      return JSON.parse(this.keyring.decryptBytes('idempotency-outcome', stored.outcome));
    }
    // The first request may have committed, and the state that refuses a rerun may be gone by now.
    if (stored && stored.createdAt < subMinutes(this.clock.now(), MAX_REQUEST_MINUTES)) {
      throw new ConflictError(
        'request_interrupted',
        'We couldn’t confirm whether that went through. Check before you try again.',
      );
    }
    const outcome = isSafeToRerun && (await this.#rerunRequest(scopeHash, handleRequest));
    if (outcome) return outcome;

    throw new ConflictError(
      'request_in_progress',
      'Your last try may have gone through. If it doesn’t show in a minute, try again.',
    );
  }

  /** Resolves to null on a refusal that the first request's success could have caused. */
  async #rerunRequest(scopeHash, handleRequest) {
    try {
      return await this.#recordOutcome(scopeHash, handleRequest);
    } catch (error) {
      if (error instanceof ConflictError || error instanceof NotFoundError) return null;
      throw error;
    }
  }

  async #recordOutcome(scopeHash, handleRequest) {
    let outcome;
    try {
      outcome = { body: await handleRequest() };
    } catch (error) {
      // A declined payment is the one error that changes state, so only it is replayed.
      if (!(error instanceof PaymentDeclinedError)) throw error;
      outcome = { declineReason: error.message };
    }

    await this.prisma.idempotentRequest.updateMany({
      where: { scopeHash },
      data: { outcome: this.keyring.encryptBytes('idempotency-outcome', JSON.stringify(outcome)) },
    });
    return outcome;
  }
}
