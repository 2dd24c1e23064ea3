import { createApi } from '@stowhood/backend/create-api';
import { LiveEventsService } from '@stowhood/backend/live/live-events.service';
import { LiveGateway } from '@stowhood/backend/live/live.gateway';
import {
  createChat,
  markRead,
  putReaction,
  sendMessage,
} from '@stowhood/dev/fixtures/conversations.js';
import { connectMember, createLiveClient } from '@stowhood/dev/fixtures/live-client.js';
import { createMember, startMemberSession } from '@stowhood/dev/fixtures/members.js';
import { LOOPBACK_HOST } from '@stowhood/dev/stack/servers.js';
import { CLOSE_CODES } from '@stowhood/domain/live-protocol';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack({ LOG_LEVEL: 'error' });
let host, renter, conversation;

beforeEach(async () => {
  ({ host, renter, conversation } = await createChat(stack));
});

function publishChange(member, transaction = stack.prisma) {
  return stack.app.get(LiveEventsService).publishChange(transaction, [member.id], ['bookings']);
}

/** Events arrive in commit order, so any earlier event precedes the one that this publishes. */
async function listEarlierEventTypes(member, client) {
  await stack.app
    .get(LiveEventsService)
    .publishEvent(stack.prisma, [member.id], { type: 'marker' });
  await client.waitForEvent('marker');
  const controlTypes = ['ready', 'heartbeat', 'marker'];
  return client.events.map(({ type }) => type).filter((type) => !controlTypes.includes(type));
}

function connectWithRetry(member) {
  return connectMember(stack.apiUrl, member).catch(() => connectWithRetry(member));
}

test('a message reaches a user who is connected to another API instance', async () => {
  const otherApi = await createApi(stack.integrations);
  await otherApi.listen(0, LOOPBACK_HOST);
  const client = await connectMember(await otherApi.getUrl(), host);

  const message = await sendMessage(renter, conversation, 'Hello');
  const event = await client.waitForEvent('message_created');
  await otherApi.close();

  expect(event.message).toEqual(message);
});

test('a message over the NOTIFY size limit triggers a refetch', async () => {
  const client = await connectMember(stack.apiUrl, host);

  await sendMessage(renter, conversation, '📦'.repeat(2000));

  expect((await client.waitForEvent('changed')).resources).toContain('messages');
});

test('a reaction reaches the other user', async () => {
  const message = await sendMessage(renter, conversation, 'Hello');
  const client = await connectMember(stack.apiUrl, renter);

  await putReaction(host, message, '👍');

  expect(await client.waitForEvent('reaction_changed')).toMatchObject({
    messageId: message.id,
    userId: host.id,
    emoji: '👍',
  });
});

test('a read mark reaches the sender', async () => {
  await sendMessage(renter, conversation, 'Hello');
  const client = await connectMember(stack.apiUrl, renter);

  await markRead(host, conversation);

  expect(await client.waitForEvent('messages_read')).toMatchObject({
    userId: host.id,
    sequence: 1,
  });
});

test('a third user receives no event from a conversation', async () => {
  const otherMember = await createMember(stack);
  const client = await connectMember(stack.apiUrl, otherMember);

  const message = await sendMessage(renter, conversation, 'Hello');
  await putReaction(host, message, '👍');
  await markRead(host, conversation);

  expect(await listEarlierEventTypes(otherMember, client)).toEqual([]);
});

test('a transaction that rolls back publishes nothing', async () => {
  const client = await connectMember(stack.apiUrl, host);

  const rollback = stack.prisma.$transaction(async (transaction) => {
    await publishChange(host, transaction);
    throw new Error('Rolled back');
  });

  await expect(rollback).rejects.toThrow('Rolled back');
  expect(await listEarlierEventTypes(host, client)).toEqual([]);
});

test.each(['not-a-token', undefined, 42])('the token %p is refused', async (token) => {
  expect(await createLiveClient(stack.apiUrl, token).closeCode).toBe(CLOSE_CODES.unauthorized);
});

test('signing out closes only that session’s socket', async () => {
  const signedOutClient = await connectMember(stack.apiUrl, host);
  const otherClient = await connectMember(stack.apiUrl, await startMemberSession(stack, host));

  await host.api.delete('/auth/session');
  await publishChange(host);

  expect(await signedOutClient.closeCode).toBe(CLOSE_CODES.unauthorized);
  expect(await listEarlierEventTypes(host, otherClient)).toContain('changed');
});

test('after the LISTEN connection drops, sockets reconnect and get events again', async () => {
  const interruptedClient = await connectMember(stack.apiUrl, host);

  await stack.prisma.$executeRaw`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'live_events'`;
  expect(await interruptedClient.closeCode).toBe(CLOSE_CODES.tryAgainLater);
  const client = await connectWithRetry(host);
  await sendMessage(renter, conversation, 'Hello');

  expect((await client.waitForEvent('message_created')).message.body).toBe('Hello');
});

test('a socket that ignores a ping is dropped', async () => {
  const abnormalClosureCode = 1006;
  const client = await connectMember(stack.apiUrl, host, { autoPong: false });

  stack.app.get(LiveGateway).sendHeartbeats();
  stack.app.get(LiveGateway).sendHeartbeats();

  expect(await client.closeCode).toBe(abnormalClosureCode);
});
