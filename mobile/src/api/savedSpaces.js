import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const SAVED_SPACES_KEY = ['saved-spaces'];
const SAVED_IDS_KEY = [...SAVED_SPACES_KEY, 'ids'];
const SAVED_IDS_STALE_TIME_MS = 60_000;

/** Listing cards with their heights, features and allowed items, most recently saved first. */
export function useSavedSpaces() {
  return usePagedQuery({ queryKey: [...SAVED_SPACES_KEY, 'list'], url: '/saved-spaces' });
}

export function useSavedListingIds() {
  const { data } = useApiQuery({
    queryKey: SAVED_IDS_KEY,
    url: '/saved-spaces/ids',
    staleTime: SAVED_IDS_STALE_TIME_MS,
  });
  return data?.listingIds ?? [];
}

/** Variables: `{ listingId, isSaved }`. `useSavedListingIds` reflects it before the response. */
export function useSetSaved() {
  const queryClient = useQueryClient();

  function updateSavedIds(listingId, isSaved) {
    queryClient.setQueryData(SAVED_IDS_KEY, (data) => {
      const otherIds = (data?.listingIds ?? []).filter((id) => id !== listingId);
      return { listingIds: isSaved ? [listingId, ...otherIds] : otherIds };
    });
  }

  return useApiMutation({
    mutationKey: SAVED_SPACES_KEY,
    // A scope sends its mutations one at a time, so the last tap wins.
    scope: { id: 'saved-spaces' },
    buildRequest: ({ listingId, isSaved }) => ({
      method: isSaved ? 'PUT' : 'DELETE',
      url: `/saved-spaces/${listingId}`,
    }),
    async onMutate({ listingId, isSaved }) {
      await queryClient.cancelQueries({ queryKey: SAVED_IDS_KEY });
      updateSavedIds(listingId, isSaved);
    },
    onError: (_error, { listingId, isSaved }) => updateSavedIds(listingId, !isSaved),
    onSettled() {
      // Refetching before the last queued mutation would undo its optimistic update.
      if (queryClient.isMutating({ mutationKey: SAVED_SPACES_KEY }) > 1) return;
      queryClient.invalidateQueries({ queryKey: SAVED_SPACES_KEY });
    },
  });
}
