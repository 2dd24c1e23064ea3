import { useCurrentUser } from '../../../api/me';
import { launchUrl } from '../../../components/account/launchUrl';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconList } from '../../../components/ui/IconList';
import { Text } from '../../../components/ui/Text';

const CONTACT_POINT = {
  icon: 'help-buoy-outline',
  title: 'Write to a person',
  detail: 'Tell us what happened, and which rental or listing it’s about.',
};

function buildMailUrl(supportEmail, user) {
  const subject = user.status === 'suspended' ? 'Appeal of my suspension' : 'Help with Stowhood';
  const body = `\n\nMy account: ${user.email ?? user.phone}`;
  return `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}

export function ContactCard({ supportEmail }) {
  const user = useCurrentUser();
  return (
    <Card>
      <IconList items={[CONTACT_POINT]} />
      <Button
        label="E-mail support"
        icon="mail-outline"
        onPress={() => launchUrl(buildMailUrl(supportEmail, user))}
      />
      <Text selectable variant="small" tone="quiet" align="center">
        {supportEmail}
      </Text>
    </Card>
  );
}
