import { createUserStore } from './createUserStore';

export const NEW_LISTING_KEY = 'new';

/**
 * Editor input that the server does not have yet: `{ values, photoItems, stepName }` by listing id,
 * or under NEW_LISTING_KEY until the listing has one.
 */
const useListingDraftStore = createUserStore('listing-drafts', () => ({ drafts: {} }));

export function useLocalDraft(draftKey) {
  return useListingDraftStore(({ drafts }) => drafts[draftKey]);
}

export function getLocalDraft(draftKey) {
  return useListingDraftStore.getState().drafts[draftKey];
}

export function saveLocalDraft(draftKey, draft) {
  useListingDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
}

export function deleteLocalDraft(draftKey) {
  saveLocalDraft(draftKey, undefined);
}
