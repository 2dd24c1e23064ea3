import { useConversations } from '../../api/conversations';
import { useUnreadNotificationCount } from '../../api/notifications';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ConversationRow } from './components/ConversationRow';

export function InboxScreen({ navigation }) {
  const query = useConversations();
  const notificationCount = useUnreadNotificationCount();

  return (
    <Screen
      title="Inbox"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="notifications-outline"
          label={notificationCount ? `Notifications, ${notificationCount} unread` : 'Notifications'}
          badgeCount={notificationCount}
          onPress={() => navigation.navigate('Notifications')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="Your conversations with hosts and renters show up here."
            action={{ label: 'Find a space', onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}
