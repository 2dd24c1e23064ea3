import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDebounce } from 'use-debounce';

// Android restores a reattached map's markers asynchronously, after the screen has gained focus.
const UNFREEZE_DELAY_MS = 500;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Returns `markers`, unchanged for as long as the screen is covered or the app is in the background
 * (on Android, also behind a permission prompt). There react-native-maps has no record of the markers
 * that are added or removed (MapView.safeAddFeature), so they would stay on the map for good.
 */
export function useFrozenWhileHidden(markers) {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isHidden = !useIsFocused() || appState === 'background';
  const [wasHidden] = useDebounce(isHidden, UNFREEZE_DELAY_MS);
  const isFrozen = isHidden || wasHidden;

  const [frozenMarkers, setFrozenMarkers] = useState(null);
  if (isFrozen && !frozenMarkers) setFrozenMarkers(markers);
  if (!isFrozen && frozenMarkers) setFrozenMarkers(null);
  return frozenMarkers ?? markers;
}
