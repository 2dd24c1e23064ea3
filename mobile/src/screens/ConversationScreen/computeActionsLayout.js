import { SPACING } from '../../theme/tokens';

export const REACTION_BAR_HEIGHT = 56;
export const ACTIONS_GAP = SPACING.sm;

/**
 * Returns the `top` of the reaction bar and the `bubbleHeight` under it. The bubble stays at
 * `anchor` when it can, and moves or is cut so that the bar and the menu fit inside `bounds`.
 */
export function computeActionsLayout({ anchor, bounds, menuHeight }) {
  const controlsHeight = REACTION_BAR_HEIGHT + menuHeight + 2 * ACTIONS_GAP;
  const bubbleHeight = Math.min(anchor.height, bounds.bottom - bounds.top - controlsHeight);
  const preferredTop = anchor.y - ACTIONS_GAP - REACTION_BAR_HEIGHT;
  const maxTop = bounds.bottom - bubbleHeight - controlsHeight;
  return { top: Math.max(bounds.top, Math.min(preferredTop, maxTop)), bubbleHeight };
}
