import { View } from 'react-native';
import { useIsOffline } from '../../api/connectivity';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Renders only while offline. A Screen with a header includes it; others place it themselves. */
export function OfflineBanner({ style }) {
  const styles = useStyles();
  if (!useIsOffline()) return null;

  return (
    <View accessible role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" tone="onInverse" size={16} />
      <Text variant="captionLabel" tone="onInverse">
        Offline
      </Text>
      <Text variant="caption" tone="onInverse" style={styles.detail}>
        Waiting for a connection
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  banner: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
  detail: { flexShrink: 1, opacity: 0.8 },
}));
