import { Image } from 'expo-image';
import { create } from 'zustand';
import { loadUserStores, resetUserStores } from './createUserStore';
import { eraseUserStorage, setStorageUser } from './userStorage';

const SIGNED_OUT = { token: null, userId: null, initialUser: undefined, hasExpired: false };

let tokenStore;

export const useSessionStore = create(() => SIGNED_OUT);

export function useCurrentUserId() {
  return useSessionStore((session) => session.userId);
}

export function getSessionToken() {
  return useSessionStore.getState().token;
}

async function switchUserData(userId) {
  setStorageUser(null);
  resetUserStores();
  setStorageUser(userId);
  await loadUserStores();
}

/** Loads the session saved in the platform's `{ read, write, clear }` token store. */
export async function restoreSession(platformTokenStore) {
  tokenStore = platformTokenStore;
  // A keystore entry that cannot be decrypted, as after a device restore, counts as signed out.
  const credentials = await tokenStore.read().catch(() => null);
  await switchUserData(credentials?.userId ?? null);
  useSessionStore.setState({ ...SIGNED_OUT, ...credentials });
}

export async function startSession({ token, user }) {
  const credentials = { token, userId: user.id };
  await tokenStore.write(credentials);
  await switchUserData(user.id);
  useSessionStore.setState({ ...credentials, initialUser: user, hasExpired: false });
}

async function clearSession({ hasExpired }) {
  useSessionStore.setState({ ...SIGNED_OUT, hasExpired });
  await Promise.all([switchUserData(null), tokenStore.clear()]);
}

/** Handles a 401: drops the token, and keeps the user's stored data for their next sign-in. */
export async function expireSession() {
  if (getSessionToken() !== null) await clearSession({ hasExpired: true });
}

/** Handles sign-out and account deletion: drops the token and erases the data of `userId`. */
export async function endSession(userId = useSessionStore.getState().userId) {
  await Promise.all([
    clearSession({ hasExpired: false }),
    eraseUserStorage(userId),
    // It holds the user's chat, hand-over and claim photos.
    Image.clearDiskCache(),
  ]);
}
