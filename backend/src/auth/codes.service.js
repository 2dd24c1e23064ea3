import { randomInt } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  CODE_LENGTH,
  CODE_MAX_ATTEMPTS,
  CODE_RESEND_SECONDS,
  CODE_TTL_MINUTES,
} from '@stowhood/domain/account';
import { addMinutes } from 'date-fns/addMinutes';
import { PrismaService } from '../database/prisma.service.js';
import { ValidationError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { HOURLY, Sweep } from '../jobs/job.decorators.js';
import { KeyringService } from '../keyring/keyring.service.js';
import { CodeDeliveryService } from './code-delivery.service.js';

/**
 * One-time codes. A `scope` is `{ purpose, email?, phone?, userId? }`, with exactly one of `email`
 * and `phone`; a code is valid only for the scope that it was sent for.
 */
@Injectable()
@Dependencies(PrismaService, Clock, KeyringService, CodeDeliveryService)
export class CodesService {
  constructor(prisma, clock, keyring, delivery) {
    this.prisma = prisma;
    this.clock = clock;
    this.keyring = keyring;
    this.delivery = delivery;
  }

  /** Sends a new code, which replaces the scope's previous one. */
  async sendCode(scope, ipAddress) {
    await this.delivery.reserveDelivery(scope, ipAddress);

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const scopeHash = this.#hashScope(scope);
    const data = {
      codeHash: this.#hashCode(scopeHash, code),
      attemptCount: 0,
      expiresAt: addMinutes(this.clock.now(), CODE_TTL_MINUTES),
    };
    await this.prisma.oneTimeCode.upsert({
      where: { scopeHash },
      create: { scopeHash, ...data },
      update: data,
    });

    await this.delivery.deliverCode(scope, code);
    return { resendAfterSeconds: CODE_RESEND_SECONDS };
  }

  /** Uses up `code` or throws a ValidationError. Call it outside any transaction. */
  async consumeCode(scope, code) {
    const scopeHash = this.#hashScope(scope);

    // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
    const [stored] = await this.prisma.$queryRaw`
      UPDATE "OneTimeCode" SET "attemptCount" = "attemptCount" + 1
      WHERE "scopeHash" = ${scopeHash}
        AND "attemptCount" < ${CODE_MAX_ATTEMPTS}
        AND "expiresAt" > ${this.clock.now()}
      RETURNING "attemptCount"`;
    if (!stored) {
      throw new ValidationError(
        { code: 'That code is no longer valid. Ask for a new one.' },
        'code_expired',
      );
    }

    const { count } = await this.prisma.oneTimeCode.deleteMany({
      where: { scopeHash, codeHash: this.#hashCode(scopeHash, code) },
    });
    if (count === 0) {
      const message = describeIncorrectCode(CODE_MAX_ATTEMPTS - stored.attemptCount);
      throw new ValidationError({ code: message }, 'code_incorrect');
    }
  }

  @Sweep('codes:delete-expired', HOURLY)
  async deleteExpiredCodes() {
    await this.prisma.oneTimeCode.deleteMany({ where: { expiresAt: { lte: this.clock.now() } } });
  }

  #hashScope({ purpose, email, phone, userId }) {
    return this.keyring.computeHash('code-scope', purpose, email ?? phone, userId);
  }

  #hashCode(scopeHash, code) {
    return this.keyring.computeHash('code', scopeHash, code);
  }
}

function describeIncorrectCode(remainingAttempts) {
  if (remainingAttempts === 0) return 'That code isn’t right. Ask for a new one.';
  return `That code isn’t right. ${remainingAttempts} ${remainingAttempts === 1 ? 'try' : 'tries'} left.`;
}
