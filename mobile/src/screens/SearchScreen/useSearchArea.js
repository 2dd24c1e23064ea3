import {
  buildBoundsAround,
  computeDistanceMeters,
  computeHalfHeightMeters,
  containsPoint,
  getBoundsCenter,
} from '@stowhood/domain/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { showToast } from '../../components/overlay/Toast';
import { useDialog } from '../../components/overlay/useDialog';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { usePlatform } from '../../platform/usePlatform';
import { buildPlaceBounds, PLACE_KINDS } from './placeKinds';

const NEARBY_RADIUS_METERS = 2000;
// A smaller shift, as a fraction of the map's height, comes from layout and not from the user.
const MIN_PAN_FRACTION = 0.1;
// On a map this many times the size of a place, its name no longer describes the results.
const MAX_TITLE_ZOOM_OUT_FACTOR = 8;

function hasPanned(fromBounds, toBounds) {
  const shiftMeters = computeDistanceMeters(getBoundsCenter(fromBounds), getBoundsCenter(toBounds));
  return shiftMeters > 2 * computeHalfHeightMeters(toBounds) * MIN_PAN_FRACTION;
}

function selectTitle(bounds, place, devicePoint) {
  const isFramed = (point, radiusMeters) =>
    containsPoint(bounds, point) &&
    computeHalfHeightMeters(bounds) < radiusMeters * MAX_TITLE_ZOOM_OUT_FACTOR;
  if (place && isFramed(place, PLACE_KINDS[place.precision].radiusMeters)) return place.label;
  if (devicePoint && isFramed(devicePoint, NEARBY_RADIUS_METERS)) return 'Near you';
  return undefined;
}

/** The `origin` that distances are measured from, with its name. */
function selectOrigin(bounds, place, devicePoint) {
  if (place && PLACE_KINDS[place.precision].isPoint && containsPoint(bounds, place)) {
    return { origin: place, originName: 'the address', isOriginFixed: true };
  }
  if (devicePoint && containsPoint(bounds, devicePoint)) {
    return { origin: devicePoint, originName: 'you', isOriginFixed: true };
  }
  return { origin: getBoundsCenter(bounds), originName: 'map center', isOriginFixed: false };
}

/** The area that the map and the list share, and the actions that move it. */
export function useSearchArea(startArea) {
  const dialog = useDialog();
  const { openSettings } = usePlatform();
  const mapRef = useRef(null);
  const [bounds, setBounds] = useState(startArea.bounds);
  const [place, setPlace] = useState(startArea.place);
  const { devicePoint, isLocating, locateDevice } = useDeviceLocation();

  function showBounds(nextBounds) {
    mapRef.current?.showBounds(nextBounds);
  }

  function showPlace(nextPlace) {
    setPlace(nextPlace);
    showBounds(buildPlaceBounds(nextPlace));
  }

  function showPoint(point) {
    setPlace(undefined);
    showBounds(buildBoundsAround(point, NEARBY_RADIUS_METERS));
  }

  async function offerLocationSettings() {
    const shouldOpenSettings = await dialog.confirm({
      title: 'Location access is off',
      message: 'Allow Stowhood to use your location in Settings, or search for an address.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await openSettings();
  }

  async function showDeviceLocation() {
    const { point, failure } = await locateDevice({ canPrompt: true });
    if (point) showPoint(point);
    else if (failure === 'denied') await offerLocationSettings();
    else showToast('We couldn’t find you. Check that location is switched on.', { tone: 'info' });
  }

  const handleFirstPosition = useEffectEvent((point) => {
    const isUntouched = place === startArea.place && !hasPanned(startArea.bounds, bounds);
    if (!startArea.isResumed && isUntouched) showPoint(point);
  });
  const locateOnOpen = useEffectEvent(() => locateDevice({ canPrompt: !startArea.isResumed }));
  useEffect(() => {
    locateOnOpen().then(({ point }) => point && handleFirstPosition(point));
  }, []);

  return {
    ...selectOrigin(bounds, place, devicePoint),
    title: selectTitle(bounds, place, devicePoint),
    mapRef,
    bounds,
    place,
    devicePoint,
    isLocating,
    setBounds,
    showBounds,
    showPlace,
    showPoint,
    showDeviceLocation,
  };
}
