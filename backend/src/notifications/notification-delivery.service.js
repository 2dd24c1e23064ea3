import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { Clock } from '../integrations/clock.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { JobHandler, Sweep } from '../jobs/job.decorators.js';
import { getRetryTime, SWEEP_BATCH_SIZE } from './delivery-schedule.js';
import { NoticeSenderService } from './notice-sender.service.js';

const DELIVER_JOB = 'notifications:deliver-notification';

/** Sends each notification's e-mail or SMS. `deliveryDueAt` follows delivery-schedule.js. */
@Injectable()
@Dependencies(PrismaService, Clock, NoticeSenderService)
export class NotificationDeliveryService {
  constructor(prisma, clock, noticeSender) {
    this.prisma = prisma;
    this.clock = clock;
    this.noticeSender = noticeSender;
  }

  enqueueDelivery(transaction, notificationId) {
    return enqueueJob(transaction, DELIVER_JOB, { notificationId });
  }

  @Sweep('notifications:enqueue-due-deliveries')
  async enqueueDueDeliveries() {
    const notifications = await this.prisma.notification.findMany({
      where: { deliveryDueAt: { lte: this.clock.now() } },
      orderBy: { deliveryDueAt: 'asc' },
      select: { id: true },
      take: SWEEP_BATCH_SIZE,
    });
    for (const { id } of notifications) await this.enqueueDelivery(this.prisma, id);
  }

  @JobHandler(DELIVER_JOB)
  async deliverNotification({ notificationId: id }) {
    const now = this.clock.now();
    const [notification] = await this.prisma.notification.updateManyAndReturn({
      where: { id, deliveryDueAt: { lte: now } },
      data: { deliveryDueAt: getRetryTime(now) },
    });
    if (!notification) return;

    const isSettled = await this.noticeSender.sendNotice(notification.userId, notification);
    if (isSettled) {
      await this.prisma.notification.updateMany({ where: { id }, data: { deliveryDueAt: null } });
    }
  }
}
