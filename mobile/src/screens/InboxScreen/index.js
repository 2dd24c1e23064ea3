import { useConversations } from '../../api/conversations';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { ConversationRow } from './components/ConversationRow';

export function InboxScreen({ navigation }) {
  const query = useConversations();

  return (
    <Screen title="Inbox" isScrollable={false} headerRight={<NotificationsButton />}>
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
