import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import {
  useCreateListing,
  useListing,
  useListingAction,
  useUpdateListing,
} from '../../api/listings';
import {
  deleteLocalDraft,
  getLocalDraft,
  NEW_LISTING_KEY,
  saveLocalDraft,
} from '../../session/listingDraftStore';

// Mutations that share a scope run one at a time, so an older save never overwrites a newer one.
const SAVE_SCOPE = { id: 'listing-editor' };

/**
 * The server's copy of the edited listing. The `save` and `publish` mutations take API fields, and
 * create the listing first when `initialListingId` is undefined.
 */
export function useSavedListing(initialListingId) {
  const [listingId, setListingId] = useState(initialListingId);
  // A queued save starts before the next render, so it reads the id from this ref.
  const listingIdRef = useRef(initialListingId);
  const { data: listing } = useListing(listingId, { enabled: false });
  const createListing = useCreateListing();
  const updateListing = useUpdateListing();
  const publishListing = useListingAction('publish');

  async function createDraft() {
    const { id } = await createListing.mutateAsync();
    saveLocalDraft(id, getLocalDraft(NEW_LISTING_KEY));
    deleteLocalDraft(NEW_LISTING_KEY);
    setListingId(id);
    return id;
  }

  async function saveFields(fields) {
    listingIdRef.current ??= await createDraft();
    return updateListing.mutateAsync({ listingId: listingIdRef.current, fields });
  }

  async function publishFields(fields) {
    const { id } = await saveFields(fields);
    return publishListing.mutateAsync(id);
  }

  return {
    listing,
    draftKey: listingId ?? NEW_LISTING_KEY,
    save: useMutation({ scope: SAVE_SCOPE, mutationFn: saveFields }),
    publish: useMutation({ scope: SAVE_SCOPE, mutationFn: publishFields }),
  };
}
