import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme/useTheme';

/** Returns a `refreshControl` element that spins until `onRefresh()` settles, if one is given. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.quietText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
