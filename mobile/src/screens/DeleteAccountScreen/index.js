import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDeleteAccount, useDeletionPreview } from '../../api/account';
import { SubmitBar } from '../../components/form/SubmitBar';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/overlay/Toast';
import { useDialog } from '../../components/overlay/useDialog';
import { BlockingRentals } from './components/BlockingRentals';
import { DeletionEffects } from './components/DeletionEffects';
import { PayoutProblem } from './components/PayoutProblem';

const CONFIRMATION = {
  title: 'Delete your account for good?',
  message: 'You’ll be signed out everywhere, and we can’t bring it back.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

export function DeleteAccountScreen() {
  const dialog = useDialog();
  const previewQuery = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const { data: preview, refetch: refetchPreview } = previewQuery;
  const canDelete = preview?.blockingRentals.length === 0 && !preview.payoutProblem;

  // The user may be back from setting up payouts.
  useFocusEffect(
    useCallback(() => {
      refetchPreview({ cancelRefetch: false });
    }, [refetchPreview]),
  );

  async function confirmDeletion() {
    if (!(await dialog.confirm(CONFIRMATION))) return;
    try {
      await deleteAccount.mutateAsync();
      showToast('Your account is deleted');
    } catch (error) {
      if (error.status === 409) await refetchPreview();
    }
  }

  return (
    <Screen
      title="Delete account"
      footer={
        canDelete && (
          <SubmitBar
            label="Delete my account"
            variant="danger"
            error={deleteAccount.error}
            isLoading={deleteAccount.isPending}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <QueryState query={previewQuery}>{() => <DeletionPreview preview={preview} />}</QueryState>
    </Screen>
  );
}

function DeletionPreview({ preview }) {
  const { blockingRentals, payoutProblem } = preview;
  if (blockingRentals.length > 0) return <BlockingRentals rentals={blockingRentals} />;
  if (payoutProblem) return <PayoutProblem preview={preview} />;
  return <DeletionEffects preview={preview} />;
}
