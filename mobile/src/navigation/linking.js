import { getStateFromPath } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { isHostedPageOpen } from '../hooks/useHostedPage';
import { getSessionToken } from '../session/sessionStore';
import { FEATURE_ROUTES, PUBLIC_ROUTES } from './routes';
import { TAB_ROUTES } from './routes/tabs';

function getPathsByName(routes) {
  return Object.fromEntries(
    routes.filter(({ path }) => path).map(({ name, path }) => [name, path]),
  );
}

const SIGNED_IN_CONFIG = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: getPathsByName(TAB_ROUTES) }, ...getPathsByName(FEATURE_ROUTES) },
};

const SIGNED_OUT_CONFIG = {
  initialRouteName: 'Welcome',
  screens: { Welcome: '', ...getPathsByName(PUBLIC_ROUTES) },
};

let pendingPath;

function resolvePath(path) {
  const signedInState = getStateFromPath(path, SIGNED_IN_CONFIG);
  if (getSessionToken() !== null) return signedInState;

  const signedOutState = getStateFromPath(path, SIGNED_OUT_CONFIG);
  if (signedInState && !signedOutState) pendingPath = path.replace(/^\/?/, '/');
  return signedOutState;
}

/** Returns, once, the last link that was opened while signed out and needs a session. */
export function takePendingPath() {
  const path = pendingPath;
  pendingPath = undefined;
  return path;
}

export const linking = {
  // In Expo Go, only a non-empty path makes the prefix end with "/--/", as every link's does.
  prefixes: [Linking.createURL('/')],
  config: SIGNED_IN_CONFIG,
  filter: () => !isHostedPageOpen(),
  getStateFromPath: resolvePath,
};
