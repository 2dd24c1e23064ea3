import { Dependencies, Injectable } from '@nestjs/common';
import { truncatePreview } from '@stowhood/domain/messages';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';
import { NotificationDeliveryService } from './notification-delivery.service.js';

@Injectable()
@Dependencies(Clock, LiveEventsService, NotificationDeliveryService)
export class NotificationsService {
  constructor(clock, liveEvents, delivery) {
    this.clock = clock;
    this.liveEvents = liveEvents;
    this.delivery = delivery;
  }

  /**
   * Adds a notice to the user's list, and sends its banner and its e-mail or SMS. Call it in the
   * transaction that causes the notice. `title` and `body` are plain text, and must not name
   * another member: they outlive that member's account.
   */
  async notifyUser(transaction, { userId, topic, title, body, path }) {
    const now = this.clock.now();
    const { id } = await transaction.notification.create({
      data: { userId, topic, title, body, path, createdAt: now, deliveryDueAt: now },
      select: { id: true },
    });
    await this.delivery.enqueueDelivery(transaction, id);
    await this.liveEvents.publishEvent(transaction, [userId], {
      type: 'notification_created',
      notification: { id, topic, title, body: truncatePreview(body), path },
    });
  }
}
