import { Alert, Stack } from '@mui/material';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { IDENTITY_RULES, REJECTION_REASONS } from '@stowhood/domain/identity';
import { DateInput, required } from 'react-admin';
import { ActionButton } from '../components/ActionButton';
import { Facts } from '../components/Facts';
import { formatDateTime } from '../components/formats';
import { RuleTextInput } from '../components/inputs';
import { Panel } from '../components/Panel';
import { ImageViewer } from './ImageViewer';

const SOURCE_BY_DOCUMENT_TYPE = {
  license: 'The barcode on the back',
  passport: 'The two lines at the bottom of the page',
};

function listFieldFacts({ fields, readingStatus, documentType }) {
  if (!fields) return [];
  return [
    ['Name', fields.fullName],
    ['Born', formatCalendarDate(fields.birthDate)],
    ['Expires', formatCalendarDate(fields.expiryDate)],
    ['Issued by', fields.issuer],
    ['Source', readingStatus === 'read' ? SOURCE_BY_DOCUMENT_TYPE[documentType] : 'Typed by staff'],
  ];
}

function listHistoryFacts({ submittedAt, decidedAt, rejectionReason, rejectionNote }) {
  return [
    ['Sent', submittedAt && formatDateTime(submittedAt)],
    ['Decided', decidedAt && formatDateTime(decidedAt)],
    ['Reason', REJECTION_REASONS[rejectionReason]?.label],
    ['Note', rejectionNote],
  ];
}

export function DocumentDetails({ check }) {
  const canTranscribe = check.status === 'in_review' && check.readingStatus !== 'read';
  return (
    <Panel title="Details" action={canTranscribe && <TranscribeButton check={check} />}>
      {canTranscribe && !check.fields && (
        <Alert severity="warning">
          If you can read the ID, type its details to check its age, expiry and reuse. Otherwise
          reject it.
        </Alert>
      )}
      <Facts items={[...listFieldFacts(check), ...listHistoryFacts(check)]} />
    </Panel>
  );
}

function TranscribeButton({ check }) {
  return (
    <ActionButton
      label="Enter details"
      title="Type the details on the ID"
      description="Only a keyed hash of the number is kept."
      path={`identity-checks/${check.id}/transcribe`}
      defaultValues={check.fields ?? {}}
      successMessage="Details saved."
      size="small"
    >
      <ImageViewer title="ID" checkId={check.id} kinds={check.imageKinds.slice(0, 1)} />
      <Stack direction="row" gap={2}>
        <RuleTextInput
          source="fullName"
          rule={IDENTITY_RULES.fullName}
          autoComplete="off"
          autoFocus
        />
        <RuleTextInput
          source="documentNumber"
          rule={IDENTITY_RULES.documentNumber}
          autoComplete="off"
        />
      </Stack>
      <Stack direction="row" gap={2}>
        <DateInput source="birthDate" label="Birth date" validate={required()} />
        <DateInput source="expiryDate" label="Expiry date" validate={required()} />
      </Stack>
    </ActionButton>
  );
}
