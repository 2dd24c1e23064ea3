import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import {
  getReviewDeadline,
  isReviewWindowOpen,
  REVIEW_WINDOW_DAYS,
} from '@stowhood/domain/review-rules';
import { findOwnBooking } from '../bookings/booking-access.js';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { ConflictError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { lockRatedRows, ReviewPublishingService } from './review-publishing.service.js';
import { REVIEW_INCLUDE, ReviewMapper } from './review.mapper.js';

const REVIEW_PAGE_SIZE = 10;

@Injectable()
@Dependencies(
  PrismaService,
  Clock,
  LiveEventsService,
  NotificationsService,
  ReviewPublishingService,
  ReviewMapper,
)
export class ReviewsService {
  constructor(prisma, clock, liveEvents, notifications, publishing, reviewMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.liveEvents = liveEvents;
    this.notifications = notifications;
    this.publishing = publishing;
    this.reviewMapper = reviewMapper;
  }

  /** `target` is `{ listingId }` or `{ subjectId }`. */
  listPublishedReviews(target, cursor) {
    return findPage(this.prisma.review, {
      where: { ...target, publishedAt: { not: null } },
      include: REVIEW_INCLUDE,
      sortField: 'publishedAt',
      pageSize: REVIEW_PAGE_SIZE,
      cursor,
      mapRow: (review) => this.reviewMapper.toResponse(review),
    });
  }

  async getBookingReviews(userId, bookingId) {
    const booking = await findOwnBooking(this.prisma, userId, bookingId);
    const reviews = await this.prisma.review.findMany({
      where: { bookingId },
      include: REVIEW_INCLUDE,
      orderBy: { createdAt: 'asc' },
    });
    const isOwn = (review) => review.authorId === userId;
    const visibleReviews = reviews.filter((review) => review.publishedAt || isOwn(review));
    return {
      items: visibleReviews.map((review) => this.reviewMapper.toResponse(review)),
      nextCursor: null,
      canReview: isReviewWindowOpen(booking, this.clock.now()) && !reviews.some(isOwn),
      hasHiddenReview: visibleReviews.length < reviews.length,
      closesAt: booking.completedAt && getReviewDeadline(booking.completedAt),
    };
  }

  async createReview(authorId, bookingId, { stars, text = '' }) {
    const booking = await findOwnBooking(this.prisma, authorId, bookingId);
    const isByRenter = authorId === booking.renterId;
    const subjectId = isByRenter ? booking.hostId : booking.renterId;

    const review = await this.prisma.$transaction(async (transaction) => {
      await lockRatedRows(transaction, booking);
      const existingReviews = await transaction.review.findMany({ where: { bookingId } });
      this.#assertCanReview(booking, authorId, existingReviews);

      const { id } = await transaction.review.create({
        data: {
          bookingId,
          authorId,
          subjectId,
          listingId: isByRenter ? booking.listingId : null,
          stars,
          text,
          createdAt: this.clock.now(),
          publishDueAt: getReviewDeadline(booking.completedAt),
        },
      });
      if (existingReviews.length > 0) await this.publishing.publishReviews(transaction, booking);
      else await this.#requestSecondReview(transaction, booking, subjectId);
      await this.liveEvents.publishChange(
        transaction,
        [authorId, subjectId],
        ['reviews', 'bookings'],
      );
      return transaction.review.findUniqueOrThrow({ where: { id }, include: REVIEW_INCLUDE });
    });
    return this.reviewMapper.toResponse(review);
  }

  #assertCanReview(booking, authorId, existingReviews) {
    if (booking.status !== 'completed') {
      throw new ConflictError('rental_not_completed', 'You can review a rental once it’s over.');
    }
    if (existingReviews.some((review) => review.authorId === authorId)) {
      throw new ConflictError('already_reviewed', 'You’ve already reviewed this rental.');
    }
    if (!isReviewWindowOpen(booking, this.clock.now())) {
      throw new ConflictError(
        'review_window_closed',
        `Reviews close ${REVIEW_WINDOW_DAYS} days after a rental ends.`,
      );
    }
  }

  async #requestSecondReview(transaction, booking, userId) {
    await this.notifications.notifyUser(transaction, {
      userId,
      topic: 'reviews',
      title: `Your ${userId === booking.hostId ? 'renter' : 'host'} reviewed you`,
      body: `Write your own review of the rental of “${booking.listingTitle}” to read theirs.`,
      path: buildAppPath('rental', booking.id),
    });
  }
}
