import { Bind, Controller, Dependencies, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { MarkNotificationsReadDto, UpdatePreferenceDto } from './dto/notification.dto.js';
import { NotificationListService } from './notification-list.service.js';
import { PreferencesService } from './preferences.service.js';

@Controller('notifications')
@Dependencies(NotificationListService, PreferencesService)
export class NotificationsController {
  constructor(notificationList, preferences) {
    this.notificationList = notificationList;
    this.preferences = preferences;
  }

  @Get()
  @ApiOperation({ summary: 'List my notifications, newest first' })
  @Bind(CurrentUser(), ValidQuery(PageQueryDto))
  listNotifications(user, { cursor }) {
    return this.notificationList.listNotifications(user.id, cursor);
  }

  @Get('unread-count')
  @ApiOperation({ summary: 'Count my unread notifications' })
  @Bind(CurrentUser())
  async countUnreadNotifications(user) {
    return { count: await this.notificationList.countUnreadNotifications(user.id) };
  }

  @Post('read')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Mark my notifications as read' })
  @Bind(CurrentUser(), ValidBody(MarkNotificationsReadDto))
  markAllRead(user, { path }) {
    return this.notificationList.markAllRead(user.id, { path });
  }

  @Post(':id/read')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Mark a notification as read' })
  @Bind(CurrentUser(), IdParam())
  markRead(user, notificationId) {
    return this.notificationList.markRead(user.id, notificationId);
  }

  @Get('preferences')
  @ApiOperation({ summary: 'List my notification preferences, by topic' })
  @Bind(CurrentUser())
  listPreferences(user) {
    return this.preferences.listPreferences(user.id);
  }

  @Patch('preferences')
  @SafeToRerun()
  @ApiOperation({ summary: 'Turn a topic’s banner, e-mail or SMS on or off' })
  @Bind(CurrentUser(), ValidBody(UpdatePreferenceDto))
  updatePreference(user, body) {
    return this.preferences.updatePreference(user.id, body);
  }
}
