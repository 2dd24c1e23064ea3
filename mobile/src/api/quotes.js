import { useApiQuery } from './useApiQuery';

export function useProtectionPlans() {
  return useApiQuery({ queryKey: ['protectionPlans'], url: '/protection-plans' });
}

/** A quote's price and start dates expire, so it is never served from an earlier visit. */
export function useQuote({ listingId, planId }, queryOptions) {
  return useApiQuery({
    queryKey: ['listings', 'quote', listingId, planId ?? null],
    url: `/listings/${listingId}/quote`,
    params: { planId },
    gcTime: 0,
    meta: { isPersisted: false },
    ...queryOptions,
  });
}
