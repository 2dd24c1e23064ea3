import { clearStoredItem, useStoredItem } from '../../../session/storedItemStore';
import { setSpaceFilters, useSearchStore } from '../searchStore';

/** Applies `changes`, and drops each filter that is left nullish, false or empty. */
export function mergeFilters(filters, changes) {
  const entries = Object.entries({ ...filters, ...changes });
  return Object.fromEntries(entries.filter(([, value]) => value && value.length !== 0));
}

/**
 * `filters` holds only the active ones, under the names in PARAMETERS_BY_FILTER: the `spaceFilters`
 * and the `item`, which other screens share.
 */
export function useSearchFilters() {
  const spaceFilters = useSearchStore((state) => state.spaceFilters);
  const item = useStoredItem();
  return { spaceFilters, item, filters: mergeFilters(spaceFilters, { item }) };
}

export function updateSpaceFilters(changes) {
  setSpaceFilters(mergeFilters(useSearchStore.getState().spaceFilters, changes));
}

export function removeFilter(name) {
  if (name === 'item') clearStoredItem();
  else updateSpaceFilters({ [name]: undefined });
}

export function clearFilters() {
  clearStoredItem();
  setSpaceFilters({});
}
