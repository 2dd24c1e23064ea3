import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDialog } from '../components/overlay/useDialog';

export const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns `allowLeaving()`: call it after
 * a successful save, before navigating. `dialogOptions` overrides the wording.
 */
export function useConfirmDiscard(hasUnsavedChanges, dialogOptions) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current || (await dialog.confirm({ ...DISCARD_DIALOG, ...dialogOptions }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
