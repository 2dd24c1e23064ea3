import { useNavigation } from '@react-navigation/native';
import { isFullyVerified } from '@stowhood/domain/account';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Rating } from '../../../components/ui/Rating';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function ProfileCard({ user }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
      style={styles.card}
    >
      <Avatar
        name={user.displayName}
        photoUrl={user.photoUrl}
        size={68}
        isVerified={isFullyVerified(user)}
      />
      <View style={styles.details}>
        <Text variant="subtitle" numberOfLines={2}>
          {user.displayName}
        </Text>
        <View style={styles.facts}>
          <Text variant="small" tone="quiet">
            {user.city}
          </Text>
          <Rating rating={user.rating} reviewCount={user.reviewCount} />
        </View>
        <Text variant="smallLabel" tone="accent">
          View public profile
        </Text>
      </View>
      <Icon name="chevron-forward" tone="quiet" size={18} />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
