import { setFilters, useSearchStore } from '../searchStore';

/** Applies `changes`, and drops each filter that is left undefined, false or empty. */
export function mergeFilters(filters, changes) {
  const entries = Object.entries({ ...filters, ...changes });
  return Object.fromEntries(entries.filter(([, value]) => value && value.length !== 0));
}

/** `filters` holds only the active ones, under the names in PARAMETERS_BY_FILTER. */
export function useSearchFilters() {
  const filters = useSearchStore((state) => state.filters);
  return {
    filters,
    replaceFilters: setFilters,
    updateFilters: (changes) => setFilters(mergeFilters(filters, changes)),
  };
}
