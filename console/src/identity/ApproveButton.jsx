import { Alert, Stack } from '@mui/material';
import { IDENTITY_RULES } from '@stowhood/domain/identity';
import { BooleanInput, DateInput, required } from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';
import { ActionButton } from '../components/ActionButton';
import { RuleTextInput } from '../components/inputs';
import { ImageViewer } from './ImageViewer';

// Leaves room for the inputs and buttons on a laptop's screen.
const IMAGE_HEIGHT = 'clamp(220px, 100vh - 520px, 400px)';
const NAME_HINTS = { passport: 'A W is often misread as H or N.' };

export function ApproveButton({ check, onDone }) {
  const { fullName, birthDate, expiryDate } = check.fields ?? {};
  const isDuplicate = check.flags.includes('duplicate_document');
  return (
    <ActionButton
      label="Approve"
      title="Confirm the details and approve"
      description="If the ID looks genuine and the selfie shows its holder, type the number as it is printed and correct anything that was misread."
      path={`identity-checks/${check.id}/approve`}
      defaultValues={{ fullName, birthDate, expiryDate }}
      transform={(values) => ({ ...values, acceptDuplicate: isDuplicate })}
      successMessage="ID check approved."
      shortcut="a"
      variant="contained"
      onDone={onDone}
    >
      {isDuplicate && <Alert severity="error">Another account uses this ID.</Alert>}
      <ImageViewer
        title="ID"
        checkId={check.id}
        kinds={check.imageKinds.slice(0, 1)}
        height={IMAGE_HEIGHT}
      />
      <Stack direction="row" gap={1.5}>
        <RuleTextInput
          source="documentNumber"
          rule={IDENTITY_RULES.documentNumber}
          autoComplete="off"
          autoFocus
        />
        <DateInput
          source="birthDate"
          label="Birth date"
          validate={required()}
          margin="dense"
          size="medium"
        />
        <DateInput
          source="expiryDate"
          label="Expiry date"
          validate={required()}
          margin="dense"
          size="medium"
        />
      </Stack>
      <RuleTextInput
        source="fullName"
        rule={IDENTITY_RULES.fullName}
        helperText={NAME_HINTS[check.documentType]}
        autoComplete="off"
      />
      <AcceptMismatchInput />
    </ActionButton>
  );
}

/** Appears once the server has refused the number, so that a typo is looked for first. */
function AcceptMismatchInput() {
  const { errors } = useFormState();
  const isAccepted = useWatch({ name: 'acceptMismatch' });
  if (errors.documentNumber?.type !== 'server' && !isAccepted) return null;
  return (
    <BooleanInput
      source="acceptMismatch"
      label="What I typed is what the ID shows"
      helperText="A passport can be misread. A barcode that differs from the card suggests a forgery."
    />
  );
}
