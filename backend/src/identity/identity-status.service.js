import { Dependencies, Injectable } from '@nestjs/common';
import { IDENTITY_ATTEMPTS_PER_DAY } from '@stowhood/domain/identity';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { describeRejection } from './describe-rejection.js';

const ATTEMPT_WINDOW_HOURS = 24;

@Injectable()
@Dependencies(PrismaService, Clock)
export class IdentityStatusService {
  constructor(prisma, clock) {
    this.prisma = prisma;
    this.clock = clock;
  }

  async getStatus(userId, transaction = this.prisma) {
    const user = await transaction.user.findUniqueOrThrow({ where: { id: userId } });
    const checks = await this.#findRecentChecks(transaction, userId);
    const idStatus = user.idVerified ? 'verified' : (checks[0]?.status ?? 'not_started');
    return {
      phone: user.phone,
      phoneVerified: user.phoneVerified,
      idVerified: user.idVerified,
      idStatus,
      rejectionReason: idStatus === 'rejected' ? describeRejection(checks[0]) : null,
      ...this.#countAttempts(checks),
    };
  }

  // An expired check is left out before the sweep has marked it abandoned.
  #findRecentChecks(transaction, userId) {
    return transaction.identityCheck.findMany({
      where: {
        userId,
        status: { not: 'abandoned' },
        NOT: { status: 'in_progress', expiresAt: { lte: this.clock.now() } },
      },
      orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
      take: IDENTITY_ATTEMPTS_PER_DAY,
    });
  }

  // Only a rejection uses up an attempt.
  #countAttempts(checks) {
    const windowStart = subHours(this.clock.now(), ATTEMPT_WINDOW_HOURS);
    const rejections = checks.filter(
      ({ status, decidedAt }) => status === 'rejected' && decidedAt > windowStart,
    );
    const remainingAttempts = IDENTITY_ATTEMPTS_PER_DAY - rejections.length;
    const nextAttemptAt =
      remainingAttempts > 0 ? null : addHours(rejections.at(-1).decidedAt, ATTEMPT_WINDOW_HOURS);
    return { remainingAttempts, nextAttemptAt };
  }
}
