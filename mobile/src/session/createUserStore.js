import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createUserStorage, readStoreEntries } from './userStorage';

const userStores = new Set();
// Read ahead, so that the store of a lazily loaded screen is hydrated as soon as it is created.
let savedStateByName = new Map();

const currentUserStorage = createJSONStorage(() => ({
  getItem: (key) => savedStateByName.get(key) ?? null,
  setItem: (key, value) => createUserStorage().setItem(key, value),
  removeItem: (key) => createUserStorage().removeItem(key),
}));

/**
 * Creates a zustand store that is persisted under `name` for the signed-in user. It is loaded before
 * any signed-in screen mounts and erased at sign-out. After a 401 it waits for the same user.
 */
export function createUserStore(name, createState, persistOptions) {
  const store = create(
    persist(createState, { name, storage: currentUserStorage, ...persistOptions }),
  );
  userStores.add(store);
  return store;
}

export async function loadUserStores() {
  // Unreadable storage must not keep the app on its splash screen.
  savedStateByName = new Map(await readStoreEntries().catch(() => []));
  userStores.forEach((store) => store.persist.rehydrate());
}

/** Call only while no user's storage is active, or the initial state would be written to it. */
export function resetUserStores() {
  savedStateByName.clear();
  userStores.forEach((store) => store.setState(store.getInitialState(), true));
}
