import { buildCase, buildChildId, ROW_ID } from './row-expressions.js';

const MESSAGE_COUNT = 4;

export function defineMessagingTables({ createdAt, hostId, renterId }) {
  const partyId = buildCase('k % 2 = 0', hostId, renterId);
  const isUnread = 'k = 0 AND n % 10 = 0';
  return {
    Message: {
      rowCount: MESSAGE_COUNT,
      columns: {
        id: buildChildId(),
        conversationId: ROW_ID,
        sequence: 'k + 1',
        senderId: partyId,
        clientId: 'k',
        body: `'Would Saturday morning work?'`,
        sentAt: createdAt,
      },
    },
    Conversation: {
      columns: {
        id: ROW_ID,
        listingId: ROW_ID,
        hostId,
        renterId,
        bookingId: buildCase('n % 2 = 0', ROW_ID),
        lastMessageId: buildChildId(MESSAGE_COUNT - 1),
        lastMessageAt: createdAt,
        lastSequence: MESSAGE_COUNT,
      },
    },
    ConversationParticipant: {
      rowCount: 2,
      columns: {
        id: buildChildId(),
        conversationId: ROW_ID,
        userId: partyId,
        lastMessageAt: createdAt,
        readSequence: buildCase(isUnread, MESSAGE_COUNT - 1, MESSAGE_COUNT),
        unreadCount: buildCase(isUnread, 1, 0),
      },
    },
    Reaction: {
      step: 5,
      columns: { messageId: buildChildId(0), userId: renterId, emoji: `'👍'`, createdAt },
    },
    Block: {
      step: 20,
      where: `${hostId} <> ${ROW_ID}`,
      columns: { id: ROW_ID, blockerId: hostId, blockedId: ROW_ID, createdAt },
    },
    Notification: {
      rowCount: 2,
      columns: {
        id: buildChildId(),
        userId: partyId,
        topic: `'payments'`,
        title: `'Rental renewed'`,
        body: `'The next 30 days are paid.'`,
        path: `'rentals'`,
        createdAt,
        readAt: buildCase(isUnread, 'NULL', createdAt),
      },
    },
    NotificationPreference: {
      step: 10,
      columns: { userId: ROW_ID, topic: `'reviews'`, email: false },
    },
  };
}
