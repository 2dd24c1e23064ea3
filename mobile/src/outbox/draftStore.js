import { createUserStore } from '../session/createUserStore';

const useDraftStore = createUserStore('drafts', () => ({ textByConversationId: {} }));

export function useDraft(conversationId) {
  return useDraftStore(({ textByConversationId }) => textByConversationId[conversationId] ?? '');
}

export function saveDraft(conversationId, text) {
  useDraftStore.setState(({ textByConversationId }) => ({
    // JSON omits undefined, so an emptied draft takes no storage.
    textByConversationId: { ...textByConversationId, [conversationId]: text || undefined },
  }));
}
