import { useState } from 'react';
import { useCurrentUser } from '../../api/me';
import { usePlacesQuery } from '../../api/places';
import { buildPlaceBounds } from './placeKinds';
import { useSearchStore } from './searchStore';

const UNITED_STATES_BOUNDS = { west: -125, south: 24, east: -66, north: 50 };

/**
 * Where the map opens, as `{ bounds, place?, isResumed }`: where the user left it, else the profile
 * city, else the whole country. It is null while the city is being geocoded, and then never changes.
 */
export function useStartArea() {
  const { city } = useCurrentUser();
  const [startArea, setStartArea] = useState(() => {
    const { lastArea } = useSearchStore.getState();
    return lastArea?.profileCity === city ? { ...lastArea, isResumed: true } : null;
  });
  const { data, isEnabled, isPending } = usePlacesQuery(startArea ? '' : city);

  if (!startArea && !(isEnabled && isPending)) {
    const place = data?.items[0];
    const bounds = place ? buildPlaceBounds(place) : UNITED_STATES_BOUNDS;
    setStartArea({ bounds, place, isResumed: false });
  }
  return startArea;
}
