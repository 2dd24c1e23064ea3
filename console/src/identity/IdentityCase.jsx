import { Alert, Box, Stack } from '@mui/material';
import { DOCUMENT_TYPES, REVIEW_FLAGS } from '@stowhood/domain/identity';
import { Columns } from '../components/Columns';
import { getMemberName, MemberAvatar } from '../components/MemberLink';
import { RecordView } from '../components/RecordView';
import { StatusChip } from '../components/StatusChip';
import { getIdentityCheckStatus } from '../components/statuses';
import { AccountPanels } from './AccountPanels';
import { ApproveButton } from './ApproveButton';
import { DocumentDetails } from './DocumentDetails';
import { ImageViewer } from './ImageViewer';
import { RejectButton } from './RejectButton';

export function IdentityCase({ record: check, onDone }) {
  return (
    <RecordView
      avatar={<MemberAvatar member={check.member} size={44} />}
      title={getMemberName(check.member)}
      subtitle={DOCUMENT_TYPES[check.documentType].label}
      status={getIdentityCheckStatus(check)}
      actions={
        check.status === 'in_review' && (
          <>
            <RejectButton check={check} onDone={onDone} />
            <ApproveButton check={check} onDone={onDone} />
          </>
        )
      }
    >
      {check.flags.length > 0 && (
        <Stack direction="row" gap={1} flexWrap="wrap">
          {check.flags.map((flag) => (
            <StatusChip key={flag} {...REVIEW_FLAGS[flag]} />
          ))}
        </Stack>
      )}
      <ImageComparison check={check} />
      <Columns aside={<AccountPanels check={check} />}>
        <DocumentDetails check={check} />
      </Columns>
    </RecordView>
  );
}

function ImageComparison({ check: { id, imageKinds } }) {
  if (imageKinds.length === 0) return <Alert severity="info">The photos have been deleted.</Alert>;
  return (
    <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: { lg: '3fr 2fr' } }}>
      <ImageViewer title="ID" checkId={id} kinds={imageKinds.filter((kind) => kind !== 'selfie')} />
      {imageKinds.includes('selfie') && (
        <ImageViewer title="Selfie" checkId={id} kinds={['selfie']} />
      )}
    </Box>
  );
}
