import { Dependencies, Injectable } from '@nestjs/common';
import { REPORT_TARGET_LABELS } from '@stowhood/domain/report-rules';
import { secondsInDay } from 'date-fns/constants';
import { buildPartyFilter } from '../bookings/booking-access.js';
import { isUniqueViolation, PrismaService } from '../database/prisma.service.js';
import { ConflictError, NotFoundError, ValidationError } from '../http/api-errors.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import { Clock } from '../integrations/clock.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { UserMapper } from '../users/user.mapper.js';
import { toReport } from './report.mapper.js';

const REPORT_LIMIT = {
  name: 'reports-per-user',
  maxHits: 20,
  windowSeconds: secondsInDay,
  message: 'That’s a lot of reports for one day.',
};

@Injectable()
@Dependencies(PrismaService, Clock, IdempotencyService, RateLimitsService, UserMapper)
export class ReportsService {
  constructor(prisma, clock, idempotency, rateLimits, userMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.idempotency = idempotency;
    this.rateLimits = rateLimits;
    this.userMapper = userMapper;
  }

  async fileReport(reporterId, fields, idempotencyScope) {
    await this.rateLimits.consumeHit(REPORT_LIMIT, reporterId);
    const subject = await this.#findSubject(reporterId, fields);
    if (!subject) throw new NotFoundError(REPORT_TARGET_LABELS[fields.targetType].toLowerCase());
    if (subject.id === reporterId)
      throw new ValidationError({ targetId: 'You can’t report yourself.' });

    try {
      return await this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
        const report = await transaction.report.create({
          data: { ...fields, reporterId, subjectId: subject.id, createdAt: this.clock.now() },
        });
        return { ...toReport(report), subject: this.userMapper.toSummary(subject) };
      });
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new ConflictError(
        'already_reported',
        'You’ve already reported this, and we’re looking into it.',
      );
    }
  }

  /** The member behind the target, or null when the reporter cannot see the target. */
  #findSubject(reporterId, { targetType, targetId: id }) {
    if (targetType === 'user') return this.prisma.user.findUnique({ where: { id } });
    if (targetType === 'listing')
      return this.prisma.listing.findUnique({ where: { id, status: { not: 'draft' } } }).host();
    const conversation = buildPartyFilter(reporterId);
    return this.prisma.message.findUnique({ where: { id, conversation } }).sender();
  }
}
