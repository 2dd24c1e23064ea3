import { cacheMessage, cacheReaction, cacheReadMark } from '../api/threadCache';

// No missed event can affect these, or they are too costly to refetch on every reconnection.
const RESOURCES_WITHOUT_CATCH_UP = ['health', 'places', 'listings'];

async function refetchResources(queryClient, isAffected) {
  const filters = { predicate: ({ queryKey }) => isAffected(queryKey[0]) };
  // Invalidation alone would reuse a first load that is in flight and may predate the event.
  await queryClient.cancelQueries({ ...filters, type: 'active' });
  await queryClient.invalidateQueries(filters);
}

export function refreshResources(queryClient, resources) {
  return refetchResources(queryClient, (resource) => resources.includes(resource));
}

const EVENT_HANDLERS = {
  ready: (queryClient) =>
    refetchResources(queryClient, (resource) => !RESOURCES_WITHOUT_CATCH_UP.includes(resource)),
  changed: (queryClient, { resources }) => refreshResources(queryClient, resources),
  message_created(queryClient, { message }) {
    cacheMessage(queryClient, message);
    refreshResources(queryClient, ['conversations']);
  },
  reaction_changed: cacheReaction,
  messages_read(queryClient, event) {
    cacheReadMark(queryClient, event);
    refreshResources(queryClient, ['conversations']);
  },
  notification_created: (queryClient) => refreshResources(queryClient, ['notifications']),
};

/** Brings the query cache up to date with `event`. Unknown types are ignored. */
export function applyLiveEvent(queryClient, event) {
  EVENT_HANDLERS[event.type]?.(queryClient, event);
}
