import {
  createNavigationContainerRef,
  findFocusedRoute,
  getStateFromPath,
} from '@react-navigation/native';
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

export const navigationRef = createNavigationContainerRef();

let pendingPath;
let isLaunchLinkIgnored = false;

function deferPath(path) {
  pendingPath = path.replace(/^\/?/, '/');
}

function resolvePath(path) {
  const signedInState = getStateFromPath(path, SIGNED_IN_CONFIG);
  if (getSessionToken() !== null) return signedInState;

  const signedOutState = getStateFromPath(path, SIGNED_OUT_CONFIG);
  if (signedInState && !signedOutState) deferPath(path);
  return signedOutState;
}

/** If a link opened the current screen, opens that link again after the next sign-in. */
export function deferCurrentLink() {
  const state = navigationRef.current?.getState();
  const path = state && findFocusedRoute(state).path;
  if (path) deferPath(path);
}

/** Makes the next start skip the link that launched the app, in case its screen caused a crash. */
export function ignoreLaunchLink() {
  isLaunchLinkIgnored = true;
}

function readLaunchUrl() {
  const url = isLaunchLinkIgnored ? null : Linking.getInitialURL();
  isLaunchLinkIgnored = false;
  return url;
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
  // The default times out after 150 ms, which loses the link during a slow launch.
  getInitialURL: readLaunchUrl,
  getStateFromPath: resolvePath,
};
