import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../api/notifications';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/overlay/Toast';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Section } from '../../components/ui/Section';
import { useOpenNotice } from '../../live/useOpenNotice';
import { NotificationRow } from './components/NotificationRow';

function UnreadSummary({ unreadCount }) {
  const { mutate: markRead } = useMarkNotificationsRead();

  function markAllRead() {
    markRead({}, { onError: (error) => showToast(error.message, { tone: 'bad' }) });
  }

  return (
    <Section
      title={`${unreadCount} new`}
      action={{ label: 'Mark all as read', onPress: markAllRead }}
    />
  );
}

export function NotificationsScreen({ navigation }) {
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const openNotice = useOpenNotice();

  return (
    <Screen
      title="Notifications"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        ListHeaderComponent={unreadCount > 0 ? <UnreadSummary unreadCount={unreadCount} /> : null}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotice(item)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="You’re all caught up"
            message="News about your bookings, payments and claims shows up here."
            action={{
              label: 'Choose what you get',
              variant: 'secondary',
              onPress: () => navigation.navigate('NotificationSettings'),
            }}
          />
        }
      />
    </Screen>
  );
}
