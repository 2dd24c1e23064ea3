import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { useDoubleTapGuard } from './DoubleTapGuard';
import { LayerContext, pushLayer, removeLayer, useIsTopLayer, useModalStack } from './modalStack';
import { OverlayHost } from './OverlayHost';
import { useActiveDialog } from './useDialog';

const TRANSITION_MS = 240;

/**
 * The app's only native modal; other props go to react-native-modal. A layer opened while a
 * sibling is showing waits until that one has closed, because iOS would drop it. To stack two
 * layers, render one inside the other.
 */
export function ModalLayer({ isVisible, label, onClose, onClosed, children, ...modalProps }) {
  // When a link opens another screen, iOS would keep the modal on top, and Android would drop it
  // without telling JavaScript.
  const isShown = useIsFocused() && isVisible;
  const layerId = useId();
  const parentId = useContext(LayerContext);
  const isParentOnTop = useIsTopLayer(parentId);
  const isPresented = useModalStack(({ layerIds }) => layerIds.includes(layerId));
  const activeDialog = useActiveDialog();
  const frame = useSafeAreaFrame();
  const styles = useStyles();
  // react-native-modal treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_MS;

  useEffect(() => {
    if (isShown && isParentOnTop) pushLayer(layerId, parentId);
  }, [isShown, isParentOnTop, layerId, parentId]);

  useEffect(() => () => removeLayer(layerId), [layerId]);

  // The native modal blocks the page only until its exit animation ends, and its own controls
  // accept presses during that animation.
  useDoubleTapGuard(isPresented && isShown);

  function handleHidden() {
    removeLayer(layerId);
    onClosed?.();
  }

  if (!isPresented) return null;
  return (
    <Modal
      aria-label={label}
      isVisible={isShown}
      onBackButtonPress={activeDialog?.dismiss ?? onClose}
      onModalHide={handleHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      customBackdrop={<View style={styles.backdrop} />}
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      style={styles.modal}
      {...modalProps}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <LayerContext value={layerId}>
          <OverlayHost>{children}</OverlayHost>
        </LayerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
