import { IDENTITY_IMAGE_RETENTION_DAYS } from '@stowhood/domain/identity';
import { IconList } from '../../../components/ui/IconList';
import { Section } from '../../../components/ui/Section';

const POLICY_POINTS = [
  {
    icon: 'eye-outline',
    title: 'Seen only by our staff',
    detail: 'Hosts and renters see a badge, never your ID.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Stored encrypted',
    detail: 'Every view is logged. No face recognition is used.',
  },
  {
    icon: 'trash-outline',
    title: `Deleted ${IDENTITY_IMAGE_RETENTION_DAYS} days after the decision`,
    detail: 'If you don’t finish, they’re deleted within the hour.',
  },
];

export function PhotoPolicy() {
  return (
    <Section title="What happens to your photos">
      <IconList items={POLICY_POINTS} />
    </Section>
  );
}
