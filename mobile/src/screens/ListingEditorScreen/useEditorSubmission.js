import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../components/overlay/Toast';
import { useDialog } from '../../components/overlay/useDialog';
import { DISCARD_DIALOG, useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { deleteLocalDraft } from '../../session/listingDraftStore';

const LEAVE_DIALOG = {
  title: 'Leave without saving?',
  message: 'Your changes stay on this phone. Renters won’t see them until you save.',
  confirmLabel: 'Leave',
  isDestructive: false,
};

/** The actions that close the editor. */
export function useEditorSubmission({
  fields,
  listing,
  isPublished,
  hasUnsavedChanges,
  save,
  publish,
}) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const allowLeaving = useConfirmDiscard(isPublished && hasUnsavedChanges, LEAVE_DIALOG);
  const [isExiting, setIsExiting] = useState(false);

  function releaseInput(listingId) {
    deleteLocalDraft(listingId);
    allowLeaving();
  }

  function publishListing() {
    publish.mutate(fields, {
      onSuccess({ id }) {
        releaseInput(id);
        showToast('Your listing is live');
        navigation.popTo('MyListings');
      },
    });
  }

  function saveChanges() {
    save.mutate(fields, {
      onSuccess({ id }) {
        releaseInput(id);
        showToast('Changes saved');
        navigation.goBack();
      },
    });
  }

  function saveDraftAndExit() {
    setIsExiting(true);
    save.mutate(fields, {
      onSettled(_listing, error) {
        showToast(error ? 'Draft saved on this phone' : 'Draft saved');
        navigation.popTo('MyListings');
      },
    });
  }

  async function discardChanges() {
    if (!(await dialog.confirm(DISCARD_DIALOG))) return;
    releaseInput(listing.id);
    navigation.goBack();
  }

  return {
    isExiting: isExiting && save.isPending,
    publishListing,
    saveChanges,
    saveDraftAndExit,
    discardChanges,
  };
}
