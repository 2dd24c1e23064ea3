import { Button, Dialog, DialogContent, Stack, Typography } from '@mui/material';
import { useId, useRef, useState } from 'react';
import { useDataProvider, useNotify, useRefresh } from 'react-admin';
import { RequestForm } from './RequestForm';
import { ShortcutKey, useShortcut } from './shortcuts';

/**
 * Opens a dialog that posts its inputs, through `transform`, to /staff/`path`. It then refetches
 * what is on screen and calls `onDone` with the response. Other props go to the button.
 */
export function ActionButton({
  label,
  title,
  description,
  path,
  shortcut,
  defaultValues,
  successMessage = 'Done.',
  transform = (values) => values,
  onDone,
  children,
  ...buttonProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const idempotencyKey = useRef(undefined);
  const titleId = useId();
  const dataProvider = useDataProvider();
  const notify = useNotify();
  const refresh = useRefresh();
  useShortcut(shortcut, openDialog);

  // Retries from one dialog share a key. `randomUUID` would need a secure context.
  function openDialog() {
    idempotencyKey.current = crypto.getRandomValues(new Uint32Array(4)).join('-');
    setIsOpen(true);
  }

  async function sendRequest(values) {
    const headers = { 'Idempotency-Key': idempotencyKey.current };
    const response = await dataProvider.postAction(path, transform(values), headers);
    closeDialog();
    notify(successMessage);
    onDone?.(response);
  }

  // A refused action often means that a colleague changed the record, so Cancel refetches too.
  function closeDialog() {
    setIsOpen(false);
    refresh();
  }

  function closeUnlessEdited(event, cause) {
    const textAreas = [...event.currentTarget.querySelectorAll('textarea[name]')];
    if (cause === 'escapeKeyDown' && textAreas.every(({ value }) => !value)) setIsOpen(false);
  }

  return (
    <>
      <Button variant="outlined" aria-keyshortcuts={shortcut} onClick={openDialog} {...buttonProps}>
        {label}
        {shortcut && <ShortcutKey shortcut={shortcut} />}
      </Button>
      <Dialog open={isOpen} onClose={closeUnlessEdited} aria-labelledby={titleId} fullWidth>
        <DialogContent sx={{ p: 3 }}>
          <Typography id={titleId} variant="h2">
            {title}
          </Typography>
          <Typography color="textSecondary" sx={{ mt: 0.5, mb: 1.5 }}>
            {description}
          </Typography>
          <RequestForm
            defaultValues={defaultValues}
            sendRequest={sendRequest}
            renderButtons={(isPending) => (
              <Stack direction="row" spacing={1} justifyContent="flex-end" sx={{ mt: 1 }}>
                <Button variant="outlined" onClick={closeDialog} disabled={isPending}>
                  Cancel
                </Button>
                <Button
                  type="submit"
                  variant="contained"
                  color={buttonProps.color}
                  loading={isPending}
                >
                  {label}
                </Button>
              </Stack>
            )}
          >
            {children}
          </RequestForm>
        </DialogContent>
      </Dialog>
    </>
  );
}
