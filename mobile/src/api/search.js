import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const LAST_MAP_RESULTS_KEY = ['last-map-results'];

// Every pan is a new query. Keeping them all would crowd other screens out of the saved cache.
const SEARCH_QUERY_OPTIONS = {
  placeholderData: keepPreviousData,
  gcTime: 5 * 60_000,
  meta: { isPersisted: false },
};

/**
 * `results` are up to 50 cards spread over the box: `{ items, matchCount, isCountCapped }`. While
 * loading or offline they are the last ones loaded, and `isCurrent` is false.
 * `params` are the query parameters of `GET /listings`, here and below.
 */
export function useMapResults(params) {
  const queryClient = useQueryClient();
  const { data: lastResults } = useQuery({ queryKey: LAST_MAP_RESULTS_KEY, queryFn: skipToken });
  const { data, error, isFetching, isPlaceholderData, refetch } = useApiQuery({
    ...SEARCH_QUERY_OPTIONS,
    queryKey: ['listings', 'map', params],
    url: '/listings',
    params: { ...params, sort: 'spread' },
  });

  useEffect(() => {
    if (data) queryClient.setQueryData(LAST_MAP_RESULTS_KEY, data);
  }, [data, queryClient]);

  const isRefused = error !== null && !error.isNetworkError;
  return {
    results: isRefused ? data : (data ?? lastResults),
    isCurrent: data !== undefined && !isPlaceholderData,
    error,
    isFetching,
    refetch,
  };
}

export function useListResults(params, sort) {
  return usePagedQuery({
    queryKey: ['listings', 'list', params, sort],
    url: '/listings',
    params: { ...params, sort },
    ...SEARCH_QUERY_OPTIONS,
  });
}

/** `data` is `{ matchCount, isCountCapped, priceHistogram: { bucketCents, counts, medianCents } }`. */
export function useSearchSummary(params, { enabled }) {
  return useApiQuery({
    queryKey: ['listings', 'summary', params],
    url: '/search/summary',
    params,
    enabled,
    ...SEARCH_QUERY_OPTIONS,
  });
}

/** `data` is `{ nearestMatch, droppableFilters: [{ filter, matchCount, isCountCapped }] }`. */
export function useSearchSuggestions(params) {
  return useApiQuery({
    queryKey: ['listings', 'suggestions', params],
    url: '/search/suggestions',
    params,
    ...SEARCH_QUERY_OPTIONS,
  });
}

/** The cards of a host's active listings. */
export function useHostListings(userId) {
  return usePagedQuery({
    queryKey: ['listings', 'by-host', userId],
    url: `/users/${userId}/listings`,
  });
}

/**
 * What similar spaces nearby ask: `{ comparableCount, lowCents, medianCents, highCents }`.
 * The prices are null when there are too few to compare.
 */
export function usePriceSuggestion({ lat, lng, spaceType, areaSqFt }) {
  const params = { lat, lng, spaceType, areaSqFt };
  return useApiQuery({
    queryKey: ['price-suggestion', params],
    url: '/price-suggestion',
    params,
    enabled: Object.values(params).every((value) => value != null),
  });
}
