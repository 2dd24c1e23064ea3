import * as Location from 'expo-location';
import { useState } from 'react';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;

async function readPosition() {
  const lastPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return lastPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
}

/** Resolves to null when location services are off or give no position in time. */
function readPositionWithTimeout() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    readPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * `locateDevice({ canPrompt })` resolves to `{ point }`, or to `{ failure }` with 'denied' or
 * 'unavailable'. `devicePoint` is the last point that it found.
 */
export function useDeviceLocation() {
  const [devicePoint, setDevicePoint] = useState(null);
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice({ canPrompt }) {
    const permission = await (canPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return { failure: 'denied' };

    setIsLocating(true);
    const position = await readPositionWithTimeout();
    setIsLocating(false);
    if (!position) return { failure: 'unavailable' };

    const point = { lat: position.coords.latitude, lng: position.coords.longitude };
    setDevicePoint(point);
    return { point };
  }

  return { devicePoint, isLocating, locateDevice };
}
