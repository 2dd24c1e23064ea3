import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { JobHandler, Sweep } from '../jobs/job.decorators.js';
import { findRetryTime, getClaimExpiry } from './delivery-schedule.js';
import { NoticeSenderService } from './notice-sender.service.js';

const DELIVER_JOB = 'notifications:deliver-notification';

/** Sends each notification's e-mail or SMS. `deliveryDueAt` follows delivery-schedule.js. */
@Injectable()
@Dependencies(PrismaService, Clock, DeadlinesService, NoticeSenderService)
export class NotificationDeliveryService {
  constructor(prisma, clock, deadlines, noticeSender) {
    this.prisma = prisma;
    this.clock = clock;
    this.deadlines = deadlines;
    this.noticeSender = noticeSender;
  }

  enqueueDelivery(transaction, notificationId) {
    return enqueueJob(transaction, DELIVER_JOB, { notificationId });
  }

  @Sweep('notifications:deliver-due-notifications')
  deliverDueNotifications() {
    return this.deadlines.processDueRows(this.prisma.notification, 'deliveryDueAt', (id) =>
      this.deliverNotification({ notificationId: id }),
    );
  }

  @JobHandler(DELIVER_JOB)
  async deliverNotification({ notificationId: id }) {
    const now = this.clock.now();
    const [notification] = await this.prisma.notification.updateManyAndReturn({
      where: { id, deliveryDueAt: { lte: now } },
      data: { deliveryDueAt: getClaimExpiry(now), deliveryAttemptCount: { increment: 1 } },
    });
    if (!notification) return;

    const isSettled = await this.noticeSender.sendNotice(notification.userId, notification);
    const deliveryDueAt = isSettled ? null : findRetryTime(now, notification.deliveryAttemptCount);
    await this.prisma.notification.updateMany({ where: { id }, data: { deliveryDueAt } });
  }
}
