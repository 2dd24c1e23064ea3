import AsyncStorage from '@react-native-async-storage/async-storage';

export const QUERY_CACHE_KEY = 'queries';

let activeUserId = null;

function getKeyPrefix(userId) {
  return `stowhood.user.${userId}.`;
}

export function setStorageUser(userId) {
  activeUserId = userId;
}

/**
 * An AsyncStorage namespace for `userId` (by default the signed-in user). It is inert unless that
 * user is signed in, so a delayed write cannot restore data after sign-out.
 */
export function createUserStorage(userId = activeUserId) {
  const prefix = getKeyPrefix(userId);
  const isActive = () => userId !== null && userId === activeUserId;
  return {
    async getItem(key) {
      return isActive() ? AsyncStorage.getItem(prefix + key) : null;
    },
    async setItem(key, value) {
      if (isActive()) await AsyncStorage.setItem(prefix + key, value);
    },
    async removeItem(key) {
      if (isActive()) await AsyncStorage.removeItem(prefix + key);
    },
  };
}

async function listUserKeys(userId) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
}

/** Resolves to the signed-in user's `[key, value]` pairs, except for the large query cache. */
export async function readStoreEntries() {
  const prefix = getKeyPrefix(activeUserId);
  const keys = (await listUserKeys(activeUserId)).filter((key) => key !== prefix + QUERY_CACHE_KEY);
  return Promise.all(
    keys.map(async (key) => [key.slice(prefix.length), await AsyncStorage.getItem(key)]),
  );
}

export async function eraseUserStorage(userId) {
  await AsyncStorage.multiRemove(await listUserKeys(userId));
}
