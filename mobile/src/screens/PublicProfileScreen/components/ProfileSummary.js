import { isFullyVerified } from '@stowhood/domain/account';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { ProfileFigures } from './ProfileFigures';

const AVATAR_SIZE = 96;

export function ProfileSummary({ profile }) {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <View style={styles.banner} />
      <View style={styles.identity}>
        <View style={styles.avatarBorder}>
          <Avatar
            name={profile.displayName}
            photoUrl={profile.photoUrl}
            size={AVATAR_SIZE}
            isVerified={isFullyVerified(profile)}
          />
        </View>
        <Text role="heading" variant="headline" align="center">
          {profile.displayName}
        </Text>
        <Text align="center">{profile.city}</Text>
        <Text variant="small" tone="quiet" align="center">
          Member since {format(profile.createdAt, 'MMMM yyyy')}
        </Text>
        <View style={styles.badges}>
          <CheckBadge subject="ID" icon="shield-checkmark" isVerified={profile.idVerified} />
          <CheckBadge subject="Phone" icon="call" isVerified={profile.phoneVerified} />
        </View>
      </View>
      <ProfileFigures profile={profile} />
    </Card>
  );
}

function CheckBadge({ subject, icon, isVerified }) {
  if (!isVerified) return <Badge label={`${subject} not verified`} />;
  return <Badge tone="good" icon={icon} label={`${subject} verified`} />;
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  banner: { height: 72, backgroundColor: colors.accent },
  identity: {
    gap: spacing.xs,
    marginTop: -AVATAR_SIZE / 2,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  avatarBorder: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));
