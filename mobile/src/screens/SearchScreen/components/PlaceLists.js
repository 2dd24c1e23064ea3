import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconDisc } from '../../../components/ui/IconDisc';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { PLACE_KINDS } from '../placeKinds';
import { clearRecentPlaces, useSearchStore } from '../searchStore';

const STREET_ADDRESS_PATTERN = /^\s*\d+\w?\s+\S+\s+\S/;

export function PlaceShortcuts({ onSelect, onSelectDeviceLocation }) {
  const styles = useStyles();
  const recentPlaces = useSearchStore((state) => state.recentPlaces);
  return (
    <>
      <ListRow icon="navigate" title="Use my location" onPress={onSelectDeviceLocation} />
      {recentPlaces.length > 0 && (
        <View style={styles.headingRow}>
          <Text role="heading" variant="heading">
            Recent searches
          </Text>
          <Button
            label="Clear"
            aria-label="Clear recent searches"
            variant="quiet"
            size="small"
            onPress={clearRecentPlaces}
          />
        </View>
      )}
      {recentPlaces.map((place) => (
        <PlaceRow key={place.label} place={place} icon="time-outline" onSelect={onSelect} />
      ))}
    </>
  );
}

export function PlaceMatches({ text, suggestions, onSelect }) {
  const styles = useStyles();
  const { places, isSearching, error, refetch } = suggestions;

  if (places.length === 0 && isSearching) {
    return <Skeleton width="60%" height={20} style={styles.inset} />;
  }
  if (places.length === 0 && error) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return <Notice tone="bad" message={error.message} action={action} style={styles.inset} />;
  }
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No place by that name"
        message="Check the spelling, or try a US city or ZIP code."
      />
    );
  }

  const isAddressMissing =
    STREET_ADDRESS_PATTERN.test(text) && places.every(({ precision }) => precision !== 'address');
  return (
    <>
      {places.map((place) => (
        <PlaceRow key={place.label} place={place} onSelect={onSelect} />
      ))}
      {isAddressMissing && !isSearching && (
        <Notice
          message="We couldn’t find that exact address, so this is the closest area we know."
          style={styles.inset}
        />
      )}
    </>
  );
}

function PlaceRow({ place, icon, onSelect }) {
  const kind = PLACE_KINDS[place.precision];
  return (
    <ListRow
      leading={<IconDisc icon={icon ?? kind.icon} tone="quiet" size={36} />}
      title={place.label}
      subtitle={kind.label}
      onPress={() => onSelect(place)}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  headingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  inset: { margin: spacing.lg },
}));
