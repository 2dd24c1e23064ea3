import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** True when large text leaves a row no room for a decorative icon. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
