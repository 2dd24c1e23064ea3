/** Edits to a conversation's cached pages of messages, which are ordered newest first. */

export function buildThreadKey(conversationId) {
  return ['messages', conversationId];
}

async function updateThread(queryClient, conversationId, updatePages, { hasGap } = {}) {
  const queryKey = buildThreadKey(conversationId);
  // A response in flight may predate this change and would overwrite it, so the fetch restarts.
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  if (isFetching) await queryClient.cancelQueries({ queryKey });

  queryClient.setQueryData(queryKey, (data) => data && { ...data, pages: updatePages(data.pages) });
  if (isFetching || hasGap) queryClient.invalidateQueries({ queryKey });
}

function updateMessages(queryClient, conversationId, updateMessage) {
  return updateThread(queryClient, conversationId, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.map(updateMessage) })),
  );
}

function insertMessage(pages, message) {
  if (pages.some(({ items }) => items.some(({ id }) => id === message.id))) return pages;

  const [newestPage, ...olderPages] = pages;
  const items = [message, ...newestPage.items].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return [{ ...newestPage, items }, ...olderPages];
}

/** Adds `message` once, and refetches the thread if its sequence shows that some are missing. */
export function cacheMessage(queryClient, message) {
  const { conversationId, sequence } = message;
  const newestMessage = queryClient.getQueryData(buildThreadKey(conversationId))?.pages[0].items[0];
  const hasGap = sequence > (newestMessage?.sequence ?? 0) + 1;
  return updateThread(queryClient, conversationId, (pages) => insertMessage(pages, message), {
    hasGap,
  });
}

/** A null `emoji` removes the reaction of `userId`. */
export function cacheReaction(queryClient, { conversationId, messageId, userId, emoji }) {
  return updateMessages(queryClient, conversationId, (message) => {
    if (message.id !== messageId) return message;
    const reactions = message.reactions.filter((reaction) => reaction.userId !== userId);
    return { ...message, reactions: emoji ? [...reactions, { userId, emoji }] : reactions };
  });
}

/** Records that `userId` has read the messages up to `sequence`. */
export function cacheReadMark(queryClient, { conversationId, userId, sequence, readAt }) {
  return updateMessages(queryClient, conversationId, (message) => {
    const isCovered = message.senderId !== userId && message.sequence <= sequence;
    return isCovered && !message.readAt ? { ...message, readAt } : message;
  });
}

/** Records that the signed-in user has read the messages up to `sequence`. */
export function cacheReadSequence(queryClient, conversationId, sequence) {
  return updateThread(queryClient, conversationId, (pages) =>
    pages.map((page) => ({ ...page, readSequence: Math.max(page.readSequence, sequence) })),
  );
}

/** Keeps the next opening of a long thread to one request. */
export function dropOlderPages(queryClient, conversationId) {
  queryClient.setQueryData(
    buildThreadKey(conversationId),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
