import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useApiQuery } from './useApiQuery';

const HEALTH_POLL_INTERVAL_MS = 3000;

// NetInfo would poll a Google address. The API's own responses decide reachability instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True while the device has no network, or the last request got no response from the API. */
export function useIsOffline() {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

/** Reports network and foreground changes to react-query, and polls the API while offline. */
export function useConnectivityMonitor() {
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useApiQuery({
    queryKey: ['health'],
    url: '/health',
    enabled: useIsOffline(),
    refetchInterval: HEALTH_POLL_INTERVAL_MS,
    // Data that never goes stale delays the first poll by one interval. Otherwise a route that
    // keeps failing while /health answers would be refetched in a tight loop.
    initialData: null,
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}
