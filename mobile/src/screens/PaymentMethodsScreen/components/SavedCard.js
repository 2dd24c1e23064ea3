import { useRemoveCard, useSelectDefaultCard } from '../../../api/paymentMethods';
import { useDialog } from '../../../components/overlay/useDialog';
import { describeExpiry, formatCardName } from '../../../components/payments/cardLabels';
import { CardRow } from '../../../components/payments/CardRow';

const DEFAULT_OPTION = { value: 'select', label: 'Make default', icon: 'star-outline' };
const REMOVE_OPTION = {
  value: 'remove',
  label: 'Remove card',
  icon: 'trash-outline',
  isDestructive: true,
};

export function SavedCard({ card }) {
  const dialog = useDialog();
  const selectDefault = useSelectDefaultCard();
  const removeCard = useRemoveCard();

  async function chooseCardAction() {
    const choice = await dialog.choose({
      title: formatCardName(card),
      message: card.isDefault
        ? 'This is your default card. Without it, your newest remaining card pays.'
        : undefined,
      options: card.isDefault ? [REMOVE_OPTION] : [DEFAULT_OPTION, REMOVE_OPTION],
    });
    if (!choice) return;
    const mutation = choice === 'remove' ? removeCard : selectDefault;
    mutation.mutate(card.id, {
      onError: ({ message }) => dialog.alert({ title: 'Your cards weren’t changed', message }),
    });
  }

  return (
    <CardRow
      card={card}
      subtitle={card.isDefault ? `Default · ${describeExpiry(card)}` : describeExpiry(card)}
      isDisabled={selectDefault.isPending || removeCard.isPending}
      onPress={chooseCardAction}
    />
  );
}
