import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { DismissArea } from './DismissArea';

const DOUBLE_TAP_INTERVAL_MS = 350;

const useGuardStore = create(() => ({ isActive: false, timer: undefined }));

function activateGuard() {
  clearTimeout(useGuardStore.getState().timer);
  const deactivateGuard = () => useGuardStore.setState({ isActive: false });
  const timer = setTimeout(deactivateGuard, DOUBLE_TAP_INTERVAL_MS);
  useGuardStore.setState({ isActive: true, timer });
}

/** Activates the guard when an overlay opens or closes. `overlayKey` is falsy while none is open. */
export function useDoubleTapGuard(overlayKey) {
  // A layout effect, so that no frame shows the change without the guard.
  useLayoutEffect(() => {
    if (!overlayKey) return undefined;
    activateGuard();
    return activateGuard;
  }, [overlayKey]);
}

/**
 * Absorbs presses on its parent for DOUBLE_TAP_INTERVAL_MS after an overlay opens or closes.
 * Without it, the second half of a double tap would press whatever the first half revealed.
 */
export function DoubleTapGuard() {
  const isActive = useGuardStore((state) => state.isActive);
  return isActive ? <DismissArea /> : null;
}
