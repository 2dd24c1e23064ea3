import { Dependencies, Injectable } from '@nestjs/common';
import { ThreadsService } from '../conversations/threads.service.js';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { buildBookingNotices } from './booking-notices.js';
import { getPartyId } from './booking-state.js';

const CHANGED_RESOURCES = ['bookings', 'conversations', 'listings', 'payouts'];

/** Tells both sides what happened: in the timeline, the conversation and their notifications. */
@Injectable()
@Dependencies(Clock, ThreadsService, NotificationsService, LiveEventsService)
export class BookingEventsService {
  constructor(clock, threads, notifications, liveEvents) {
    this.clock = clock;
    this.threads = threads;
    this.notifications = notifications;
    this.liveEvents = liveEvents;
  }

  /** `booking` is the row after `event`. */
  async recordEvent(transaction, booking, { event, actor, reason, previousBooking }) {
    await transaction.bookingEvent.create({
      data: { bookingId: booking.id, event, actor, reason, createdAt: this.clock.now() },
      select: { id: true },
    });
    // "approved" normally lasts a moment, so the conversation shows only its outcome.
    if (booking.status !== previousBooking?.status && booking.status !== 'approved') {
      const actorId = getPartyId(booking, actor);
      await this.threads.appendBookingEvent(transaction, booking, { actorId, detail: reason });
    }

    // The host hears of a late payment once, however many attempts fail.
    const isFailedRetry = event === 'fail_renewal' && previousBooking.paymentFailureReason !== null;
    await this.sendNotices(transaction, booking, isFailedRetry ? 'fail_retry' : event, reason);
  }

  async sendNotices(transaction, booking, noticeName, reason) {
    for (const notice of buildBookingNotices(noticeName, booking, reason)) {
      await this.notifications.notifyUser(transaction, notice);
    }
    await this.publishChange(transaction, booking);
  }

  publishChange(transaction, { renterId, hostId }) {
    return this.liveEvents.publishChange(transaction, [renterId, hostId], CHANGED_RESOURCES);
  }
}
