import { useSetBlocked } from '../api/blocks';
import { showToast } from '../components/overlay/Toast';
import { useDialog } from '../components/overlay/useDialog';

/** Returns `blockUser(user)`, which asks first, and `unblockUser(user)`. Both show the outcome. */
export function useBlockActions() {
  const dialog = useDialog();
  const setBlocked = useSetBlocked();

  async function saveBlock(user, isBlocked) {
    try {
      await setBlocked.mutateAsync({ userId: user.id, isBlocked });
      showToast(`${user.displayName} is ${isBlocked ? 'blocked' : 'unblocked'}`);
    } catch (error) {
      showToast(error.message, { tone: 'bad' });
    }
  }

  async function blockUser(user) {
    const isConfirmed = await dialog.confirm({
      title: `Block ${user.displayName}?`,
      message:
        'You won’t be able to message or book with each other. A rental that’s under way goes on, and so does its conversation.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) await saveBlock(user, true);
  }

  return {
    blockUser,
    unblockUser: (user) => saveBlock(user, false),
    isPending: setBlocked.isPending,
  };
}
