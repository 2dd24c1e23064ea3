import { DOCUMENT_TYPES, REVIEW_FLAGS } from '@stowhood/domain/identity';
import { getMemberName } from '../components/MemberLink';
import { QueuePage } from '../components/QueuePage';
import { IdentityCase } from './IdentityCase';

function describeRow({ member, documentType, flags, submittedAt }) {
  const { label } = REVIEW_FLAGS[flags[0]] ?? DOCUMENT_TYPES[documentType];
  return { title: getMemberName(member), subtitle: label, waitingSince: submittedAt };
}

export function IdentityQueuePage() {
  return (
    <QueuePage
      resource="identity-checks"
      title="ID checks"
      emptyText="No ID check is waiting for review."
      describeRow={describeRow}
      CaseView={IdentityCase}
    />
  );
}
