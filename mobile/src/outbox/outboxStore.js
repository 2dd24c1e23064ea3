import { useShallow } from 'zustand/react/shallow';
import { createUuid } from '../api/createUuid';
import { createUserStore } from '../session/createUserStore';

/**
 * Unsent messages, in sending order: `{ clientId, conversationId, sentAt, body, localPhoto?,
 * photoId?, failureReason? }`. They are kept apart from the query cache, so no refetch drops one.
 */
export const useOutboxStore = createUserStore('outbox', () => ({ entries: [] }));

function updateEntries(update) {
  useOutboxStore.setState(({ entries }) => ({ entries: update(entries) }));
}

/** `content` is `{ body }` or `{ localPhoto: { fileName, mimeType, width, height } }`. */
export function enqueueMessage(conversationId, content) {
  const sentAt = new Date().toISOString();
  const entry = { clientId: createUuid(), conversationId, sentAt, body: '', ...content };
  updateEntries((entries) => [...entries, entry]);
}

export function findEntry(clientId) {
  return useOutboxStore.getState().entries.find((entry) => entry.clientId === clientId);
}

export function updateEntry(clientId, changes) {
  updateEntries((entries) =>
    entries.map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
  );
}

export function removeEntry(clientId) {
  updateEntries((entries) => entries.filter((entry) => entry.clientId !== clientId));
}

/** Moves a refused message to the back of the queue. Its photo is uploaded again. */
export function retryEntry(clientId) {
  const { failureReason, photoId, ...entry } = findEntry(clientId);
  updateEntries((entries) => [
    ...entries.filter((other) => other.clientId !== clientId),
    { ...entry, sentAt: new Date().toISOString() },
  ]);
}

export function useOutboxEntries(conversationId) {
  return useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.conversationId === conversationId)),
  );
}
