import { keepPreviousData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from './useApiQuery';

const MIN_QUERY_LENGTH = 2;
const TYPING_DEBOUNCE_MS = 200;

/**
 * Geocodes `text`, favoring places near the optional `center`.
 * `data` is `{ items: [{ label, lat, lng, precision }] }`, best match first.
 */
export function usePlacesQuery(text, { center, ...queryOptions } = {}) {
  const searchText = text.trim();
  return useApiQuery({
    queryKey: ['places', searchText, center],
    url: '/geocode',
    params: { q: searchText, ...center },
    enabled: searchText.length >= MIN_QUERY_LENGTH,
    staleTime: Infinity,
    ...queryOptions,
  });
}

/** Debounced suggestions for typed text: `{ hasQuery, places, isSearching, error, refetch }`. */
export function usePlaceSuggestions(text, center) {
  const [debouncedText] = useDebounce(text, TYPING_DEBOUNCE_MS);
  const { data, isFetching, error, refetch } = usePlacesQuery(debouncedText, {
    center,
    placeholderData: keepPreviousData,
  });
  const hasQuery = text.trim().length >= MIN_QUERY_LENGTH;
  return {
    hasQuery,
    places: hasQuery && data ? data.items : [],
    isSearching: hasQuery && (isFetching || text !== debouncedText),
    error,
    refetch,
  };
}
