import { Dependencies, Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { isDatabaseUnavailable } from '../database/is-database-unavailable.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, PaymentDeclinedError } from '../http/api-errors.js';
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

  /** Calls `handleRequest` once for equal requests, and gives each of them its outcome. */
  async executeRequestOnce({ userId, key, route, body }, handleRequest) {
    const scopeHash = this.keyring.computeHash('idempotency-scope', userId, key, route, body);
    const isFirstRequest = await this.#claimScope(scopeHash, userId);
    const outcome = isFirstRequest
      ? await this.#recordOutcome(scopeHash, handleRequest)
      : await this.#readOutcome(scopeHash);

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

  async #recordOutcome(scopeHash, handleRequest) {
    let outcome;
    try {
      outcome = { body: await handleRequest() };
    } catch (error) {
      // The write may have committed before the connection was lost, so the key stays claimed.
      if (isDatabaseUnavailable(error)) throw error;
      // A declined payment is the one error that changes state, so only it is replayed.
      if (!(error instanceof PaymentDeclinedError)) {
        await this.prisma.idempotentRequest.deleteMany({ where: { scopeHash } });
        throw error;
      }
      outcome = { declineReason: error.message };
    }

    await this.prisma.idempotentRequest.updateMany({
      where: { scopeHash },
      data: { outcome: this.keyring.encryptBytes('idempotency-outcome', JSON.stringify(outcome)) },
    });
    return outcome;
  }

  async #readOutcome(scopeHash) {
    const stored = await this.prisma.idempotentRequest.findUnique({ where: { scopeHash } });
    if (stored?.outcome) {
      return JSON.parse(this.keyring.decryptBytes('idempotency-outcome', stored.outcome));
    }
    // The first request's process died, perhaps after its commit, so a rerun could write twice.
    if (stored && stored.createdAt < subMinutes(this.clock.now(), MAX_REQUEST_MINUTES)) {
      throw new ConflictError(
        'request_interrupted',
        'We couldn’t confirm whether that went through. Check before you try again.',
      );
    }
    throw new ConflictError(
      'request_in_progress',
      'We’re still working on that. Try again shortly.',
    );
  }
}
