import { useEffect } from 'react';
import { useMarkNotificationsRead, useUnreadNotificationCount } from '../api/notifications';
import { useCanMarkRead } from './useCanMarkRead';
import { useSuppressBanners } from './visiblePaths';

/** For a screen that shows what `path` links to: its notices raise no banner and become read. */
export function useAcknowledgeNotices(path) {
  const canMarkRead = useCanMarkRead();
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkNotificationsRead();
  useSuppressBanners(path);

  useEffect(() => {
    if (canMarkRead && unreadCount > 0) markRead({ path });
  }, [canMarkRead, unreadCount, markRead, path]);
}
