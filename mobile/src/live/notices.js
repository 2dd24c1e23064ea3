import { formatMessagePreview } from '@stowhood/domain/messages';
import { loadConversation } from '../api/conversations';
import { isBannerEnabled } from '../api/notifications';

const listeners = new Set();

/**
 * Calls `listener({ topic, title, body, path, id?, sender? })` for each live event that the user
 * wants to be told about. Returns a function that unsubscribes.
 */
export function subscribeToNotices(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function buildMessageNotice(queryClient, message) {
  const { counterpart } = await loadConversation(queryClient, message.conversationId);
  return {
    topic: 'messages',
    title: counterpart.displayName,
    body: formatMessagePreview(message),
    path: `conversations/${message.conversationId}`,
    sender: counterpart,
  };
}

export async function announceEvent(queryClient, { notification, message }, userId) {
  // A booking event in a thread comes with a notification of its own.
  const isIncomingMessage = message && !message.bookingStatus && message.senderId !== userId;
  if (!notification && !isIncomingMessage) return;

  try {
    const notice = notification ?? (await buildMessageNotice(queryClient, message));
    if (await isBannerEnabled(queryClient, notice.topic)) {
      listeners.forEach((listener) => listener(notice));
    }
  } catch {
    // A failed lookup costs only the banner: the inbox and the notification list still show it.
  }
}
