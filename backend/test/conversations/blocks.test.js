import { createActiveBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createChat, postMessage } from '@stowhood/dev/fixtures/conversations.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
let host, renter, listing, conversation;

beforeEach(async () => {
  ({ host, renter, listing, conversation } = await createChat(stack));
  await host.api.post(`/users/${renter.id}/block`);
});

async function getSendStatus(sender, targetConversation = conversation) {
  return (await postMessage(sender, targetConversation, { body: 'Hello' })).status;
}

test('a repeated block is listed once', async () => {
  await host.api.post(`/users/${renter.id}/block`);

  expect((await host.api.get('/blocks')).body.items).toMatchObject([{ user: { id: renter.id } }]);
});

test('only the blocker is shown the block', async () => {
  expect((await host.api.get(`/users/${renter.id}/block`)).body).toEqual({ isBlocked: true });
  expect((await renter.api.get(`/users/${host.id}/block`)).body).toEqual({ isBlocked: false });
});

test('a block stops a new conversation', async () => {
  const member = await createMember(stack);
  await host.api.post(`/users/${member.id}/block`);

  const { body } = await member.api.post('/conversations', { listingId: listing.id });

  expect(body.code).toBe('blocked');
});

test('a block stops messages in both directions', async () => {
  expect([await getSendStatus(renter), await getSendStatus(host)]).toEqual([403, 403]);
});

test('unblocking allows messages again', async () => {
  await host.api.delete(`/users/${renter.id}/block`);

  expect(await getSendStatus(renter)).toBe(201);
});

test('a running rental keeps its conversation open', async () => {
  const rental = await createActiveBooking(stack, { host, listing });
  await host.api.post(`/users/${rental.renter.id}/block`);

  expect(await getSendStatus(rental.renter, { id: rental.booking.conversationId })).toBe(201);
});

test('a member cannot block themselves', async () => {
  expect((await host.api.post(`/users/${host.id}/block`)).status).toBe(409);
});
