import { useNavigation } from '@react-navigation/native';
import { useIsBlocked } from '../../../api/blocks';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { useBlockActions } from '../../../hooks/useBlockActions';

export function SafetyActions({ profile }) {
  const navigation = useNavigation();
  const isBlocked = useIsBlocked(profile.id);
  const { blockUser, unblockUser, isPending } = useBlockActions();
  return (
    <ListGroup>
      <ListRow
        icon="flag-outline"
        title="Report this member"
        onPress={() => navigation.navigate('Report', { targetType: 'user', targetId: profile.id })}
      />
      <ListRow
        icon="ban-outline"
        title={isBlocked ? 'Unblock this member' : 'Block this member'}
        isDestructive={!isBlocked}
        isDisabled={isPending}
        onPress={() => (isBlocked ? unblockUser(profile) : blockUser(profile))}
      />
    </ListGroup>
  );
}
