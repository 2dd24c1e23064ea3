import { useCurrentUser } from '../../../api/me';
import { usePlacesQuery, usePlaceSuggestions } from '../../../api/places';
import { showToast } from '../../../components/overlay/Toast';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { OwnAddresses } from './OwnAddresses';

const MAX_SUGGESTIONS = 4;
const UNITED_STATES = { lat: 39.83, lng: -98.58, precision: 'country' };

function describeLookup({ places, isSearching, error }) {
  if (places.length > 0) return undefined;
  if (isSearching) return 'Looking for that address…';
  return error
    ? 'We can’t look up addresses right now.'
    : 'No match yet. Try adding the city or ZIP.';
}

export function AddressSuggestions({ address, previousPin, onSelectPlace, onKeepPin }) {
  const lookup = usePlaceSuggestions(address);
  const profileCity = usePlacesQuery(useCurrentUser().city).data?.items[0];
  const { isLocating, locateDevice } = useDeviceLocation();

  async function selectDeviceLocation() {
    const { point } = await locateDevice({ canPrompt: true });
    if (point) onSelectPlace({ ...point, precision: 'pin' });
    else showToast('We couldn’t get your location. Find it on the map instead.', { tone: 'info' });
  }

  if (address.trim() === '') {
    return (
      <>
        <OwnAddresses onSelectPlace={onSelectPlace} />
        <Notice
          icon="lock-closed"
          title="Your address stays private"
          message="Everyone else sees only a circle on the map, about half a mile across."
        />
      </>
    );
  }
  return (
    <ListGroup>
      {previousPin && <ListRow icon="checkmark" title="Keep the same pin" onPress={onKeepPin} />}
      {lookup.places.slice(0, MAX_SUGGESTIONS).map((place) => (
        <ListRow
          key={place.label}
          icon={place.precision === 'address' ? 'home-outline' : 'map-outline'}
          title={place.label}
          subtitle={place.precision === 'address' ? undefined : 'Place the pin from here'}
          onPress={() => onSelectPlace(place)}
        />
      ))}
      <ListRow
        icon="locate-outline"
        title="Use my location"
        isDisabled={isLocating}
        onPress={selectDeviceLocation}
      />
      <ListRow
        icon="pin-outline"
        title="Find it on the map"
        subtitle={describeLookup(lookup)}
        onPress={() =>
          onSelectPlace(profileCity ? { ...profileCity, precision: 'town' } : UNITED_STATES)
        }
      />
    </ListGroup>
  );
}
