import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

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
