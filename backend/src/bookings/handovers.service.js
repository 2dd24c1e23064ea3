import { Dependencies, Injectable } from '@nestjs/common';
import { buildAppPath } from '@stowhood/domain/app-paths';
import { listOpenHandoverKinds } from '@stowhood/domain/booking-rules';
import { fromUtcDate, getCalendarDate } from '@stowhood/domain/calendar-dates';
import { BookingEventsService } from '../booking-lifecycle/booking-events.service.js';
import { lockBooking } from '../booking-lifecycle/lock-booking.js';
import { PrismaService } from '../database/prisma.service.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  ValidationError,
} from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { findOwnBooking } from './booking-access.js';

@Injectable()
@Dependencies(PrismaService, Clock, PhotosService, NotificationsService, BookingEventsService)
export class HandoversService {
  constructor(prisma, clock, photos, notifications, bookingEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.photos = photos;
    this.notifications = notifications;
    this.bookingEvents = bookingEvents;
  }

  async addHandover(authorId, bookingId, { kind, note = '', photoIds = [] }) {
    await findOwnBooking(this.prisma, authorId, bookingId);
    if (!note && photoIds.length === 0) {
      throw new ValidationError({ photoIds: 'Add a photo or a note.' });
    }

    await this.prisma.$transaction(async (transaction) => {
      const booking = await lockBooking(transaction, bookingId);
      await this.#assertKindIsOpen(transaction, booking, { authorId, kind });
      await this.photos.attachPhotos(transaction, photoIds, {
        ownerId: authorId,
        purpose: 'handover',
      });

      const photos = { create: photoIds.map((photoId, position) => ({ photoId, position })) };
      await transaction.handover.create({
        data: { bookingId, authorId, kind, note, photos, createdAt: this.clock.now() },
      });
      await this.#notifyOtherParty(transaction, booking, authorId, {
        title: 'Confirm the hand-over',
        body: `A hand-over record was added for “${booking.listingTitle}”. Check it and confirm.`,
      });
    });
  }

  confirmHandover(userId, bookingId, handoverId) {
    return this.prisma.$transaction(async (transaction) => {
      const booking = await findOwnBooking(transaction, userId, bookingId, { handovers: true });
      const handover = booking.handovers.find(({ id }) => id === handoverId);
      if (!handover) throw new NotFoundError('hand-over record');
      if (handover.authorId === userId) {
        throw new ForbiddenError('own_handover', 'Only the other side can confirm your record.');
      }

      const { count } = await transaction.handover.updateMany({
        where: { id: handoverId, confirmedAt: null },
        data: { confirmedAt: this.clock.now() },
      });
      if (count === 0) return;
      await this.#notifyOtherParty(transaction, booking, userId, {
        title: 'Hand-over confirmed',
        body: `Your hand-over record for “${booking.listingTitle}” was confirmed.`,
      });
    });
  }

  async #assertKindIsOpen(transaction, booking, { authorId, kind }) {
    const today = getCalendarDate(this.clock.now(), booking.timeZone);
    const rental = { status: booking.status, endDate: fromUtcDate(booking.endDate) };
    if (!listOpenHandoverKinds(rental, today).includes(kind)) {
      throw new ConflictError(
        'handover_closed',
        'That record can’t be added at this stage of the rental.',
      );
    }

    const where = { bookingId: booking.id, authorId, kind };
    if ((await transaction.handover.count({ where })) > 0) {
      throw new ConflictError(
        'handover_exists',
        'You’ve already added this record, and it can’t be changed.',
      );
    }
  }

  async #notifyOtherParty(transaction, booking, actorId, text) {
    await this.notifications.notifyUser(transaction, {
      ...text,
      userId: actorId === booking.hostId ? booking.renterId : booking.hostId,
      topic: 'bookings',
      path: buildAppPath('rental', booking.id),
    });
    await this.bookingEvents.publishChange(transaction, booking);
  }
}
