import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { hideBannerForPath } from '../components/notifications/Banner';

// One entry per screen, because two screens can hold the same path during a transition.
const entries = new Set();

export function isPathVisible(path) {
  return [...entries].some((entry) => entry.path === path);
}

/** While the screen is focused, a notice that links to `path` shows no banner. */
export function useSuppressBanners(path) {
  useFocusEffect(
    useCallback(() => {
      const entry = { path };
      entries.add(entry);
      hideBannerForPath(path);
      return () => entries.delete(entry);
    }, [path]),
  );
}
