import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';

@Injectable()
@Dependencies(Clock, LiveEventsService)
export class NotificationsService {
  constructor(clock, liveEvents) {
    this.clock = clock;
    this.liveEvents = liveEvents;
  }

  /** Call it in the transaction that causes the notice. `title` and `body` are plain text. */
  async notifyUser(transaction, { userId, topic, title, body, path }) {
    await transaction.notification.create({
      data: { userId, topic, title, body, path, createdAt: this.clock.now() },
    });
    await this.liveEvents.publishChange(transaction, [userId], ['notifications']);
  }
}
