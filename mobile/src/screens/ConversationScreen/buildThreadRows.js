import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

const GROUP_WINDOW_MINUTES = 5;

// An unsent message and its stored copy share a key, so the row stays mounted when it is sent.
function getRowKey({ id, senderId, clientId }) {
  return clientId ? `${senderId}:${clientId}` : id;
}

function getDeliveryState({ id, readAt, failureReason }) {
  if (failureReason) return 'failed';
  if (!id) return 'sending';
  return readAt ? 'read' : 'sent';
}

/** Bubbles in one group share a time and a delivery mark. */
function areGrouped(older, newer, userId) {
  if (!older || !newer) return false;
  if ([older, newer].some(({ bookingStatus, failureReason }) => bookingStatus || failureReason)) {
    return false;
  }
  return (
    older.senderId === newer.senderId &&
    (older.senderId !== userId || getDeliveryState(older) === getDeliveryState(newer)) &&
    isSameDay(older.sentAt, newer.sentAt) &&
    differenceInMinutes(newer.sentAt, older.sentAt) < GROUP_WINDOW_MINUTES
  );
}

/** Merges `storedMessages` (newest first) and `outboxEntries` (oldest first), newest first. */
export function buildThreadRows({ storedMessages, outboxEntries, userId }) {
  const storedKeys = new Set(storedMessages.map(getRowKey));
  const unsentMessages = outboxEntries
    .map((entry) => ({ ...entry, senderId: userId, reactions: [] }))
    .filter((message) => !storedKeys.has(getRowKey(message)))
    .reverse();

  return [...unsentMessages, ...storedMessages].map((message, index, messages) => {
    const older = messages[index + 1];
    const newer = messages[index - 1];
    const isOwn = message.senderId === userId;
    return {
      key: getRowKey(message),
      message,
      isOwn,
      deliveryState: isOwn ? getDeliveryState(message) : undefined,
      startsDay: !older || !isSameDay(older.sentAt, message.sentAt),
      startsGroup: !areGrouped(older, message, userId),
      endsGroup: !areGrouped(message, newer, userId),
    };
  });
}
