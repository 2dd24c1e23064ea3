import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'stowhood.session';

/** Keeps `{ token, userId }` in the Keychain or Keystore. `read` resolves to null when empty. */
export const tokenStore = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY)),
  write: (credentials) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials)),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
