import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** `data` is `{ terms, items }`: what the user can claim, and the claims that they filed. */
export function useBookingClaims(bookingId) {
  return useApiQuery({
    queryKey: ['claims', 'booking', bookingId],
    url: `/bookings/${bookingId}/claims`,
  });
}

export function useClaim(claimId) {
  return useApiQuery({ queryKey: ['claims', claimId], url: `/claims/${claimId}` });
}

export function useFileClaim() {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'POST', url: '/claims', data }),
    invalidates: ['claims'],
  });
}

export function useAnswerClaim(claimId) {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'POST', url: `/claims/${claimId}/answers`, data }),
    invalidates: ['claims'],
  });
}
