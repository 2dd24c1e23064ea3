import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { useScrollEdge } from '../layout/useScrollEdge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { DismissArea } from './DismissArea';
import { ModalLayer } from './ModalLayer';
import { useDragToClose } from './useDragToClose';

/**
 * A bottom sheet with a `title`, scrolling children (16 apart) and a fixed `footer`. `onClose` asks
 * the owner to clear `isVisible`; `onShown` and `onClosed` run after the animations. Pass
 * `isScrollable={false}` when the child is a list that scrolls by itself.
 */
export function Sheet({ isVisible, onShown, onClosed, ...panelProps }) {
  return (
    <ModalLayer
      isVisible={isVisible}
      label={panelProps.title}
      onClose={panelProps.onClose}
      onModalShow={onShown}
      onClosed={onClosed}
    >
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}

function SheetPanel({ title, onClose, footer, isScrollable = true, contentStyle, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDragToClose(onClose);
  const { scrollEdge, onScroll } = useScrollEdge();
  const safeAreaStyle = { marginTop: insets.top, paddingBottom: insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <DismissArea onPress={onClose} />
      <Animated.View style={[styles.panel, safeAreaStyle, dragStyle]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="subtitle" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" tone="quiet" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {scrollEdge}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            onScroll={onScroll}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.staticContent, contentStyle]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end', paddingTop: spacing.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xs },
  staticContent: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
