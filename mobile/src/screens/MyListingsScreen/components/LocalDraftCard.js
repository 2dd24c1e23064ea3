import { useDialog } from '../../../components/overlay/useDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { deleteLocalDraft, NEW_LISTING_KEY } from '../../../session/listingDraftStore';
import { getDisplayTitle } from '../getDisplayTitle';

/** A new listing that has not reached the server. */
export function LocalDraftCard({ draft }) {
  const dialog = useDialog();

  async function confirmDiscard() {
    const isConfirmed = await dialog.confirm({
      title: 'Discard this draft?',
      message: 'What you entered will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) deleteLocalDraft(NEW_LISTING_KEY);
  }

  return (
    <ListGroup>
      <ListRow
        icon="phone-portrait-outline"
        title={getDisplayTitle(draft.values)}
        subtitle="Draft saved on this phone"
        trailing={
          <IconButton
            icon="trash-outline"
            label="Discard draft"
            tone="quiet"
            onPress={confirmDiscard}
          />
        }
      />
    </ListGroup>
  );
}
