import { Dependencies, Injectable } from '@nestjs/common';
import { findTransition, isHoldingSpot } from '@stowhood/domain/booking-lifecycle';
import { Clock } from '../integrations/clock.js';
import { NO_DEADLINES } from './booking-deadlines.js';
import { BookingEventsService } from './booking-events.service.js';
import { computeBookingState } from './booking-state.js';
import { LIFECYCLE_SELECT } from './lock-booking.js';
import { buildTransitionError } from './transition-errors.js';

const CLOSING_STATUSES = ['declined', 'cancelled', 'expired', 'ending'];

/** The only code that changes a booking's status or a listing's `takenSpotCount`. */
@Injectable()
@Dependencies(Clock, BookingEventsService)
export class TransitionsService {
  constructor(clock, bookingEvents) {
    this.clock = clock;
    this.bookingEvents = bookingEvents;
  }

  requireTransition(booking, event, actor) {
    const state = computeBookingState(booking, this.clock.now());
    const transition = findTransition(state, event, actor);
    if (!transition) throw buildTransitionError(state, event, actor);
    return transition;
  }

  /**
   * Applies `event` to a locked `booking`, along with the columns in `changes`, and returns the
   * new row. A change of status clears every deadline that `changes` does not set.
   */
  async applyEvent(transaction, booking, { event, actor = 'system', reason, changes }) {
    const { from, to } = this.requireTransition(booking, event, actor);
    const statusChanges = {
      ...NO_DEADLINES,
      status: to,
      ...(CLOSING_STATUSES.includes(to) && {
        closeEvent: event,
        closedBy: actor,
        closeReason: reason ?? null,
      }),
    };
    const updatedBooking = await transaction.booking.update({
      where: { id: booking.id },
      data: { ...(to !== from && statusChanges), ...changes },
      select: LIFECYCLE_SELECT,
    });

    if (isHoldingSpot(from) !== isHoldingSpot(to)) {
      await transaction.listing.updateMany({
        where: { id: booking.listingId },
        data: { takenSpotCount: { increment: isHoldingSpot(to) ? 1 : -1 } },
      });
    }
    await this.bookingEvents.recordEvent(transaction, updatedBooking, {
      event,
      actor,
      reason,
      previousBooking: booking,
    });
    return updatedBooking;
  }
}
