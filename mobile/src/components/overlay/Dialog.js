import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { DialogOptions } from './DialogOptions';
import { DismissArea } from './DismissArea';

const FADE_IN = FadeIn.duration(140);

/** The view behind `useDialog`. With `options` it sits at the bottom, in reach of the thumb. */
export function Dialog({ title, message, options, selectedValue, actions, close, dismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [title, dismiss]);

  return (
    <Animated.View entering={FADE_IN} style={[styles.overlay, options && styles.menuOverlay]}>
      {/* A question stays open, or the second half of a double tap would answer it unseen. */}
      <DismissArea onPress={options ? dismiss : undefined} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.dialog, options && [styles.menu, { marginBottom: insets.bottom }]]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {message ? <Text tone="quiet">{message}</Text> : null}
          <View style={styles.actions}>
            {options && (
              <DialogOptions options={options} selectedValue={selectedValue} onChoose={close} />
            )}
            {actions.map(({ value, label, variant }) => (
              <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, isDark, radii, spacing }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '88%',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: isDark ? colors.fieldBorder : colors.hairline,
    backgroundColor: colors.card,
  },
  menuOverlay: { justifyContent: 'flex-end', padding: spacing.md },
  menu: { maxWidth: 430 },
  content: { gap: spacing.sm, padding: spacing.gutter },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
