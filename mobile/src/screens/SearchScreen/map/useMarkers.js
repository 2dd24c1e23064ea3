import { useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSavedListingIds } from '../../../api/savedSpaces';
import { buildPlaceMarker } from '../../../components/map/PlacePin';
import { PLACE_KINDS } from '../placeKinds';
import { useSearchStore } from '../searchStore';
import { layOutPins } from './layOutPins';
import { buildDeviceMarker, buildPinMarker } from './markers';

/** The markers for `cards`, the searched address and the device. The selected card always has a pill. */
export function useMarkers({ area, cards, selectedCard, onSelect }) {
  const { width } = useSafeAreaFrame();
  const savedIds = useSavedListingIds();
  const seenIds = useSearchStore((state) => state.seenListingIds);

  function getPinState({ id }) {
    if (id === selectedCard?.id) return 'selected';
    return seenIds.includes(id) ? 'seen' : 'unseen';
  }

  const pins = useMemo(() => {
    const otherCards = cards.filter(({ id }) => id !== selectedCard?.id);
    const cardsByPriority = selectedCard ? [selectedCard, ...otherCards] : cards;
    return layOutPins(cardsByPriority, area.bounds, width);
  }, [cards, selectedCard, area.bounds, width]);
  const pinMarkers = pins.map((pin) =>
    buildPinMarker(pin, {
      state: getPinState(pin.card),
      isSaved: savedIds.includes(pin.card.id),
      onPress: () => onSelect(pin.card),
    }),
  );

  return [
    area.devicePoint && buildDeviceMarker(area.devicePoint),
    ...pinMarkers,
    PLACE_KINDS[area.place?.precision]?.isPoint && buildPlaceMarker(area.place),
  ].filter(Boolean);
}
