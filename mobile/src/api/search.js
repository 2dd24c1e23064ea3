import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const MAP_RESULTS_KEY = ['listings', 'map'];
const LIST_RESULTS_KEY = ['listings', 'list'];
// Every pan is a new query, so unused ones are dropped much sooner than the default.
const SEARCH_GC_TIME_MS = 5 * 60_000;

/**
 * Up to 50 cards spread over the box: `{ items, matchCount, isCountCapped }`. `params` are the
 * query parameters of `GET /listings`, here and below.
 */
export function useMapResults(params) {
  const queryClient = useQueryClient();
  const { data, error, isFetching, isPlaceholderData, refetch } = useApiQuery({
    queryKey: [...MAP_RESULTS_KEY, params],
    url: '/listings',
    params: { ...params, sort: 'spread' },
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
  return {
    // Until the response arrives, and offline, these are the results of an earlier search.
    results: data ?? (error?.isNetworkError ? findLatestMapResults(queryClient) : undefined),
    isCurrent: data !== undefined && !isPlaceholderData,
    error,
    isFetching,
    refetch,
  };
}

function findLatestMapResults(queryClient) {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: MAP_RESULTS_KEY })
    .map(({ state }) => state);
  return states.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0]?.data;
}

export function useListResults(params, sort) {
  return usePagedQuery({
    queryKey: [...LIST_RESULTS_KEY, params, sort],
    url: '/listings',
    params: { ...params, sort },
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
}

/** `data` is `{ matchCount, isCountCapped, priceHistogram: { bucketCents, counts, medianCents } }`. */
export function useSearchSummary(params, { enabled }) {
  return useApiQuery({
    queryKey: ['listings', 'summary', params],
    url: '/search/summary',
    params,
    enabled,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
}

/** `data` is `{ nearestMatch, droppableFilters: [{ filter, matchCount, isCountCapped }] }`. */
export function useSearchSuggestions(params) {
  return useApiQuery({
    queryKey: ['listings', 'suggestions', params],
    url: '/search/suggestions',
    params,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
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
