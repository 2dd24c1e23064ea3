import { SESSION_IDLE_DAYS } from '@stowhood/domain/account';
import { format } from 'date-fns/format';
import { useRevokeSessions } from '../../../api/sessions';
import { ShowMoreButton } from '../../../components/layout/ShowMoreButton';
import { showToast } from '../../../components/overlay/Toast';
import { useDialog } from '../../../components/overlay/useDialog';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';

export function DeviceList({ query }) {
  const dialog = useDialog();
  const revokeSessions = useRevokeSessions();
  const sessions = [...query.data.items].sort(
    (first, second) => second.isCurrent - first.isCurrent,
  );

  async function confirmSignOut(subject, sessionId) {
    const isConfirmed = await dialog.confirm({
      title: `Sign out ${subject}?`,
      message: 'Signing in there again takes a new code.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeSessions.mutate(sessionId, {
      onSuccess: () => showToast(`Signed out ${subject}`),
      onError: (error) => showToast(error.message, { tone: 'bad' }),
    });
  }

  return (
    <>
      <ListGroup
        title="Signed-in devices"
        description={`A device is signed out after ${SESSION_IDLE_DAYS} days unused.`}
      >
        {sessions.map((session) => (
          <DeviceRow key={session.id} session={session} onSignOut={confirmSignOut} />
        ))}
      </ListGroup>
      <ShowMoreButton query={query} label="Show more devices" />
      {sessions.length > 1 && (
        <Button
          label="Sign out other devices"
          variant="secondary"
          isLoading={revokeSessions.isPending}
          onPress={() => confirmSignOut('all other devices')}
        />
      )}
    </>
  );
}

function DeviceRow({ session, onSignOut }) {
  const { id, deviceName, lastUsedAt, isCurrent } = session;
  const name = deviceName || 'Unnamed device';
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      subtitle={isCurrent ? 'This device' : `Last used ${format(lastUsedAt, 'MMM d, h:mm a')}`}
      trailing={
        !isCurrent && (
          <IconButton
            icon="log-out-outline"
            label={`Sign out ${name}`}
            tone="bad"
            onPress={() => onSignOut(name, id)}
          />
        )
      }
    />
  );
}
