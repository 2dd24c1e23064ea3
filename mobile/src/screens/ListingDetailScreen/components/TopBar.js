import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../../components/layout/OfflineBanner';
import { SaveButton } from '../../../components/listing/SaveButton';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

/** Buttons that float over the gallery, and become a titled header when `isSolid`. */
export function TopBar({ listing, isSolid }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const variant = isSolid ? 'plain' : 'floating';

  return (
    <View style={styles.overlay}>
      <View style={[styles.statusBar, !isSolid && styles.translucent, { height: insets.top }]} />
      <View style={[styles.bar, isSolid && styles.solidBar]}>
        <IconButton
          icon="chevron-back"
          label="Back"
          variant={variant}
          onPress={() => navigation.goBack()}
        />
        {isSolid && (
          <Text variant="heading" align="center" numberOfLines={1} style={styles.title}>
            {listing?.title}
          </Text>
        )}
        <View style={styles.action}>
          {listing && !listing.isOwn && <SaveButton listingId={listing.id} variant={variant} />}
        </View>
      </View>
      <OfflineBanner style={styles.banner} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows, sizes, spacing }) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  // Keeps the clock and battery legible over any photo.
  statusBar: { zIndex: 1, backgroundColor: colors.card },
  translucent: { opacity: 0.6 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  solidBar: { ...shadows.raised, backgroundColor: colors.card, pointerEvents: 'auto' },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
  banner: { marginTop: spacing.sm },
}));
