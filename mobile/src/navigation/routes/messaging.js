import { APP_PATH_PATTERNS } from '@stowhood/domain/app-paths';
import { ConversationScreen } from '../../screens/ConversationScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/NotificationsScreen';

export const messagingRoutes = [
  { name: 'Conversation', component: ConversationScreen, path: APP_PATH_PATTERNS.conversation },
  { name: 'Notifications', component: NotificationsScreen, path: APP_PATH_PATTERNS.notifications },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: APP_PATH_PATTERNS.notificationSettings,
  },
];
