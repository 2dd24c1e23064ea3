import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { millisecondsInWeek } from 'date-fns/constants';
import Constants from 'expo-constants';
import { createUserStorage, QUERY_CACHE_KEY } from '../session/userStorage';

// Android cannot read an AsyncStorage value over 2 MB.
export const MAX_CACHE_LENGTH = 900_000;

/** Serializes the most recently updated queries that fit in MAX_CACHE_LENGTH, and always 'me'. */
export function serializeCache(persistedClient) {
  const { clientState } = persistedClient;
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );

  const queries = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    if (totalLength <= MAX_CACHE_LENGTH) totalLength += JSON.stringify(query).length;
    if (totalLength <= MAX_CACHE_LENGTH || query.queryKey[0] === 'me') queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { ...clientState, queries } });
}

// The library's default would drop a query as soon as a refetch fails offline.
function shouldDehydrateQuery({ state, meta }) {
  return state.data !== undefined && meta?.isPersisted !== false;
}

export function createPersistOptions(userId) {
  return {
    persister: createAsyncStoragePersister({
      storage: createUserStorage(userId),
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
    }),
    maxAge: 4 * millisecondsInWeek,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}

/** Drops the saved cache, in case its content caused a crash. */
export function clearPersistedQueries() {
  return createUserStorage().removeItem(QUERY_CACHE_KEY);
}
