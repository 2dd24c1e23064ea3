import { ConversationScreen } from '../../screens/ConversationScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/NotificationsScreen';

export const messagingRoutes = [
  { name: 'Conversation', component: ConversationScreen, path: 'conversations/:conversationId' },
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'notification-settings',
  },
];
