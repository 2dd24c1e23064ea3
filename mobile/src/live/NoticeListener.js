import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { hideBanner, showBanner } from '../components/notifications/Banner';
import { usePlatform } from '../platform/usePlatform';
import { refreshResources } from './applyLiveEvent';
import { isNoticeOnScreen } from './isNoticeOnScreen';
import { subscribeToNotices } from './notices';
import { useOpenNotice } from './useOpenNotice';

/** Shows a banner for each live notice, and registers the PushService if the entry passed one. */
export function NoticeListener() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openNotice = useOpenNotice();
  const { pushService } = usePlatform();

  const presentNotice = useEffectEvent((notice) => {
    const currentRoute = navigation.getState().routes.at(-1);
    if (!isNoticeOnScreen(notice, currentRoute, queryClient)) {
      showBanner({ notice, onPress: () => openNotice(notice) });
    }
  });

  const handlePushMessage = useEffectEvent(({ resources = [], isOpened, ...notice }) => {
    refreshResources(queryClient, ['notifications', ...resources]);
    if (isOpened) openNotice(notice);
    else presentNotice(notice);
  });

  useEffect(() => {
    const unsubscribe = subscribeToNotices((notice) => presentNotice(notice));
    return () => {
      unsubscribe();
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
