import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { SIZES, SPACING } from '../../theme/tokens';
import { OfflineBanner } from './OfflineBanner';
import { StackHeader, TabHeader } from './ScreenHeader';
import { useBottomInset, useIsTabScreen } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';
import { useScrollEdge } from './useScrollEdge';

/**
 * The root of every screen. It handles the safe area, the keyboard and the Offline banner.
 * - `title`: large on a tab; centered, with a back button, on a pushed screen. Also `headerRight`,
 *   `headerCenter`, `onBack`, `backIcon`. With no title the screen is full-bleed and has no banner.
 * - Children scroll inside the gutters, 20 apart and clear of the tab bar; also `onRefresh` and
 *   `scrollProps` (`ref`, `onScroll`...). With `isScrollable={false}` they fill the screen without
 *   padding, for a list or a map. `contentStyle` applies to both.
 * - `avoidsKeyboard={false}` keeps a map from resizing under a sheet's keyboard.
 * - `footer` stays at the bottom, above the keyboard.
 */
export function Screen({
  title,
  headerRight,
  headerCenter,
  onBack,
  backIcon,
  isScrollable = true,
  avoidsKeyboard = true,
  ...bodyProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const Header = useIsTabScreen() ? TabHeader : StackHeader;
  const hasHeader = Boolean(title || headerCenter);
  const Body = isScrollable ? ScrollingBody : StaticBody;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable && avoidsKeyboard}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {hasHeader && (
        <View style={{ paddingTop: insets.top }}>
          <Header
            title={title}
            center={headerCenter}
            right={headerRight}
            backIcon={backIcon}
            onBack={onBack}
          />
          <OfflineBanner />
        </View>
      )}
      <Body hasHeader={hasHeader} {...bodyProps} />
    </KeyboardAvoidingView>
  );
}

function ScrollingBody({
  hasHeader,
  footer,
  footerStyle,
  onRefresh,
  scrollProps,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const { scrollEdge, onScroll } = useScrollEdge();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.gutter + (footer ? 0 : bottomInset);
  return (
    <>
      {hasHeader && scrollEdge}
      <KeyboardAwareScrollView
        bottomOffset={SIZES.field + (footer ? footerHeight - bottomInset : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <Footer style={footerStyle}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

function StaticBody({ footer, footerStyle, contentStyle, children }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.fill, contentStyle]}>{children}</View>
      {footer && <Footer style={footerStyle}>{footer}</Footer>}
    </>
  );
}

function Footer({ style, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.md;
  return <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
