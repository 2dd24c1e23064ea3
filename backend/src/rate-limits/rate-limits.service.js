import { Dependencies, Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { PrismaService } from '../database/prisma.service.js';
import { RateLimitError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { HOURLY, Sweep } from '../jobs/job.decorators.js';
import { KeyringService } from '../keyring/keyring.service.js';

/** Fixed-window counters in PostgreSQL, shared by all API processes and timed by the Clock. */
@Injectable()
@Dependencies(PrismaService, Clock, KeyringService)
export class RateLimitsService {
  constructor(prisma, clock, keyring) {
    this.prisma = prisma;
    this.clock = clock;
    this.keyring = keyring;
  }

  /**
   * Counts one hit by `subject` against `limit` (`{ name, maxHits, windowSeconds, message }`) and
   * throws a RateLimitError past `maxHits`. Call it outside any transaction.
   */
  async consumeHit(limit, subject) {
    const now = this.clock.now();
    const [{ hitCount, endsAt }] = await this.prisma.$queryRaw`
      INSERT INTO "RateLimitWindow" AS stored ("keyHash", "hitCount", "endsAt")
      VALUES (${this.#hashKey(limit, subject)}, 1, ${addSeconds(now, limit.windowSeconds)})
      ON CONFLICT ("keyHash") DO UPDATE SET
        "hitCount" = CASE WHEN stored."endsAt" > ${now} THEN stored."hitCount" + 1 ELSE 1 END,
        "endsAt" = CASE WHEN stored."endsAt" > ${now} THEN stored."endsAt" ELSE excluded."endsAt" END
      RETURNING "hitCount", "endsAt"`;

    if (hitCount > limit.maxHits) {
      throw new RateLimitError(limit.message, Math.ceil((endsAt - now) / 1000));
    }
  }

  /** Takes back a hit whose action failed through no fault of `subject`. */
  async refundHit(limit, subject) {
    await this.prisma.rateLimitWindow.updateMany({
      where: { keyHash: this.#hashKey(limit, subject), hitCount: { gt: 0 } },
      data: { hitCount: { decrement: 1 } },
    });
  }

  @Sweep('rate-limits:delete-expired', HOURLY)
  async deleteExpiredWindows() {
    await this.prisma.rateLimitWindow.deleteMany({ where: { endsAt: { lte: this.clock.now() } } });
  }

  #hashKey(limit, subject) {
    return this.keyring.computeHash('rate-limit', limit.name, subject);
  }
}
