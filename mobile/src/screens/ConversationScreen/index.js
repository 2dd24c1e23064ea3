import { useConversation } from '../../api/conversations';
import { useMessages } from '../../api/messages';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { useSuppressBanners } from '../../live/visiblePaths';
import { Composer } from './components/Composer';
import { ContextCard } from './components/ContextCard';
import { ConversationMenuButton, CounterpartTitle } from './components/ConversationHeader';
import { Thread } from './components/Thread';
import { ThreadSkeleton } from './components/ThreadSkeleton';
import { useStyles } from './ConversationScreen.styles';

function Conversation({ conversationId }) {
  const styles = useStyles();
  const conversationQuery = useConversation(conversationId);
  const messagesQuery = useMessages(conversationId);
  const conversation = conversationQuery.data;
  useSuppressBanners(`conversations/${conversationId}`);

  return (
    <Screen
      title="Conversation"
      isScrollable={false}
      headerCenter={conversation && <CounterpartTitle conversation={conversation} />}
      headerRight={conversation && <ConversationMenuButton conversation={conversation} />}
      footer={conversation && <Composer conversation={conversation} />}
      contentStyle={styles.body}
      footerStyle={styles.footer}
    >
      <QueryState query={conversationQuery} skeleton={<ThreadSkeleton />}>
        {() => (
          <>
            <ContextCard conversation={conversation} />
            <Thread conversation={conversation} query={messagesQuery} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function ConversationScreen({ route }) {
  // A banner can change the parameter of a screen that is already open.
  const { conversationId } = route.params;
  return <Conversation key={conversationId} conversationId={conversationId} />;
}
