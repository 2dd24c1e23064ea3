import { computeDistanceMeters } from '@stowhood/domain/geo';
import { useState } from 'react';
import { getPublicPoint } from '../../../components/listing/getPublicPoint';
import { useBackButton } from '../../../hooks/useBackButton';
import { markListingSeen } from '../searchStore';

function listNeighbors(card, cards) {
  const getDistance = (other) => computeDistanceMeters(getPublicPoint(card), getPublicPoint(other));
  return cards
    .filter(({ id }) => id !== card.id)
    .sort((first, second) => getDistance(first) - getDistance(second));
}

/**
 * `selection` is null, or `{ cards, index }`: the tapped card followed by its neighbors, nearest
 * first. The cards are fixed at the tap, so that panning to a pin does not reorder the carousel.
 * A new `resetKey`, or Android's back button, clears it.
 */
export function usePinSelection(resetKey) {
  const [selection, setSelection] = useState(null);
  if (selection && selection.resetKey !== resetKey) setSelection(null);
  const clearSelection = () => setSelection(null);
  useBackButton(selection !== null, clearSelection);

  return {
    selection,
    selectCard(card, cards) {
      setSelection({
        resetKey,
        cards: [card, ...listNeighbors(card, cards)],
        index: 0,
        tapTime: Date.now(),
      });
      markListingSeen(card.id);
    },
    selectIndex(index) {
      setSelection({ ...selection, index });
      markListingSeen(selection.cards[index].id);
    },
    clearSelection,
  };
}
