import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Returns a random UUID. Hermes has no `crypto` global, so the bytes come from expo-crypto. */
export function createUuid() {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
