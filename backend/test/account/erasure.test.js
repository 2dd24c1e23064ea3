import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { fetchBooking } from '@stowhood/dev/fixtures/bookings.js';
import { listMessages } from '@stowhood/dev/fixtures/conversations.js';
import { setUpTestStack } from '../support/test-stack.js';
import { createMemberWithHistory, EMAIL, FORMATTED_PHONE, NAME, PHONE } from './member-history.js';
import { deleteAccount, findStoredIds, findTablesContaining } from './support.js';

jest.mock('../../src/identity/reading/read-document.js');

const IDENTIFIERS = [...NAME.split(' '), EMAIL, PHONE, FORMATTED_PHONE];

const stack = setUpTestStack();
const tablesBeforeDeletion = {};
let history;
let imageRecords;
let storedIdsBeforeDeletion;

beforeAll(async () => {
  history = await createMemberWithHistory(stack);
  await stack.runDueWork();
  imageRecords = [history.profilePhoto, history.listing.photos[0], history.identityCheck];
  storedIdsBeforeDeletion = await findStoredIds(stack, imageRecords);
  for (const identifier of IDENTIFIERS) {
    tablesBeforeDeletion[identifier] = await findTablesContaining(stack, identifier);
  }
  await deleteAccount(stack, history.member);
});

test.each(IDENTIFIERS)('no table holds "%s" any longer', async (identifier) => {
  expect(tablesBeforeDeletion[identifier]).not.toEqual([]);
  expect(await findTablesContaining(stack, identifier)).toEqual([]);
});

test('the profile photo, listing photo and ID images leave the photo directory', async () => {
  expect(storedIdsBeforeDeletion).toHaveLength(imageRecords.length);
  expect(await findStoredIds(stack, imageRecords)).toEqual([]);
});

test('only the records that are meant to outlive the account still refer to it', async () => {
  expect(await findTablesContaining(stack, history.member.id)).toEqual([
    'AuditEntry',
    'Booking',
    'Claim',
    'Conversation',
    'ConversationParticipant',
    'Handover',
    'IdentityCheck',
    'Listing',
    'Message',
    'Payout',
    'PayoutAccount',
    'Photo',
    'Reaction',
    'Report',
    'Review',
    'User',
  ]);
});

test('the session token stops working', async () => {
  expect((await history.member.api.get('/me')).status).toBe(401);
});

test('the host’s rental history opens, under "Former member"', async () => {
  const booking = await fetchBooking(history.renting.host, history.renting.booking);

  expect(booking.renter).toMatchObject({ displayName: 'Former member', photoUrl: null });
  expect(booking.payouts).toMatchObject([{ status: 'paid' }]);
});

test('the renter’s rental history opens, with its receipt', async () => {
  const booking = await fetchBooking(history.hosting.renter, history.hosting.booking);

  expect(booking.listing).toMatchObject({ title: '[removed]’s garage', coverPhoto: null });
  expect(booking.payments).toMatchObject([{ status: 'succeeded' }]);
});

test('the rest of a hand-over note stays as evidence', async () => {
  const { handovers } = await fetchBooking(history.renting.host, history.renting.booking);

  expect(handovers.map(({ note }) => note)).toContain('[removed] brought twelve boxes.');
});

test('the other party still reads the conversation', async () => {
  const { host, booking } = history.renting;

  const messages = await listMessages(host, { id: booking.conversationId });

  expect(messages.map(({ body }) => body)).toContain('See you at noon.');
});

test('a request for the member’s listing is cancelled', async () => {
  const { renter, booking } = history.openRequest;

  expect(await fetchBooking(renter, booking)).toMatchObject({ status: 'cancelled' });
});

test('the listing is gone', async () => {
  const response = await history.hosting.renter.api.get(`/listings/${history.listing.id}`);

  expect(response.status).toBe(404);
});

test('the public profile is anonymous', async () => {
  const profile = await requireSuccess(history.renting.host.api.get(`/users/${history.member.id}`));

  expect(profile).toMatchObject({
    isDeleted: true,
    displayName: 'Former member',
    city: '',
    bio: null,
    rating: null,
    idVerified: false,
  });
});
