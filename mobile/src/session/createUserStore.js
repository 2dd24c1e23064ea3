import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createUserStorage } from './userStorage';

const userStores = new Set();
let hasLoadingStarted = false;

const currentUserStorage = createJSONStorage(() => ({
  getItem: (key) => createUserStorage().getItem(key),
  setItem: (key, value) => createUserStorage().setItem(key, value),
  removeItem: (key) => createUserStorage().removeItem(key),
}));

/**
 * Creates a zustand store that is persisted under `name` for the signed-in user. It is loaded before
 * any signed-in screen mounts and erased at sign-out. After a 401 it waits for the same user.
 */
export function createUserStore(name, createState, persistOptions) {
  if (hasLoadingStarted) throw new Error(`src/userStores.js must import the "${name}" store.`);
  const store = create(
    persist(createState, { name, storage: currentUserStorage, ...persistOptions }),
  );
  userStores.add(store);
  return store;
}

export async function loadUserStores() {
  hasLoadingStarted = true;
  await Promise.all([...userStores].map((store) => store.persist.rehydrate()));
}

/** Call only while no user's storage is active, or the initial state would be written to it. */
export function resetUserStores() {
  userStores.forEach((store) => store.setState(store.getInitialState(), true));
}
