import { usePagedQuery } from '../api/usePagedQuery';

/** The number on the Inbox tab. */
export function useInboxBadgeCount() {
  const { data } = usePagedQuery({
    queryKey: ['conversations'],
    url: '/conversations',
    enabled: false,
  });
  return data?.items.filter((conversation) => conversation.unreadCount > 0).length ?? 0;
}
