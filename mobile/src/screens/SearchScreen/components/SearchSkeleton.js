import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton } from '../../../components/ui/Skeleton';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADII, SIZES } from '../../../theme/tokens';

export function SearchSkeleton() {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.header, { marginTop }]}>
      <Skeleton height={SIZES.field} radius={RADII.pill} />
      <Skeleton width="60%" height={SIZES.chip} radius={RADII.pill} />
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  header: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: sizes.tabBarMargin },
}));
