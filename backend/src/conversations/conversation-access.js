import { buildPartyFilter } from '../bookings/booking-access.js';
import { NotFoundError } from '../http/api-errors.js';

/** Throws a 404 unless `userId` takes part in the conversation. */
export async function findOwnConversation(prisma, userId, conversationId, include) {
  const conversation = await prisma.conversation.findFirst({
    where: { id: conversationId, ...buildPartyFilter(userId) },
    include,
  });
  if (!conversation) throw new NotFoundError('conversation');
  return conversation;
}

/** `conversation` must include its `renter` and `host`. */
export function getCounterpart(conversation, userId) {
  return conversation.hostId === userId ? conversation.renter : conversation.host;
}
