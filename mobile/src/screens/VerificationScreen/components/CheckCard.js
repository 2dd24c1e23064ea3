import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { useStyles } from '../VerificationScreen.styles';

const BADGES = {
  not_started: { label: 'Not started', tone: 'quiet' },
  in_progress: { label: 'Unfinished', tone: 'accent' },
  in_review: { label: 'In review', tone: 'caution', icon: 'time' },
  verified: { label: 'Verified', tone: 'good', icon: 'checkmark-circle' },
  rejected: { label: 'Not verified', tone: 'bad' },
};

export function CheckCard({ icon, title, status, description, children }) {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={`${title} check`}>
      <View style={styles.checkHeading}>
        <IconDisc icon={icon} />
        <View style={styles.checkTitle}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Badge {...BADGES[status]} />
        </View>
      </View>
      {description && (
        <Text variant="small" tone="quiet">
          {description}
        </Text>
      )}
      {children}
    </Card>
  );
}
