import { Dependencies, Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import { isDatabaseUnavailable } from '../database/is-database-unavailable.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, NotFoundError, PaymentDeclinedError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { KeyringService } from '../keyring/keyring.service.js';
import { IdempotencyStoreService } from './idempotency-store.service.js';

const MAX_REQUEST_MINUTES = 1;

@Injectable()
@Dependencies(PrismaService, Clock, KeyringService, IdempotencyStoreService)
export class IdempotencyService {
  constructor(prisma, clock, keyring, store) {
    this.prisma = prisma;
    this.clock = clock;
    this.keyring = keyring;
    this.store = store;
  }

  buildScope(callerId, key, route, body) {
    const scopeHash = this.keyring.computeHash('idempotency-scope', callerId, key, route, body);
    return { scopeHash, callerId };
  }

  /**
   * Runs `operation(transaction)`, which returns the response body, once per `scope`. The write and
   * its outcome commit together, so no crash leaves the outcome unknown. `scope` may be undefined.
   */
  async runTransactionOnce(scope, operation) {
    if (!scope) return this.prisma.$transaction(operation);

    const firstOutcome = await this.prisma.$transaction(async (transaction) => {
      if (!(await this.store.claimScope(transaction, scope))) return null;
      const outcome = { body: await operation(transaction) };
      await this.store.saveOutcome(transaction, scope, outcome);
      return outcome;
    });
    const { body } = firstOutcome ?? (await this.#handleRetry(scope));
    return body;
  }

  /** Replays before the checks that precede `runTransactionOnce`, which may refuse a retry. */
  async replayOrExecuteRequest(scope, handleRequest) {
    const stored = await this.store.findRequest(scope);
    return stored?.outcome ? stored.outcome.body : handleRequest();
  }

  /** Applies equal requests once, through `handleRequest`, and stores the outcome afterwards. */
  async executeRequestOnce(scope, handleRequest, isSafeToRerun) {
    const isFirstRequest = await this.store.claimScope(this.prisma, scope);
    const outcome = isFirstRequest
      ? await this.#handleFirstRequest(scope, handleRequest)
      : await this.#handleRetry(scope, handleRequest, isSafeToRerun);

    if (outcome.declineReason) throw new PaymentDeclinedError(outcome.declineReason);
    return outcome.body;
  }

  async #handleFirstRequest(scope, handleRequest) {
    try {
      return await this.#recordOutcome(scope, handleRequest);
    } catch (error) {
      // A write may have committed before its connection was lost, so then the key stays claimed.
      if (!isDatabaseUnavailable(error)) await this.store.releaseScope(scope);
      throw error;
    }
  }

  async #handleRetry(scope, handleRequest, isSafeToRerun) {
    const stored = await this.store.findRequest(scope);
    if (stored?.outcome) return stored.outcome;
    // The first request may have committed, and the state that refuses a rerun may be gone by now.
    if (stored && stored.createdAt < subMinutes(this.clock.now(), MAX_REQUEST_MINUTES)) {
      throw new ConflictError(
        'request_interrupted',
        'We couldn’t confirm whether that went through. Check before you try again.',
      );
    }
    const outcome = isSafeToRerun && (await this.#rerunRequest(scope, handleRequest));
    if (outcome) return outcome;

    throw new ConflictError(
      'request_in_progress',
      'Your last try may have gone through. If it doesn’t show in a minute, try again.',
    );
  }

  /** Resolves to null on a refusal that the first request's success could have caused. */
  async #rerunRequest(scope, handleRequest) {
    try {
      return await this.#recordOutcome(scope, handleRequest);
    } catch (error) {
      if (error instanceof ConflictError || error instanceof NotFoundError) return null;
      throw error;
    }
  }

  async #recordOutcome(scope, handleRequest) {
    let outcome;
    try {
      outcome = { body: await handleRequest() };
    } catch (error) {
      // A declined payment is the one error that changes state, so only it is replayed.
      if (!(error instanceof PaymentDeclinedError)) throw error;
      outcome = { declineReason: error.message };
    }

    await this.store.saveOutcome(this.prisma, scope, outcome);
    return outcome;
  }
}
