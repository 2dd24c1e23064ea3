import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDoubleTapGuard } from './DoubleTapGuard';

const DialogApiContext = createContext(undefined);
const ActiveDialogContext = createContext(undefined);

function createDialogApi(setQueue) {
  function openDialog({ dismissValue, ...content }) {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const dialog = { ...content, close, dismiss: () => close(dismissValue) };
      function close(value) {
        setQueue((queue) => queue.filter((queued) => queued !== dialog));
        resolve(value);
      }
      setQueue((queue) => [...queue, dialog]);
    });
  }

  return {
    alert({ title, message, closeLabel = 'OK' }) {
      return openDialog({ title, message, actions: [{ label: closeLabel }] });
    },
    confirm({ title, message, confirmLabel = 'Confirm', cancelLabel = 'Cancel', isDestructive }) {
      const actions = [
        { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
        { label: cancelLabel, value: false, variant: 'secondary' },
      ];
      return openDialog({ title, message, actions, dismissValue: false });
    },
    choose({ title, message, options, selectedValue }) {
      const actions = [{ label: 'Cancel', variant: 'secondary' }];
      return openDialog({ title, message, options, selectedValue, actions });
    },
  };
}

export function DialogProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const dialogApi = useMemo(() => createDialogApi(setQueue), []);
  const [activeDialog] = queue;
  useDoubleTapGuard(activeDialog);
  return (
    <DialogApiContext value={dialogApi}>
      <ActiveDialogContext value={activeDialog}>{children}</ActiveDialogContext>
    </DialogApiContext>
  );
}

/**
 * Promise-based dialogs, safe to open over a Sheet:
 * - `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves to a boolean.
 * - `alert({ title, message, closeLabel })` resolves once closed.
 * - `choose({ title, message, selectedValue, options: [{ value, label, icon?, isDestructive? }] })`
 *   resolves to the chosen `value`, or undefined.
 */
export function useDialog() {
  return useContext(DialogApiContext);
}

export function useActiveDialog() {
  return useContext(ActiveDialogContext);
}
