import { createActiveBooking, createDeclinedBooking } from '@stowhood/dev/fixtures/bookings.js';
import {
  createChat,
  listMessages,
  markRead,
  openConversation,
  sendMessage,
} from '@stowhood/dev/fixtures/conversations.js';
import { createDraftListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { addCard } from '@stowhood/dev/fixtures/payments.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
let host, renter, listing, conversation;

beforeEach(async () => {
  ({ host, renter, listing, conversation } = await createChat(stack));
});

async function listInbox(member) {
  return (await member.api.get('/conversations')).body.items;
}

async function countUnread(member) {
  return (await member.api.get('/conversations/unread-count')).body.count;
}

test('parallel calls open one conversation per listing and renter', async () => {
  const member = await createMember(stack);

  const opened = await Promise.all([1, 2, 3].map(() => openConversation(member, listing)));

  expect(new Set(opened.map(({ id }) => id)).size).toBe(1);
});

test('a host cannot open a conversation on their own listing', async () => {
  const { body } = await host.api.post('/conversations', { listingId: listing.id });

  expect(body.code).toBe('own_listing');
});

test('a draft listing takes no conversation', async () => {
  const draft = await createDraftListing(stack, host);

  expect((await renter.api.post('/conversations', { listingId: draft.id })).status).toBe(404);
});

test('a conversation without messages stays out of the inbox', async () => {
  expect(await listInbox(host)).toEqual([]);
});

test('an inbox row has the other person, the listing, a preview and the unread count', async () => {
  await sendMessage(renter, conversation, 'Hello');
  await sendMessage(renter, conversation, 'Is it\nfree?');

  expect(await listInbox(host)).toMatchObject([
    {
      counterpart: { id: renter.id },
      listing: { title: listing.title, coverPhoto: { id: listing.photos[0].id } },
      lastMessage: { preview: 'Is it free?' },
      unreadCount: 2,
    },
  ]);
});

test('the inbox is ordered by last message', async () => {
  const otherRenter = await createMember(stack);
  const otherConversation = await openConversation(otherRenter, listing);
  await sendMessage(otherRenter, otherConversation, 'Earlier');
  stack.clock.advanceTime({ seconds: 1 });
  await sendMessage(renter, conversation, 'Later');

  const conversationIds = (await listInbox(host)).map(({ id }) => id);

  expect(conversationIds).toEqual([conversation.id, otherConversation.id]);
});

test('a sender’s own message is not unread', async () => {
  await sendMessage(renter, conversation, 'Hello');

  expect(await countUnread(renter)).toBe(0);
});

test('a read mark covers only the messages that were seen', async () => {
  const seenMessage = await sendMessage(renter, conversation, 'Seen');
  await sendMessage(renter, conversation, 'Not seen');

  await markRead(host, conversation, seenMessage.sequence);

  const readTimes = (await listMessages(renter, conversation)).map(({ readAt }) => readAt);
  expect(readTimes).toEqual([stack.clock.now().toISOString(), null]);
  expect(await countUnread(host)).toBe(1);
});

test('a read mark past the newest message does not cover later ones', async () => {
  await markRead(host, conversation, 1000);
  await sendMessage(renter, conversation, 'Hello');

  await markRead(host, conversation, 1);

  expect(await countUnread(host)).toBe(0);
});

test('the unread count stays exact under parallel sends and read marks', async () => {
  const sendAndRead = () => [sendMessage(renter, conversation, 'Hi'), markRead(host, conversation)];
  await Promise.all(Array.from({ length: 8 }, sendAndRead).flat());

  const unreadMessages = (await listMessages(host, conversation)).filter(({ readAt }) => !readAt);

  expect(await countUnread(host)).toBe(unreadMessages.length);
});

test('each side has its own readSequence', async () => {
  await sendMessage(renter, conversation, 'Hello');
  const path = `/conversations/${conversation.id}/messages`;

  await markRead(host, conversation);

  expect((await host.api.get(path)).body.readSequence).toBe(1);
  expect((await renter.api.get(path)).body.readSequence).toBe(0);
});

test('a conversation tells when its listing is full', async () => {
  await createActiveBooking(stack, { host, listing });

  const { body } = await renter.api.get(`/conversations/${conversation.id}`);

  expect(body.listing.isFull).toBe(true);
});

test('a request and its answer appear in the existing conversation', async () => {
  await addCard(stack, renter);

  await createDeclinedBooking(stack, { host, renter, listing });

  const events = await listMessages(renter, conversation);
  expect(events.map(({ bookingStatus }) => bookingStatus)).toEqual(['requested', 'declined']);
});

test('an inbox row has the status of its booking', async () => {
  const { booking } = await createDeclinedBooking(stack, { host, listing });

  expect(await listInbox(host)).toMatchObject([
    { booking: { id: booking.id, status: 'declined' } },
  ]);
});
