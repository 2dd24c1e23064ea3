import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'stowhood.session';
// By default, an iOS backup would carry the session to another phone.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps `{ token, userId }` in the Keychain or Keystore. `read` resolves to null when empty. */
export const tokenStore = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY)),
  write: (credentials) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), WRITE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
