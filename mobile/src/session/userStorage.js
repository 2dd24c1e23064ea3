import AsyncStorage from '@react-native-async-storage/async-storage';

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

export async function eraseUserStorage(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
