import { toggleReaction } from '@stowhood/domain/messages';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '../components/overlay/Toast';
import { useCurrentUserId } from '../session/sessionStore';
import { sendRequest } from './client';
import { invalidateResources } from './queryClient';
import { buildThreadKey, cacheReaction, cacheReadSequence, dropOlderPages } from './threadCache';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** The messages that the server holds, newest first. Unsent ones are in the outbox. */
export function useMessages(conversationId) {
  const queryClient = useQueryClient();
  useEffect(() => () => dropOlderPages(queryClient, conversationId), [queryClient, conversationId]);
  return usePagedQuery({
    queryKey: buildThreadKey(conversationId),
    url: `/conversations/${conversationId}/messages`,
  });
}

/** Safe to repeat: the server stores one message per `clientId`. */
export function postMessage({ conversationId, clientId, body, photoId }, signal) {
  return sendRequest({
    method: 'POST',
    url: `/conversations/${conversationId}/messages`,
    data: { clientId, body, photoId },
    signal,
  });
}

/** Variables: the `sequence` of the newest message on screen. A repeat changes nothing. */
export function useMarkRead(conversationId) {
  const queryClient = useQueryClient();
  const url = `/conversations/${conversationId}/read`;
  return useMutation({
    mutationFn: (sequence) => sendRequest({ method: 'POST', url, data: { sequence } }),
    onSuccess(_response, sequence) {
      cacheReadSequence(queryClient, conversationId, sequence);
      invalidateResources(queryClient, ['conversations']);
    },
  });
}

export function findOwnEmoji(message, userId) {
  return message.reactions.find((reaction) => reaction.userId === userId)?.emoji ?? null;
}

/** Variables: `{ message, emoji }`. The reaction shows at once, and is undone if the call fails. */
export function useReactToMessage() {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();

  function showReaction({ id: messageId, conversationId }, emoji) {
    return cacheReaction(queryClient, { conversationId, messageId, userId, emoji });
  }

  return useApiMutation({
    buildRequest: ({ message, emoji }) => ({
      method: 'PUT',
      url: `/messages/${message.id}/reaction`,
      data: { emoji },
    }),
    // Toggles must reach the server in the order in which they were made.
    scope: { id: 'reactions' },
    onMutate: ({ message, emoji }) =>
      showReaction(message, toggleReaction(findOwnEmoji(message, userId), emoji)),
    onError(error, { message }) {
      showReaction(message, findOwnEmoji(message, userId));
      showToast(error.message, { tone: 'bad' });
    },
  });
}
