import { Dependencies, Injectable } from '@nestjs/common';
import { fromUtcDate, getCalendarDate } from '@stowhood/domain/calendar-dates';
import {
  buildClaimAmountRule,
  CLAIM_KIND_BY_ROLE,
  computeClaimTerms,
} from '@stowhood/domain/claim-rules';
import { validateNumber } from '@stowhood/domain/field-rules';
import { secondsInDay } from 'date-fns/constants';
import { getBookingRole } from '../booking-lifecycle/booking-state.js';
import { findOwnBooking } from '../bookings/booking-access.js';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError, NotFoundError, ValidationError } from '../http/api-errors.js';
import { IdempotencyService } from '../idempotency/idempotency.service.js';
import { Clock } from '../integrations/clock.js';
import { PhotosService } from '../photos/photos.service.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { CLAIM_DETAIL_INCLUDE, CLAIM_SUMMARY_INCLUDE, ClaimMapper } from './claim.mapper.js';
import { lockUndecidedClaim } from './lock-undecided-claim.js';

const BOOKING_INCLUDE = { claims: { include: CLAIM_SUMMARY_INCLUDE, orderBy: { id: 'desc' } } };
const WRITE_LIMIT = {
  name: 'claim-writes-per-user',
  maxHits: 30,
  windowSeconds: secondsInDay,
  message: 'That’s a lot of claim updates for one day.',
};

/** Claims as their filers see them. */
@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  IdempotencyService,
  RateLimitsService,
  PhotosService,
  ClaimMapper,
)
export class ClaimsService {
  constructor(prisma, clock, idempotency, rateLimits, photos, claimMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.idempotency = idempotency;
    this.rateLimits = rateLimits;
    this.photos = photos;
    this.claimMapper = claimMapper;
  }

  async listBookingClaims(userId, bookingId) {
    const booking = await findOwnBooking(this.prisma, userId, bookingId, BOOKING_INCLUDE);
    const ownClaims = booking.claims.filter(({ filerId }) => filerId === userId);
    return {
      terms: this.#computeTerms(booking, userId),
      items: ownClaims.map((claim) => this.claimMapper.toSummary(claim)),
      nextCursor: null,
    };
  }

  async getClaim(filerId, claimId, transaction = this.prisma) {
    const claim = await transaction.claim.findUnique({
      where: { id: claimId, filerId },
      include: CLAIM_DETAIL_INCLUDE,
    });
    if (!claim) throw new NotFoundError('claim');
    return this.claimMapper.toDetail(claim);
  }

  async fileClaim(filerId, { photoIds = [], ...fields }, idempotencyScope) {
    await this.rateLimits.consumeHit(WRITE_LIMIT, filerId);
    return this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
      await lockRow(transaction, 'Booking', fields.bookingId);
      const booking = await findOwnBooking(transaction, filerId, fields.bookingId, BOOKING_INCLUDE);
      assertWithinTerms(fields, this.#computeTerms(booking, filerId));

      const claim = await transaction.claim.create({
        data: { ...fields, filerId, createdAt: this.clock.now() },
      });
      await this.#attachPhotos(transaction, claim, photoIds);
      return this.getClaim(filerId, claim.id, transaction);
    });
  }

  /** Answers staff's question, or adds to a claim that has none. */
  async addAnswer(filerId, claimId, { text, photoIds = [] }, idempotencyScope) {
    await this.rateLimits.consumeHit(WRITE_LIMIT, filerId);
    return this.idempotency.runTransactionOnce(idempotencyScope, async (transaction) => {
      const claim = await lockUndecidedClaim(transaction, { id: claimId, filerId });
      const message = await transaction.claimMessage.create({
        data: { claimId, kind: 'answer', text, createdAt: this.clock.now() },
      });
      await this.#attachPhotos(transaction, claim, photoIds, message.id);
      await transaction.claim.update({ where: { id: claimId }, data: { isAwaitingAnswer: false } });
      return this.getClaim(filerId, claimId, transaction);
    });
  }

  #computeTerms(booking, userId) {
    const dates = {
      startDate: fromUtcDate(booking.startDate),
      endDate: fromUtcDate(booking.endDate),
    };
    const kind = CLAIM_KIND_BY_ROLE[getBookingRole(booking, userId)];
    const today = getCalendarDate(this.clock.now(), booking.timeZone);
    return computeClaimTerms({ ...booking, ...dates }, kind, today);
  }

  async #attachPhotos(transaction, claim, photoIds, messageId) {
    await this.photos.attachPhotos(transaction, photoIds, {
      ownerId: claim.filerId,
      purpose: 'claim',
    });
    await transaction.claimPhoto.createMany({
      data: photoIds.map((photoId) => ({ claimId: claim.id, messageId, photoId })),
    });
  }
}

function assertWithinTerms({ kind, amountCents }, terms) {
  if (kind !== terms.kind) {
    throw new ValidationError({
      kind: 'Hosts claim under the guarantee, and renters under their protection plan.',
    });
  }
  if (terms.blocker) throw new ConflictError(terms.blocker.code, terms.blocker.message);
  const message = validateNumber(amountCents, buildClaimAmountRule(terms.remainingCents));
  if (message) throw new ValidationError({ amountCents: message }, 'over_coverage');
}
