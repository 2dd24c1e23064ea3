import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsOffline } from '../api/connectivity';

/** True while the screen is focused, the app is in the foreground and the API is reachable. */
export function useCanMarkRead() {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  return isScreenFocused && isAppFocused && !isOffline;
}
