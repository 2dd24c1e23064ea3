import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { create } from 'zustand';
import { createStyleHook } from '../../theme/createStyleHook';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TopicIcon } from './TopicIcon';

const BANNER_DURATION_MS = 5000;

const useBannerStore = create(() => ({ banner: null, timer: undefined }));

/** Shows `{ notice, onPress }` over the current screen, in place of any earlier banner. */
export function showBanner(banner) {
  clearTimeout(useBannerStore.getState().timer);
  useBannerStore.setState({ banner, timer: setTimeout(hideBanner, BANNER_DURATION_MS) });
  AccessibilityInfo.announceForAccessibility(`${banner.notice.title}. ${banner.notice.body}`);
}

export function hideBanner() {
  useBannerStore.setState({ banner: null });
}

export function hideBannerForPath(path) {
  if (useBannerStore.getState().banner?.notice.path === path) hideBanner();
}

export function Banner() {
  const styles = useStyles();
  const banner = useBannerStore((state) => state.banner);
  if (!banner) return null;

  const { topic, title, body, sender } = banner.notice;

  function openBanner() {
    hideBanner();
    banner.onPress();
  }

  return (
    <Animated.View
      role="region"
      aria-label="New notification"
      entering={FadeInUp}
      style={styles.banner}
    >
      <Touchable onPress={openBanner} style={styles.content}>
        {sender ? (
          <Avatar name={sender.displayName} photoUrl={sender.photoUrl} size={40} />
        ) : (
          <TopicIcon topic={topic} />
        )}
        <View style={styles.copy}>
          <Text variant="smallLabel" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={2}>
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label="Dismiss" tone="quiet" onPress={hideBanner} />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  copy: { flex: 1 },
}));
