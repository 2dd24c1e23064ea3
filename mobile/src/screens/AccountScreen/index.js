import { signOut } from '../../api/auth';
import { useCurrentUser } from '../../api/me';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';

export function AccountScreen() {
  const user = useCurrentUser();
  return (
    <Screen title="Account">
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} />}
          title={user.displayName}
          subtitle={user.city}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={signOut} />
      </ListGroup>
    </Screen>
  );
}
