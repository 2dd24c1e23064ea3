import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

/** The published reviews of `listingId` or of `userId`, newest first. */
export function useReviews({ listingId, userId }) {
  const url = listingId ? `/listings/${listingId}/reviews` : `/users/${userId}/reviews`;
  return usePagedQuery({ queryKey: ['reviews', 'list', url], url });
}

/** `data` is `{ items, canReview, hasHiddenReview, closesAt }`. */
export function useBookingReviews(bookingId) {
  return useApiQuery({
    queryKey: ['reviews', 'booking', bookingId],
    url: `/bookings/${bookingId}/reviews`,
  });
}

/** Variables: `{ stars, text }`. */
export function useCreateReview(bookingId) {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'POST', url: `/bookings/${bookingId}/reviews`, data }),
    invalidates: ['reviews', 'bookings', 'listings', 'users', 'me'],
  });
}
