import { createContext, useContext } from 'react';

export const PlatformContext = createContext(undefined);

/**
 * Returns the adapters that the entry point passed to `<App platform>`: one for each key of
 * `nativePlatform`, and optionally `pushService`.
 * The native adapters in this directory document each interface.
 */
export function usePlatform() {
  return useContext(PlatformContext);
}
