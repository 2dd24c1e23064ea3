import { useEffect, useState } from 'react';
import { DismissArea } from './DismissArea';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Absorbs presses on its parent for DOUBLE_TAP_INTERVAL_MS after it mounts. Without it, the second
 * half of a double tap would confirm or dismiss the overlay that the first half opened.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <DismissArea /> : null;
}
