import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { showToast } from '../components/overlay/Toast';
import { sendRequest } from './client';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const INBOX_QUERY_KEY = ['conversations', 'inbox'];

function buildConversationQuery(conversationId) {
  return {
    queryKey: ['conversations', conversationId],
    queryFn: ({ signal }) => sendRequest({ url: `/conversations/${conversationId}`, signal }),
  };
}

export function useConversations() {
  return usePagedQuery({ queryKey: INBOX_QUERY_KEY, url: '/conversations' });
}

/** Starts from the conversation's inbox row, so that it opens at once and offline. */
export function useConversation(conversationId) {
  const queryClient = useQueryClient();
  return useQuery({
    ...buildConversationQuery(conversationId),
    initialData: () =>
      queryClient
        .getQueryData(INBOX_QUERY_KEY)
        ?.pages.flatMap(({ items }) => items)
        .find(({ id }) => id === conversationId),
  });
}

export function loadConversation(queryClient, conversationId) {
  return queryClient.ensureQueryData(buildConversationQuery(conversationId));
}

export function useUnreadMessageCount() {
  const { data } = useApiQuery({
    queryKey: ['conversations', 'unread-count'],
    url: '/conversations/unread-count',
  });
  return data?.count ?? 0;
}

/** For "Message host". `openConversation()` navigates to the conversation, or shows the error. */
export function useOpenConversation(listingId) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mutation = useApiMutation({
    buildRequest: () => ({ method: 'POST', url: '/conversations', data: { listingId } }),
    onError: (error) => showToast(error.message, { tone: 'bad' }),
  });

  function showConversation(conversation) {
    queryClient.setQueryData(buildConversationQuery(conversation.id).queryKey, conversation);
    navigation.navigate('Conversation', { conversationId: conversation.id }, { pop: true });
  }

  return {
    openConversation: () => mutation.mutate(undefined, { onSuccess: showConversation }),
    isOpening: mutation.isPending,
  };
}
