import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADII } from '../../theme/tokens';
import { Card } from './Card';

const PULSE_MS = 800;

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 16, radius = RADII.sm, style }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.block, { width, height, borderRadius: radius }, style, pulseStyle]}
    />
  );
}

/** `count` loading cards, each a thumbnail beside lines of text. */
export function SkeletonList({ count = 4, style }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.list, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={64} height={64} radius={RADII.md} />
          <View style={styles.lines}>
            <Skeleton width="80%" />
            <Skeleton width="55%" height={12} />
            <Skeleton width="35%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  block: { backgroundColor: colors.skeleton },
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
}));
