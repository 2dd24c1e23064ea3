import { useNavigation } from '@react-navigation/native';
import { isFullyVerified } from '@stowhood/domain/account';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { useOpenConversation } from '../../../api/conversations';
import { TextRow } from '../../../components/layout/TextRow';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Rating } from '../../../components/ui/Rating';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

export function HostCard({ listing }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openConversation, isOpening } = useOpenConversation(listing.id);
  const { host } = listing;

  return (
    <Card>
      <Touchable
        accessibilityHint="Opens the host’s profile"
        onPress={() => navigation.navigate('PublicProfile', { userId: host.id })}
        style={styles.row}
      >
        <TextRow
          leading={<Avatar name={host.displayName} photoUrl={host.photoUrl} />}
          style={styles.host}
          contentStyle={styles.details}
        >
          <Text variant="label">Hosted by {host.displayName}</Text>
          <View style={styles.facts}>
            <Rating rating={host.rating} reviewCount={host.reviewCount} />
            <Text variant="small" tone="quiet">
              Member since {format(host.createdAt, 'yyyy')}
            </Text>
          </View>
          {isFullyVerified(host) && (
            <Badge tone="good" icon="shield-checkmark" label="ID and phone verified" />
          )}
        </TextRow>
        <Icon name="chevron-forward" tone="quiet" size={18} />
      </Touchable>
      {!listing.isOwn && (
        <Button
          label="Message host"
          icon="chatbubble-outline"
          variant="secondary"
          size="small"
          isLoading={isOpening}
          onPress={openConversation}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  host: { flex: 1 },
  details: { gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
