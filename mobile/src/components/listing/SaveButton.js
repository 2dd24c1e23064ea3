import { useSavedListingIds, useSetSaved } from '../../api/savedSpaces';
import { showToast } from '../overlay/Toast';
import { playSelectionHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';

/** The heart that saves a listing. Other props go to the IconButton. */
export function SaveButton({ listingId, ...buttonProps }) {
  const isSaved = useSavedListingIds().includes(listingId);
  const setSaved = useSetSaved();

  function toggleSavedState() {
    playSelectionHaptic();
    setSaved.mutate(
      { listingId, isSaved: !isSaved },
      { onError: (error) => showToast(error.message, { tone: 'bad' }) },
    );
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={isSaved ? 'Remove from saved spaces' : 'Save this space'}
      tone={isSaved ? 'bad' : 'default'}
      variant="floating"
      onPress={toggleSavedState}
      {...buttonProps}
    />
  );
}
