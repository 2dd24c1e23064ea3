import { useCurrentUser } from '../../../api/me';
import { launchUrl } from '../../../components/account/launchUrl';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconList } from '../../../components/ui/IconList';
import { Text } from '../../../components/ui/Text';

function describeContactPoint(bookingId) {
  return {
    icon: 'help-buoy-outline',
    title: 'Write to a person',
    detail: bookingId
      ? 'Tell us what happened. We add the rental’s reference for you.'
      : 'Tell us what happened, and which rental or listing it’s about.',
  };
}

// Staff paste the account or the reference into the console's search.
function buildMailUrl(supportEmail, user, bookingId) {
  const subject = user.status === 'suspended' ? 'Appeal of my suspension' : 'Help with Stowhood';
  const reference = bookingId ? `\nRental reference: ${bookingId}` : '';
  const body = `\n\nMy account: ${user.email ?? user.phone}${reference}`;
  return `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}

export function ContactCard({ supportEmail, bookingId }) {
  const user = useCurrentUser();
  return (
    <Card>
      <IconList items={[describeContactPoint(bookingId)]} />
      <Button
        label="E-mail support"
        icon="mail-outline"
        onPress={() => launchUrl(buildMailUrl(supportEmail, user, bookingId))}
      />
      <Text selectable variant="small" tone="quiet" align="center">
        {supportEmail}
      </Text>
    </Card>
  );
}
