import {
  createChat,
  listMessages,
  postMessage,
  putReaction,
  sendMessage,
} from '@stowhood/dev/fixtures/conversations.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
let host, renter, conversation, message;

beforeEach(async () => {
  ({ host, renter, conversation } = await createChat(stack));
  message = await sendMessage(renter, conversation, 'Is it free?');
});

function setStatus(member, status) {
  return stack.prisma.user.update({ where: { id: member.id }, data: { status } });
}

describe('sending', () => {
  test('parallel sends with one clientId store one message', async () => {
    const sendRepeat = () => sendMessage(host, conversation, 'Yes', { clientId: 'repeated' });

    const replies = await Promise.all(Array.from({ length: 4 }, sendRepeat));

    expect(replies.map(({ sequence }) => sequence)).toEqual([2, 2, 2, 2]);
    expect(await listMessages(host, conversation)).toHaveLength(2);
  });

  test('a clientId is scoped to its sender', async () => {
    const reply = await sendMessage(host, conversation, 'Yes', { clientId: message.clientId });

    expect(reply.body).toBe('Yes');
  });

  test('a repeat is acknowledged after the sender was suspended', async () => {
    await setStatus(renter, 'suspended');

    const repeat = await sendMessage(renter, conversation, message.body, {
      clientId: message.clientId,
    });

    expect(repeat.id).toBe(message.id);
  });

  test('a suspended member cannot send', async () => {
    await setStatus(renter, 'suspended');

    const { body } = await postMessage(renter, conversation, { body: 'Hello' });

    expect(body.code).toBe('account_suspended');
  });

  test('a deleted member receives no messages', async () => {
    await setStatus(renter, 'deleted');

    const { body } = await postMessage(host, conversation, { body: 'Hello' });

    expect(body.code).toBe('member_left');
  });

  test.each([
    ['blank', ' \n '],
    ['over 2,000 characters', 'a'.repeat(2001)],
  ])('a body that is %s is refused', async (_description, body) => {
    expect((await postMessage(renter, conversation, { body })).status).toBe(422);
  });

  test('the recipient can download a photo', async () => {
    const photo = await uploadPhoto(renter, 'message');
    await sendMessage(renter, conversation, '', { photoId: photo.id });

    const { photoUrl } = (await listMessages(host, conversation)).at(-1);

    expect((await fetch(photoUrl)).status).toBe(200);
  });

  test('pages have no gap or overlap while new messages arrive', async () => {
    await Promise.all(Array.from({ length: 44 }, () => sendMessage(host, conversation, 'Hi')));
    const path = `/conversations/${conversation.id}/messages`;

    const firstPage = (await host.api.get(path)).body;
    await sendMessage(host, conversation, 'Newer');
    const lastPage = (await host.api.get(`${path}?cursor=${firstPage.nextCursor}`)).body;

    const sequences = [...firstPage.items, ...lastPage.items].map(({ sequence }) => sequence);
    expect(sequences).toEqual(Array.from({ length: 45 }, (_, index) => 45 - index));
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('reactions', () => {
  test('each user has their own reaction', async () => {
    await putReaction(host, message, '❤️');

    expect((await putReaction(renter, message, '❤️')).body.reactions).toHaveLength(2);
  });

  test('the same emoji removes the reaction', async () => {
    await putReaction(host, message, '❤️');

    expect((await putReaction(host, message, '❤️')).body.reactions).toEqual([]);
  });

  test('another emoji replaces the reaction', async () => {
    await putReaction(host, message, '❤️');

    const { body } = await putReaction(host, message, '🔥');

    expect(body.reactions).toMatchObject([{ userId: host.id, emoji: '🔥' }]);
  });

  test('a retry with the same Idempotency-Key does not toggle back', async () => {
    const headers = { 'Idempotency-Key': 'reaction-1' };
    await putReaction(host, message, '👍', headers);
    await putReaction(host, message, '👍', headers);

    const [{ reactions }] = await listMessages(renter, conversation);

    expect(reactions).toMatchObject([{ userId: host.id, emoji: '👍' }]);
  });

  test.each(['🎉', '', null])('the emoji %p is refused', async (emoji) => {
    expect((await putReaction(host, message, emoji)).status).toBe(422);
  });
});

describe('a third user', () => {
  let otherMember;

  beforeAll(async () => {
    otherMember = await createMember(stack);
  });

  test.each([
    ['get', '', undefined],
    ['get', '/messages', undefined],
    ['post', '/messages', { clientId: 'other-member', body: 'Hello' }],
    ['post', '/read', {}],
  ])('gets a 404 for %s /conversations/:id%s', async (method, suffix, body) => {
    const response = await otherMember.api[method](
      `/conversations/${conversation.id}${suffix}`,
      body,
    );

    expect(response.status).toBe(404);
  });

  test('cannot react', async () => {
    expect((await putReaction(otherMember, message, '👍')).status).toBe(404);
  });

  test('cannot download a chat photo by its id', async () => {
    const photo = await uploadPhoto(renter, 'message');
    await sendMessage(renter, conversation, '', { photoId: photo.id });

    expect((await otherMember.api.get(`/photos/${photo.id}/large`)).status).toBe(404);
  });

  test('cannot get a chat photo signed by attaching it to their own message', async () => {
    const photo = await uploadPhoto(renter, 'message');
    const otherChat = await createChat(stack);

    const { status } = await postMessage(otherChat.renter, otherChat.conversation, {
      photoId: photo.id,
    });

    expect(status).toBe(422);
  });
});
