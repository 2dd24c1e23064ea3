import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../theme/tokens';

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, SIZES.tabBarMargin);
}

/** The height covered at the bottom of the screen: the tab bar on a tab, else the home indicator. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return useIsTabScreen() ? tabBarOffset + SIZES.tabBar : insets.bottom;
}
