import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';

export function InboxScreen({ navigation }) {
  return (
    <Screen title="Inbox">
      <EmptyState
        icon="chatbubbles-outline"
        title="No messages yet"
        message="Your conversations with hosts and renters show up here."
        action={{ label: 'Find a space', onPress: () => navigation.navigate('Search') }}
      />
    </Screen>
  );
}
