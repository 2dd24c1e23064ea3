import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { DismissArea } from './DismissArea';

const FADE_IN = FadeIn.duration(140);

/** The view behind `useDialog`. */
export function Dialog({ title, message, actions, close, dismiss }) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [title, dismiss]);

  return (
    <Animated.View entering={FADE_IN} style={styles.overlay}>
      <DismissArea onPress={dismiss} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={styles.dialog}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="subtitle" align="center">
            {title}
          </Text>
          {message ? (
            <Text tone="quiet" align="center">
              {message}
            </Text>
          ) : null}
          <View style={styles.actions}>
            {actions.map(({ value, label, icon, variant }) => (
              <Button
                key={label}
                label={label}
                icon={icon}
                variant={variant}
                onPress={() => close(value)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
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
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
