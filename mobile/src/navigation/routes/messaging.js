import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';

export const messagingRoutes = [
  {
    name: 'Conversation',
    getComponent: () => require('../../screens/ConversationScreen').ConversationScreen,
    path: APP_PATH_PATTERNS.conversation,
  },
  {
    name: 'Notifications',
    getComponent: () => require('../../screens/NotificationsScreen').NotificationsScreen,
    path: APP_PATH_PATTERNS.notifications,
  },
  {
    name: 'NotificationSettings',
    getComponent: () =>
      require('../../screens/NotificationSettingsScreen').NotificationSettingsScreen,
    path: APP_PATH_PATTERNS.notificationSettings,
  },
];
