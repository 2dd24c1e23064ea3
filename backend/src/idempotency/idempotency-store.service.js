import { Dependencies, Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { HOURLY, Sweep } from '../jobs/job.decorators.js';
import { KeyringService } from '../keyring/keyring.service.js';

const KEY_TTL_HOURS = 24;

@Injectable()
@Dependencies(PrismaService, Clock, KeyringService)
export class IdempotencyStoreService {
  constructor(prisma, clock, keyring) {
    this.prisma = prisma;
    this.clock = clock;
    this.keyring = keyring;
  }

  /** Resolves to whether the scope was free. Waits for a transaction that is claiming it. */
  async claimScope(transaction, { scopeHash, callerId }) {
    const now = this.clock.now();
    const rowCount = await transaction.$executeRaw`
      INSERT INTO "IdempotentRequest" AS stored ("scopeHash", "userId", "createdAt")
      VALUES (${scopeHash}, ${callerId}::uuid, ${now})
      ON CONFLICT ("scopeHash") DO UPDATE SET outcome = NULL, "createdAt" = ${now}
      WHERE stored."createdAt" <= ${this.#getExpiryCutoff()}`;
    return rowCount === 1;
  }

  async releaseScope({ scopeHash }) {
    await this.prisma.idempotentRequest.deleteMany({ where: { scopeHash, outcome: null } });
  }

  /** Resolves to `{ createdAt, outcome }`, or to null if the scope is free. */
  async findRequest({ scopeHash }) {
    const row = await this.prisma.idempotentRequest.findFirst({
      where: { scopeHash, createdAt: { gt: this.#getExpiryCutoff() } },
    });
    if (!row) return null;
    const outcome =
      row.outcome && JSON.parse(this.keyring.decryptBytes('idempotency-outcome', row.outcome));
    return { createdAt: row.createdAt, outcome };
  }

  async saveOutcome(transaction, { scopeHash }, outcome) {
    await transaction.idempotentRequest.updateMany({
      where: { scopeHash },
      data: { outcome: this.keyring.encryptBytes('idempotency-outcome', JSON.stringify(outcome)) },
    });
  }

  @Sweep('idempotency:delete-expired', HOURLY)
  async deleteExpiredRequests() {
    const where = { createdAt: { lte: this.#getExpiryCutoff() } };
    await this.prisma.idempotentRequest.deleteMany({ where });
  }

  #getExpiryCutoff() {
    return subHours(this.clock.now(), KEY_TTL_HOURS);
  }
}
