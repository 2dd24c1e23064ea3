import { RUNNING_STATUSES } from '@stowhood/domain/booking-lifecycle';
import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const PENDING_CHARGE_POLL_MS = 5000;
const AFFECTED_RESOURCES = ['bookings', 'conversations', 'listings', 'payouts', 'claims'];

const buildDetailKey = (bookingId) => ['bookings', 'detail', bookingId];

/** `filters` is `{ role?, group?, listingId?, conversationId? }`. Newest first. */
export function useBookings(filters) {
  return usePagedQuery({
    queryKey: ['bookings', 'list', filters],
    url: '/bookings',
    params: filters,
  });
}

export function useBooking(bookingId) {
  return useApiQuery({
    queryKey: buildDetailKey(bookingId),
    url: `/bookings/${bookingId}`,
    enabled: Boolean(bookingId),
    refetchInterval: ({ state }) => (state.data?.isChargePending ? PENDING_CHARGE_POLL_MS : false),
  });
}

/** Caches a renter's address and access instructions, which they may need where there is no signal. */
export function useCacheAccessDetails({ id, role, status }) {
  useBooking(role === 'renter' && RUNNING_STATUSES.includes(status) ? id : undefined);
}

/** A write that responds with the booking's detail. */
function useBookingMutation(buildRequest) {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest,
    invalidates: AFFECTED_RESOURCES,
    onSuccess: (booking) => queryClient.setQueryData(buildDetailKey(booking.id), booking),
  });
}

/** Variables: the body of `POST /bookings`. */
export function useCreateBooking() {
  return useBookingMutation((data) => ({ method: 'POST', url: '/bookings', data }));
}

/** Variables: `{ event, reason? }`, where `event` comes from `listBookingActions`. */
export function useBookingTransition(bookingId) {
  return useBookingMutation(({ event, reason }) => ({
    method: 'POST',
    url: `/bookings/${bookingId}/${event === 'withdraw' ? 'cancel' : event}`,
    data: { reason },
  }));
}

/** Variables: `{ kind, note, photoIds }`. */
export function useCreateHandover(bookingId) {
  return useBookingMutation((data) => ({
    method: 'POST',
    url: `/bookings/${bookingId}/handovers`,
    data,
  }));
}

/** Variables: the id of the hand-over record. */
export function useConfirmHandover(bookingId) {
  return useBookingMutation((handoverId) => ({
    method: 'POST',
    url: `/bookings/${bookingId}/handovers/${handoverId}/confirm`,
  }));
}
