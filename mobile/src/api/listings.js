import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

// Pausing or deleting a listing also declines its open requests.
const AFFECTED_RESOURCES = ['listings', 'bookings'];
const OWN_LISTINGS_KEY = ['listings', 'own'];

function buildListingKey(listingId) {
  return ['listings', 'detail', listingId];
}

export function useListing(listingId, queryOptions) {
  return useApiQuery({
    queryKey: buildListingKey(listingId),
    url: `/listings/${listingId}`,
    ...queryOptions,
  });
}

/** Each item is a listing with its `takenSpotCount` and `openRequestCount`. */
export function useOwnListings() {
  return usePagedQuery({ queryKey: OWN_LISTINGS_KEY, url: '/me/listings' });
}

function cacheListing(queryClient, listing) {
  const updatePage = (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === listing.id ? { ...item, ...listing } : item)),
  });
  queryClient.setQueryData(buildListingKey(listing.id), listing);
  queryClient.setQueryData(
    OWN_LISTINGS_KEY,
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
}

function useListingMutation(buildRequest) {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest,
    invalidates: AFFECTED_RESOURCES,
    onSuccess: (listing) => cacheListing(queryClient, listing),
  });
}

/** Creates an empty draft. Every attempt has the same body, so a retry never creates a second. */
export function useCreateListing() {
  return useListingMutation(() => ({ method: 'POST', url: '/listings', data: {} }));
}

/** Variables: `{ listingId, fields }`. */
export function useUpdateListing() {
  return useListingMutation(({ listingId, fields }) => ({
    method: 'PATCH',
    url: `/listings/${listingId}`,
    data: fields,
  }));
}

/** `action` is 'publish', 'pause' or 'duplicate'. Variables: the listing's id. */
export function useListingAction(action) {
  return useListingMutation((listingId) => ({
    method: 'POST',
    url: `/listings/${listingId}/${action}`,
  }));
}

/** Variables: the listing's id. */
export function useDeleteListing() {
  return useApiMutation({
    buildRequest: (listingId) => ({ method: 'DELETE', url: `/listings/${listingId}` }),
    invalidates: AFFECTED_RESOURCES,
  });
}
