import { fromLocalDate } from '@stowhood/domain/calendar-dates';
import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../platform/usePlatform';
import { endSession, useCurrentUserId } from '../session/sessionStore';
import { sendRequest } from './client';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** `data` is `{ email }`. */
export function useSupportContact() {
  return useApiQuery({ queryKey: ['supportContact'], url: '/support-contact' });
}

/** Downloads the user's data and opens the share sheet for it. */
export function useShareDataExport() {
  const { shareFile } = usePlatform();
  return useMutation({
    async mutationFn() {
      const dataExport = await sendRequest({ url: '/me/export' });
      await shareFile({
        fileName: `stowhood-data-${fromLocalDate(new Date(dataExport.exportedAt))}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(dataExport, null, 2),
      });
    },
  });
}

/**
 * `data` is `{ blockingRentals, listingCount, openRequestCount, openClaimCount, owedCents,
 * payoutProblem }`. It is refetched with the bookings, and never served from an earlier visit.
 */
export function useDeletionPreview() {
  return useApiQuery({
    queryKey: ['bookings', 'deletion-preview'],
    url: '/me/deletion-preview',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Deletes the account, then its data on this device. */
export function useDeleteAccount() {
  const userId = useCurrentUserId();
  return useApiMutation({
    buildRequest: () => ({ method: 'DELETE', url: '/me' }),
    onSuccess: () => endSession(userId),
    async onError(error) {
      // A retry gets a 401 when the first attempt succeeded and its response was lost.
      if (error.status === 401) await endSession(userId);
    },
  });
}
