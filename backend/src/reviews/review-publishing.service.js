import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { addStarsToRating } from '@stowhood/domain/review-rules';
import { lockParties } from '../booking-lifecycle/lock-booking.js';
import { lockRow } from '../database/lock-row.js';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { Sweep } from '../jobs/job.decorators.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';

/** Locks the rows whose ratings the reviews of `booking` change. */
export async function lockRatedRows(transaction, booking) {
  await lockParties(transaction, booking);
  await lockRow(transaction, 'Listing', booking.listingId);
}

/** A review counts toward ratings only once published; an earlier change would reveal its stars. */
@Injectable()
@Dependencies(PrismaService, Clock, DeadlinesService, LiveEventsService, NotificationsService)
export class ReviewPublishingService {
  constructor(prisma, clock, deadlines, liveEvents, notifications) {
    this.prisma = prisma;
    this.clock = clock;
    this.deadlines = deadlines;
    this.liveEvents = liveEvents;
    this.notifications = notifications;
  }

  @Sweep('reviews:publish-due')
  publishDueReviews() {
    return this.deadlines.processDueRows(this.prisma.review, 'publishDueAt', (id) =>
      this.prisma.$transaction(async (transaction) => {
        const booking = await transaction.review.findUniqueOrThrow({ where: { id } }).booking();
        await lockRatedRows(transaction, booking);
        await this.publishReviews(transaction, booking);
      }),
    );
  }

  /** Publishes the hidden reviews of `booking`. The caller has called `lockRatedRows`. */
  async publishReviews(transaction, booking) {
    const reviews = await transaction.review.updateManyAndReturn({
      where: { bookingId: booking.id, publishedAt: null },
      data: { publishedAt: this.clock.now(), publishDueAt: null },
    });
    for (const { subjectId, listingId, stars } of reviews) {
      await addStars(transaction.user, subjectId, stars);
      if (listingId) await addStars(transaction.listing, listingId, stars);
      await this.notifications.notifyUser(transaction, {
        userId: subjectId,
        topic: 'reviews',
        title: 'You have a new review',
        body: `See what your ${listingId ? 'renter' : 'host'} said about the rental of “${booking.listingTitle}”.`,
        path: buildAppPath('rental', booking.id),
      });
    }
    await this.liveEvents.publishChange(
      transaction,
      [booking.renterId, booking.hostId],
      ['reviews', 'me', 'users', 'listings'],
    );
  }
}

async function addStars(model, id, stars) {
  const select = { rating: true, reviewCount: true };
  const currentRating = await model.findUniqueOrThrow({ where: { id }, select });
  await model.update({ where: { id }, data: addStarsToRating(currentRating, stars), select });
}
