import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from './Dialog';
import { LayerContext, useIsTopLayer } from './modalStack';
import { Toast } from './Toast';
import { useActiveDialog } from './useDialog';

/**
 * Draws the dialog and the toast over `children` while its layer is on top. They are plain views,
 * so they can appear over a native modal, or while one is closing.
 */
export function OverlayHost({ children }) {
  const isTopLayer = useIsTopLayer(useContext(LayerContext));
  const dialog = useActiveDialog();
  const hasDialog = isTopLayer && dialog !== undefined;
  return (
    <View style={styles.fill}>
      <View aria-hidden={hasDialog} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {hasDialog && <Dialog {...dialog} />}
      {isTopLayer && <Toast />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
