import { Alert } from '@mui/material';
import { formatCalendarDate } from '@stowhood/domain/calendar-dates';
import { REJECTION_REASONS } from '@stowhood/domain/identity';
import { Facts } from '../components/Facts';
import { formatDateTime } from '../components/formats';
import { Panel } from '../components/Panel';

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
  return (
    <Panel title="Details">
      {check.status === 'in_review' && !check.fields && (
        <Alert severity="warning">
          If you can read the ID, choose Approve and type its details. Otherwise reject it.
        </Alert>
      )}
      <Facts items={[...listFieldFacts(check), ...listHistoryFacts(check)]} />
    </Panel>
  );
}
