import { REJECTION_REASONS } from '@stowhood/domain/identity';
import { formatPhone } from '@stowhood/domain/phone-numbers';
import { Facts } from '../components/Facts';
import { formatDate, formatQuantity } from '../components/formats';
import { RecordLink } from '../components/RecordLink';
import { getIdentityCheckStatus } from '../components/statuses';

export function describeVerification({ idVerified, phoneVerified }) {
  if (idVerified) return phoneVerified ? 'ID and phone' : 'ID only';
  return phoneVerified ? 'Phone only' : 'No';
}

function IdentityCheckLink({ check }) {
  const labels = [
    getIdentityCheckStatus(check).label,
    REJECTION_REASONS[check.rejectionReason]?.label,
  ];
  return (
    <RecordLink resource="identity-checks" id={check.id}>
      {labels.filter(Boolean).join(': ')}
    </RecordLink>
  );
}

export function ProfileFacts({ member }) {
  return (
    <Facts
      items={[
        ['E-mail', member.email],
        ['Phone', member.phone && formatPhone(member.phone)],
        ['City', member.city],
        ['Joined', formatDate(member.createdAt)],
        ['Verified', describeVerification(member)],
        [
          'Last ID check',
          member.latestIdentityCheck && <IdentityCheckLink check={member.latestIdentityCheck} />,
        ],
        ['Payouts', member.hasPayoutAccount ? 'Ready' : 'Not set up'],
        [
          'Rating',
          member.rating &&
            `${member.rating.toFixed(1)} from ${formatQuantity(member.reviewCount, 'review')}`,
        ],
        ['About', member.bio],
      ]}
    />
  );
}
