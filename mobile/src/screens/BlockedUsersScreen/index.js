import { format } from 'date-fns/format';
import { useBlocks } from '../../api/blocks';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { useBlockActions } from '../../hooks/useBlockActions';

export function BlockedUsersScreen() {
  const blocksQuery = useBlocks();
  return (
    <Screen title="Blocked users" isScrollable={false}>
      <PagedList
        query={blocksQuery}
        renderItem={({ item }) => <BlockCard block={item} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="No one is blocked"
            message="You can block someone from their profile, which stops new messages and requests between you."
          />
        }
      />
    </Screen>
  );
}

function BlockCard({ block: { user, createdAt } }) {
  const { unblockUser, isPending } = useBlockActions();
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} />}
        title={user.displayName}
        subtitle={`Since ${format(createdAt, 'MMM d, yyyy')}`}
        accessory={
          <Button
            label="Unblock"
            aria-label={`Unblock ${user.displayName}`}
            variant="quiet"
            size="small"
            isLoading={isPending}
            onPress={() => unblockUser(user)}
          />
        }
      />
    </Card>
  );
}
