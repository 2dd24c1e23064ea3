import { Dependencies, Injectable } from '@nestjs/common';
import { findPage } from '../database/find-page.js';
import { PrismaService } from '../database/prisma.service.js';
import { NotFoundError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { LiveEventsService } from '../live/live-events.service.js';

function toNotification({ id, topic, title, body, path, createdAt, readAt }) {
  return { id, topic, title, body, path, createdAt, readAt };
}

@Injectable()
@Dependencies(PrismaService, Clock, LiveEventsService)
export class NotificationListService {
  constructor(prisma, clock, liveEvents) {
    this.prisma = prisma;
    this.clock = clock;
    this.liveEvents = liveEvents;
  }

  listNotifications(userId, cursor) {
    return findPage(this.prisma.notification, {
      cursor,
      where: { userId },
      mapRow: toNotification,
    });
  }

  countUnreadNotifications(userId) {
    return this.prisma.notification.count({ where: { userId, readAt: null } });
  }

  async markRead(userId, id) {
    const notification = await this.prisma.notification.findFirst({ where: { id, userId } });
    if (!notification) throw new NotFoundError('notification');
    await this.markAllRead(userId, { id });
  }

  async markAllRead(userId, filter) {
    const { count } = await this.prisma.notification.updateMany({
      where: { ...filter, userId, readAt: null },
      data: { readAt: this.clock.now() },
    });
    if (count > 0) await this.liveEvents.publishChange(this.prisma, [userId], ['notifications']);
  }
}
