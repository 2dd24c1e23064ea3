import { Dependencies, Injectable } from '@nestjs/common';
import { IDENTITY_ATTEMPTS_PER_DAY, IDENTITY_LINK_TTL_MINUTES } from '@stowhood/domain/identity';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInHour } from 'date-fns/constants';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, RateLimitError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { abandonChecks } from './abandon-checks.js';
import { FlowLinksService } from './flow/flow-links.service.js';
import { IdentityStatusService } from './identity-status.service.js';

const LINK_LIMIT = {
  name: 'identity-links-per-user',
  maxHits: 10,
  windowSeconds: secondsInHour,
  message: 'You’ve started the ID check too many times.',
};

@Injectable()
@Dependencies(PrismaService, Clock, RateLimitsService, IdentityStatusService, FlowLinksService)
export class IdentityStartService {
  constructor(prisma, clock, rateLimits, identityStatus, links) {
    this.prisma = prisma;
    this.clock = clock;
    this.rateLimits = rateLimits;
    this.identityStatus = identityStatus;
    this.links = links;
  }

  /** Returns the link to a new check, which replaces an unfinished one. */
  async startCheck(userId) {
    await this.rateLimits.consumeHit(LINK_LIMIT, userId);
    const { url, linkTokenHash } = this.links.createLink();
    const now = this.clock.now();
    const expiresAt = addMinutes(now, IDENTITY_LINK_TTL_MINUTES);

    await this.prisma.$transaction(async (transaction) => {
      await lockRow(transaction, 'User', userId);
      assertCanStart(await this.identityStatus.getStatus(userId, transaction), now);
      await abandonChecks(transaction, { userId, status: 'in_progress' }, now);
      await transaction.identityCheck.create({
        data: { userId, linkTokenHash, expiresAt, createdAt: now },
      });
    });
    return { url, expiresAt };
  }
}

function assertCanStart({ idStatus, nextAttemptAt }, now) {
  if (idStatus === 'verified') {
    throw new ConflictError('already_verified', 'Your ID is already verified.');
  }
  if (idStatus === 'in_review') {
    throw new ConflictError('already_in_review', 'We’re already reviewing your ID.');
  }
  if (nextAttemptAt) {
    const message = `You’ve used all ${IDENTITY_ATTEMPTS_PER_DAY} tries for today.`;
    throw new RateLimitError(message, Math.ceil((nextAttemptAt - now) / 1000));
  }
}
