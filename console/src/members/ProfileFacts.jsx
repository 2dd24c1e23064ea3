import { formatPhone } from '@stowhood/domain/account';
import { Facts } from '../components/Facts';
import { formatDate, formatQuantity } from '../components/formats';

export function describeVerification({ idVerified, phoneVerified }) {
  if (idVerified) return phoneVerified ? 'ID and phone' : 'ID only';
  return phoneVerified ? 'Phone only' : 'No';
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
