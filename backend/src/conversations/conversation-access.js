import { NotFoundError } from '../http/api-errors.js';

export function buildParticipantFilter(userId) {
  return { OR: [{ renterId: userId }, { hostId: userId }] };
}

/** Throws a 404 unless `userId` takes part in the conversation. */
export async function findOwnConversation(prisma, userId, conversationId, include) {
  const conversation = await prisma.conversation.findFirst({
    where: { id: conversationId, ...buildParticipantFilter(userId) },
    include,
  });
  if (!conversation) throw new NotFoundError('conversation');
  return conversation;
}

/** `conversation` must include its `renter` and `host`. */
export function getCounterpart(conversation, userId) {
  return conversation.hostId === userId ? conversation.renter : conversation.host;
}
