import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { create } from 'zustand';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TOAST_DURATION_MS = 4000;
const ICON_BY_TONE = { good: 'checkmark-circle', info: 'information-circle', bad: 'alert-circle' };

const useToastStore = create(() => ({ toast: null, timer: undefined }));

/** Shows `message` briefly at the top of the screen. `tone`: good, info, bad. */
export function showToast(message, { tone = 'good' } = {}) {
  clearTimeout(useToastStore.getState().timer);
  const timer = setTimeout(hideToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast: { message, tone }, timer });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function Toast() {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  return (
    <Animated.View key={toast.message} role="status" entering={FadeInUp} style={styles.toast}>
      <Icon name={ICON_BY_TONE[toast.tone]} tone="onInverse" />
      <Text variant="smallLabel" tone="onInverse" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  toast: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
}));
