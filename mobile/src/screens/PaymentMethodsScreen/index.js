import { useAddCard, usePaymentMethods } from '../../api/paymentMethods';
import { QueryState } from '../../components/layout/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { CardFace } from './components/CardFace';
import { SavedCard } from './components/SavedCard';

export function PaymentMethodsScreen() {
  const query = usePaymentMethods();
  const addCard = useAddCard();
  const addCardButton = {
    label: 'Add a card',
    icon: 'add',
    isLoading: addCard.isPending,
    onPress: () => addCard.mutate(),
  };

  function renderCards({ items: cards }) {
    if (cards.length === 0) {
      return (
        <EmptyState
          icon="card-outline"
          title="No cards yet"
          message="Add one to request a space. You pay only when a host approves."
          action={addCardButton}
        />
      );
    }
    const defaultCard = cards.find(({ isDefault }) => isDefault);
    return (
      <>
        <CardFace card={defaultCard} />
        {defaultCard.isExpired && (
          <Notice tone="caution" message="Your default card has expired. Choose or add another." />
        )}
        <ListGroup title="Your cards" description="The default card pays for all your rentals.">
          {cards.map((card) => (
            <SavedCard key={card.id} card={card} />
          ))}
        </ListGroup>
        <Notice
          icon="lock-closed"
          message="You enter cards on our payment provider’s page. Stowhood never sees the number."
        />
      </>
    );
  }

  return (
    <Screen
      title="Payment methods"
      onRefresh={query.refetch}
      footer={query.data?.items.length > 0 && <Button {...addCardButton} />}
    >
      <QueryState query={query}>{renderCards}</QueryState>
    </Screen>
  );
}
