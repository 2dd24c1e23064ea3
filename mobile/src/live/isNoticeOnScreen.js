import { getCachedConversation } from '../api/conversations';

function listVisiblePaths({ name, params }, queryClient) {
  if (name === 'RentalDetail') return [`rentals/${params.bookingId}`];
  if (name === 'ClaimDetail') return [`claims/${params.claimId}`];
  if (name !== 'Conversation') return [];

  const booking = getCachedConversation(queryClient, params.conversationId)?.booking;
  return [`conversations/${params.conversationId}`, booking && `rentals/${booking.id}`];
}

/** True when `route` already shows what `notice` is about, so that a banner would only cover it. */
export function isNoticeOnScreen(notice, route, queryClient) {
  return listVisiblePaths(route, queryClient).includes(notice.path);
}
