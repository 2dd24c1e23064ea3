import { keepPreviousData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from './useApiQuery';

const MIN_QUERY_LENGTH = 2;
const TYPING_DEBOUNCE_MS = 200;

/** Geocodes `text`. `data` is `{ items: [{ label, lat, lng, precision }] }`, best match first. */
export function usePlacesQuery(text, queryOptions) {
  const searchText = text.trim();
  return useApiQuery({
    queryKey: ['places', searchText],
    url: '/geocode',
    params: { q: searchText },
    enabled: searchText.length >= MIN_QUERY_LENGTH,
    staleTime: Infinity,
    ...queryOptions,
  });
}

/** Debounced suggestions for text that is being typed: `{ places, isSearching, error, refetch }`. */
export function usePlaceSuggestions(text) {
  const [debouncedText] = useDebounce(text, TYPING_DEBOUNCE_MS);
  const { data, isFetching, error, refetch } = usePlacesQuery(debouncedText, {
    placeholderData: keepPreviousData,
  });
  const hasQuery = text.trim().length >= MIN_QUERY_LENGTH;
  return {
    places: hasQuery && data ? data.items : [],
    isSearching: hasQuery && (isFetching || text !== debouncedText),
    error,
    refetch,
  };
}
