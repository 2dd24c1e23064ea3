import { Global, Module } from '@nestjs/common';
import { DeadlinesModule } from '../jobs/deadlines.module.js';
import { AppLinkController } from './app-link.controller.js';
import { NoticeSenderService } from './notice-sender.service.js';
import { NotificationDeliveryService } from './notification-delivery.service.js';
import { NotificationListService } from './notification-list.service.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsService } from './notifications.service.js';
import { PreferencesService } from './preferences.service.js';

@Global()
@Module({
  imports: [DeadlinesModule],
  controllers: [AppLinkController, NotificationsController],
  providers: [
    NoticeSenderService,
    NotificationDeliveryService,
    NotificationListService,
    NotificationsService,
    PreferencesService,
  ],
  exports: [NoticeSenderService, NotificationsService],
})
export class NotificationsModule {}
