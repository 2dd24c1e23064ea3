import { HttpError } from './HttpError';

export function buildPage(items) {
  return { items, nextCursor: null };
}

function getRow(rows, id) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new HttpError(404);
  return row;
}

function filterByParty(rows, user) {
  return rows.filter(({ hostId, renterId }) => [hostId, renterId].includes(user.id));
}

export const marketplaceRoutes = {
  'GET /listings': ({ api }) => ({
    ...buildPage(api.tables.listings),
    matchCount: api.tables.listings.length,
    isCountCapped: false,
  }),
  'GET /listings/:id': ({ api, params }) => getRow(api.tables.listings, params.id),

  'GET /bookings': ({ api, user }) => buildPage(filterByParty(api.tables.bookings, user)),
  'GET /bookings/:id': ({ api, params }) => getRow(api.tables.bookings, params.id),
  'POST /bookings': ({ api, user, body }) => {
    const { hostId } = getRow(api.tables.listings, body.listingId);
    return api.insertRow('bookings', { ...body, hostId, renterId: user.id, status: 'requested' });
  },
  'POST /bookings/:id/approve': ({ api, params }) =>
    Object.assign(getRow(api.tables.bookings, params.id), { status: 'active' }),

  'GET /conversations': ({ api, user }) => buildPage(filterByParty(api.tables.conversations, user)),
  'GET /conversations/:id/messages': ({ api, params }) => ({
    ...buildPage(
      api.tables.messages.filter(({ conversationId }) => conversationId === params.id).reverse(),
    ),
    readSequence: 0,
  }),
  'POST /conversations/:id/messages': ({ api, user, params, body }) =>
    api.tables.messages.find(({ clientId }) => clientId === body.clientId) ??
    api.insertRow('messages', {
      ...body,
      conversationId: params.id,
      senderId: user.id,
      sentAt: new Date().toISOString(),
      reactions: [],
    }),
  'PUT /messages/:id/reaction': ({ api, user, params, body: { emoji } }) => {
    const message = getRow(api.tables.messages, params.id);
    const previous = message.reactions.find(({ userId }) => userId === user.id);
    message.reactions = message.reactions.filter((reaction) => reaction !== previous);
    if (previous?.emoji !== emoji) message.reactions.push({ userId: user.id, emoji });
    return message;
  },

  'POST /claims': ({ api, user, body }) =>
    api.insertRow('claims', { ...body, filerId: user.id, status: 'open' }),
  'POST /reports': ({ api, user, body }) =>
    api.insertRow('reports', { ...body, reporterId: user.id, status: 'open' }),
};
