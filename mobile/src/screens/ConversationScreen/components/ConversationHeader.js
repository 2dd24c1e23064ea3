import { useNavigation } from '@react-navigation/native';
import { isFullyVerified } from '@stowhood/domain/account';
import { View } from 'react-native';
import { useIsBlocked } from '../../../api/blocks';
import { useDialog } from '../../../components/overlay/useDialog';
import { Avatar } from '../../../components/ui/Avatar';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useBlockActions } from '../../../hooks/useBlockActions';
import { createStyleHook } from '../../../theme/createStyleHook';

export function CounterpartTitle({ conversation: { counterpart, role } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isVerified = isFullyVerified(counterpart);
  const counterpartRole = role === 'host' ? 'Renter' : 'Host';
  return (
    <Touchable
      aria-label={`${counterpart.displayName}, view profile`}
      onPress={() => navigation.navigate('PublicProfile', { userId: counterpart.id })}
      style={styles.title}
    >
      <Avatar
        name={counterpart.displayName}
        photoUrl={counterpart.photoUrl}
        size={40}
        isVerified={isVerified}
      />
      <View style={styles.names}>
        <Text variant="heading" numberOfLines={1}>
          {counterpart.displayName}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1}>
          {isVerified ? `${counterpartRole} · Verified` : counterpartRole}
        </Text>
      </View>
    </Touchable>
  );
}

export function ConversationMenuButton({ conversation: { counterpart, listing } }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const isBlocked = useIsBlocked(counterpart.id);
  const { blockUser, unblockUser } = useBlockActions();

  async function openMenu() {
    const options = [
      listing.status !== 'deleted' && {
        label: 'View listing',
        icon: 'home-outline',
        value: () => navigation.navigate('ListingDetail', { listingId: listing.id }),
      },
      {
        label: 'Report member',
        icon: 'flag-outline',
        value: () =>
          navigation.navigate('Report', { targetType: 'user', targetId: counterpart.id }),
      },
      {
        label: isBlocked ? 'Unblock member' : 'Block member',
        icon: 'ban-outline',
        isDestructive: !isBlocked,
        value: () => (isBlocked ? unblockUser(counterpart) : blockUser(counterpart)),
      },
    ].filter(Boolean);

    const runAction = await dialog.choose({ title: counterpart.displayName, options });
    runAction?.();
  }

  return <IconButton icon="ellipsis-horizontal" label="More options" onPress={openMenu} />;
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  names: { flex: 1 },
}));
