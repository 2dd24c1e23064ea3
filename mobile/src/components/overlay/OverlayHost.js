import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { Dialog } from './Dialog';
import { DoubleTapGuard } from './DoubleTapGuard';
import { LayerContext, useIsTopLayer } from './modalStack';
import { Toast } from './Toast';
import { useActiveDialog } from './useDialog';

/**
 * Draws the dialog and the toast over `children` while its layer is on top. They are plain views,
 * so they can appear over a native modal, or while one is closing. The toast is stacked
 * under `banner`.
 */
export function OverlayHost({ banner, children }) {
  const insets = useSafeAreaInsets();
  const isTopLayer = useIsTopLayer(useContext(LayerContext));
  const dialog = useActiveDialog();
  const hasDialog = isTopLayer && dialog !== undefined;
  return (
    <View style={styles.fill}>
      <View aria-hidden={hasDialog} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {hasDialog && <Dialog {...dialog} />}
      <View style={[styles.messages, { top: insets.top + SPACING.sm }]}>
        {!hasDialog && banner}
        {isTopLayer && <Toast />}
      </View>
      {isTopLayer && <DoubleTapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  messages: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
