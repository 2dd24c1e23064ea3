import { useEffect, useState } from 'react';
import { useMarkRead } from '../../api/messages';
import { useCanMarkRead } from '../../live/useCanMarkRead';
import { useCurrentUserId } from '../../session/sessionStore';

/**
 * Marks incoming messages as read while the thread is on screen. Returns the id of the first
 * message that was unread when it opened, or null.
 */
export function useReadMarks(conversationId, { data, isFetchedAfterMount }) {
  const userId = useCurrentUserId();
  const canMarkRead = useCanMarkRead() && isFetchedAfterMount;
  const { mutate: markRead } = useMarkRead(conversationId);
  const [firstUnreadId, setFirstUnreadId] = useState();

  // Not `readAt`: a booking event without a sender has two recipients, and the first one sets it.
  const isUnread = ({ senderId, sequence }) => senderId !== userId && sequence > data.readSequence;
  const unreadMessages = data?.items.filter(isUnread) ?? [];
  if (firstUnreadId === undefined && isFetchedAfterMount) {
    setFirstUnreadId(unreadMessages.at(-1)?.id ?? null);
  }

  const newestSequence = unreadMessages[0]?.sequence;
  useEffect(() => {
    if (canMarkRead && newestSequence) markRead(newestSequence);
  }, [canMarkRead, newestSequence, markRead]);

  return firstUnreadId ?? null;
}
