import { useNavigation } from '@react-navigation/native';
import { useUnreadNotificationCount } from '../../api/notifications';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
