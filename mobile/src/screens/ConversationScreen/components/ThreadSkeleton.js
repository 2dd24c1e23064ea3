import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/ui/Skeleton';
import { RADII, SPACING } from '../../../theme/tokens';

export function ThreadSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.thread}>
      <Skeleton width="62%" height={64} radius={RADII.xl} />
      <Skeleton width="48%" height={44} radius={RADII.xl} style={styles.ownBubble} />
      <Skeleton width="40%" height={44} radius={RADII.xl} />
      <Skeleton width="70%" height={64} radius={RADII.xl} style={styles.ownBubble} />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  ownBubble: { alignSelf: 'flex-end' },
});
