import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../../components/layout/useBottomInset';
import { getPublicPoint } from '../../../components/listing/getPublicPoint';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { SEARCH_HEADER_HEIGHT } from '../components/SearchHeader';
import { useSearchFilters } from '../filters/useSearchFilters';
import { CardCarousel } from './CardCarousel';
import { findBoundsToReveal } from './findBoundsToReveal';
import { MapControls } from './MapControls';
import { useMarkers } from './useMarkers';
import { usePinSelection } from './usePinSelection';

/** The map with its pins and controls. While `isCovered` by the list, it draws neither. */
export function ResultsMap({ area, search, isCovered, onShowList }) {
  const insets = { top: useSafeAreaInsets().top + SEARCH_HEADER_HEIGHT, bottom: useBottomInset() };
  const mapHeight = useSafeAreaFrame().height - insets.top - insets.bottom;
  const [carouselHeight, setCarouselHeight] = useState(0);
  const { filters } = useSearchFilters();
  const { selection, selectCard, selectIndex, clearSelection } = usePinSelection(
    JSON.stringify([filters, area.place, area.isLocating]),
  );
  const selectedCard = selection?.cards[selection.index];
  const cards = search.results?.items ?? [];
  const markers = useMarkers({
    area,
    cards,
    selectedCard,
    onSelect: (card) => selectCard(card, cards),
  });

  const revealCard = useEffectEvent((card, coveredFraction) => {
    const bounds = findBoundsToReveal(getPublicPoint(card), area.bounds, coveredFraction);
    if (bounds) area.showBounds(bounds);
  });
  useEffect(() => {
    if (selectedCard && carouselHeight > 0) revealCard(selectedCard, carouselHeight / mapHeight);
  }, [selectedCard, carouselHeight, mapHeight]);

  return (
    <>
      <MapCanvas
        ref={area.mapRef}
        initialBounds={area.bounds}
        insets={insets}
        isInteractive={!isCovered}
        markers={isCovered ? [] : markers}
        onBoundsChange={area.setBounds}
        onPress={clearSelection}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.overlay, { bottom: insets.bottom }]}>
        {selection && (
          <CardCarousel
            key={selection.tapTime}
            cards={selection.cards}
            index={selection.index}
            origin={area.isOriginFixed ? area.origin : undefined}
            onIndexChange={selectIndex}
            onHeightChange={setCarouselHeight}
            onClose={clearSelection}
          />
        )}
        {!selection && !isCovered && (
          <MapControls area={area} search={search} onShowList={onShowList} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
