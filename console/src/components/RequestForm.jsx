import { Alert, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Form } from 'react-admin';

const EMPTY_RECORD = {};

/** Submits its inputs to `sendRequest`. On a failure it keeps them and shows the server's message. */
export function RequestForm({ sendRequest, defaultValues, renderButtons, children }) {
  const { mutateAsync, isPending, error, variables } = useMutation({
    mutationFn: (values) => sendRequest(values),
  });

  // react-admin shows whatever this resolves to as errors beside the inputs.
  async function submitValues(values) {
    if (isPending) return undefined;
    try {
      await mutateAsync(values);
      return undefined;
    } catch (requestError) {
      return findFieldErrors(requestError, values);
    }
  }

  return (
    <Form
      record={EMPTY_RECORD}
      defaultValues={defaultValues}
      onSubmit={submitValues}
      disableInvalidFormNotification
      noValidate
    >
      <Stack gap={1} onKeyDown={submitOnModifiedEnter}>
        {children}
        {error && !findFieldErrors(error, variables) && (
          <Alert severity="error">{error.message}</Alert>
        )}
        {renderButtons(isPending)}
      </Stack>
    </Form>
  );
}

function findFieldErrors(error, values) {
  const entries = Object.entries(error.body?.fields ?? {}).filter(([name]) => name in values);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function submitOnModifiedEnter(event) {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) event.target.form?.requestSubmit();
}
