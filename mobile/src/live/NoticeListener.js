import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { hideBanner, showBanner } from '../components/notifications/Banner';
import { usePlatform } from '../platform/usePlatform';
import { refreshResources } from './applyLiveEvent';
import { subscribeToNotices } from './notices';
import { useOpenNotice } from './useOpenNotice';
import { isPathVisible } from './visiblePaths';

// A live notice arrives before the response or refetch that puts its subject on screen.
export const BANNER_DELAY_MS = 500;

/** Shows a banner for each live notice, and registers the PushService if the entry passed one. */
export function NoticeListener() {
  const queryClient = useQueryClient();
  const openNotice = useOpenNotice();
  const { pushService } = usePlatform();

  const presentNotice = useEffectEvent((notice) => {
    if (!isPathVisible(notice.path)) showBanner({ notice, onPress: () => openNotice(notice) });
  });

  const handlePushMessage = useEffectEvent(({ resources = [], isOpened, ...notice }) => {
    refreshResources(queryClient, ['notifications', ...resources]);
    if (isOpened) openNotice(notice);
    else presentNotice(notice);
  });

  useEffect(() => {
    let timer;
    const unsubscribe = subscribeToNotices((notice) => {
      clearTimeout(timer);
      timer = setTimeout(() => presentNotice(notice), BANNER_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      hideBanner();
    };
  }, []);

  useEffect(() => {
    if (!pushService) return undefined;
    const unsubscribe = pushService.onMessage((pushMessage) => handlePushMessage(pushMessage));
    pushService.register();
    return unsubscribe;
  }, [pushService]);

  return null;
}
