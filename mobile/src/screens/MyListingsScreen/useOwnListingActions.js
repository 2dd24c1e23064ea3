import { useNavigation } from '@react-navigation/native';
import { useDeleteListing, useListingAction } from '../../api/listings';
import { showToast } from '../../components/overlay/Toast';
import { useDialog } from '../../components/overlay/useDialog';
import { deleteLocalDraft } from '../../session/listingDraftStore';
import { getDisplayTitle } from './getDisplayTitle';
import { useRefusalDialog } from './useRefusalDialog';

const DUPLICATE_OPTION = { value: 'duplicate', label: 'Duplicate', icon: 'copy-outline' };
const DELETE_OPTION = {
  value: 'delete',
  label: 'Delete',
  icon: 'trash-outline',
  isDestructive: true,
};
const PAUSE_DIALOG = {
  title: 'Pause this listing?',
  message: 'It leaves search until you resume it.',
  confirmLabel: 'Pause listing',
};
const DELETE_DIALOG = {
  title: 'Delete this listing?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete listing',
  isDestructive: true,
};

export function useOwnListingActions(listing) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const explainRefusal = useRefusalDialog();
  const mutations = {
    publish: useListingAction('publish'),
    pause: useListingAction('pause'),
    duplicate: useListingAction('duplicate'),
    delete: useDeleteListing(),
  };

  function runMutation(mutation, onSuccess) {
    mutation.mutateAsync(listing.id).then(onSuccess, explainRefusal);
  }

  async function confirmUnlisting({ message, ...dialogOptions }) {
    const requestsNote = listing.openRequestCount > 0 ? ' Its open requests will be declined.' : '';
    return dialog.confirm({ ...dialogOptions, message: message + requestsNote });
  }

  async function pauseListing() {
    // The server refuses to pause a rented listing, so there is nothing to confirm first.
    const isRented = listing.takenSpotCount > 0;
    if (isRented || (await confirmUnlisting(PAUSE_DIALOG))) {
      runMutation(mutations.pause, () => showToast('Listing paused'));
    }
  }

  function resumeListing() {
    runMutation(mutations.publish, () => showToast('Your listing is live again'));
  }

  function duplicateListing() {
    runMutation(mutations.duplicate, (draft) => {
      showToast('Copied to a new draft');
      navigation.navigate('ListingEditor', { listingId: draft.id });
    });
  }

  async function deleteListing() {
    if (!(await confirmUnlisting(DELETE_DIALOG))) return;
    runMutation(mutations.delete, () => {
      deleteLocalDraft(listing.id);
      showToast('Listing deleted');
    });
  }

  async function openMenu() {
    const options = listing.takedownReason ? [DELETE_OPTION] : [DUPLICATE_OPTION, DELETE_OPTION];
    const action = await dialog.choose({ title: getDisplayTitle(listing), options });
    if (action === 'duplicate') duplicateListing();
    if (action === 'delete') await deleteListing();
  }

  return {
    isPending: Object.values(mutations).some(({ isPending }) => isPending),
    editListing: () => navigation.navigate('ListingEditor', { listingId: listing.id }),
    pauseListing,
    resumeListing,
    openMenu,
  };
}
