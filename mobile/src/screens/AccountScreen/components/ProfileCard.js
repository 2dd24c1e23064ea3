import { useNavigation } from '@react-navigation/native';
import { isFullyVerified } from '@stowhood/domain/account';
import { View } from 'react-native';
import { TextRow } from '../../../components/layout/TextRow';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Rating } from '../../../components/ui/Rating';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';

export function ProfileCard({ user }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const chevron = !isNarrow && <Icon name="chevron-forward" tone="quiet" size={18} />;
  const avatar = (
    <Avatar
      name={user.displayName}
      photoUrl={user.photoUrl}
      size={60}
      isVerified={isFullyVerified(user)}
    />
  );
  return (
    <Card onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}>
      <TextRow leading={avatar} trailing={chevron} contentStyle={styles.details}>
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
      </TextRow>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  details: { gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
