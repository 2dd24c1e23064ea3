import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { nativePlatform } from '../../src/platform/nativePlatform';

const STARTUP_STEP_COUNT = 4;

/** Advances the fake timers, and applies the promises and renders that follow. */
export function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the app against `api` (from `installFakeApi`), signed in as `user` when one is given.
 * `element` replaces the navigator, and `platform` overrides adapters.
 */
export async function renderApp({ api, user, element, platform: overrides } = {}) {
  const platform = { ...nativePlatform, ...overrides };
  if (user) await platform.tokenStore.write({ token: api.createToken(user), userId: user.id });

  render(
    element ? (
      <AppProviders platform={platform}>{element}</AppProviders>
    ) : (
      <App platform={platform} />
    ),
  );
  // The session, the initial link, the saved cache and the first queries load one after another.
  for (let step = 0; step < STARTUP_STEP_COUNT; step += 1) await advanceTime(100);
}
