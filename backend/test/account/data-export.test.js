import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { fileClaim } from '@stowhood/dev/fixtures/claims.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from '../support/test-stack.js';
import {
  createMemberWithHistory,
  EMAIL,
  NAME,
  PHONE,
  REPORT_DETAILS,
  STAFF_NOTE,
} from './member-history.js';
import { writeReview } from './support.js';

jest.mock('../../src/identity/reading/read-document.js');

const UNPUBLISHED_REVIEW = 'The door stuck every time.';
const HOST_CLAIM = 'The boxes left a stain on the garage floor.';

const stack = setUpTestStack();
let history;
let dataExport;

beforeAll(async () => {
  history = await createMemberWithHistory(stack);
  await writeReview(history.hosting.renter, history.hosting.booking, UNPUBLISHED_REVIEW);
  await fileClaim(history.renting.host, history.renting.booking, { description: HOST_CLAIM });
  dataExport = await requireSuccess(history.member.api.get('/me/export'));
});

test('holds the member’s profile and contact details', () => {
  expect(dataExport.profile).toMatchObject({ displayName: NAME, email: EMAIL, phone: PHONE });
});

test('holds the fields that were read from the member’s ID', () => {
  expect(dataExport.identityChecks[0].document).toMatchObject({
    fullName: NAME,
    birthDate: expect.any(String),
    expiryDate: expect.any(String),
  });
});

test.each([
  ['devices', 1],
  ['identityChecks', 1],
  ['paymentMethods', 1],
  ['savedSpaces', 1],
  ['blockedUsers', 1],
  ['notificationPreferences', 1],
  ['listings', 1],
  ['bookings', 3],
  ['conversations', 3],
  ['writtenReviews', 1],
  ['receivedReviews', 1],
  ['claims', 1],
  ['reports', 1],
  ['photos', 5],
])('holds the member’s %s', (sectionName, expectedCount) => {
  expect(dataExport[sectionName]).toHaveLength(expectedCount);
});

test('holds the rent and the claim that were paid out to the member', () => {
  const payouts = dataExport.bookings.flatMap((booking) => booking.payouts);

  expect(payouts.map(({ kind }) => kind)).toEqual(['rent', 'claim']);
});

test('every photo link opens', async () => {
  const responses = await Promise.all(dataExport.photos.map(({ url }) => fetch(url)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
});

test('withholds the address of a space that the member no longer rents', () => {
  const booking = dataExport.bookings.find(({ id }) => id === history.renting.booking.id);

  expect(booking).toMatchObject({ address: null, lat: null, lng: null, accessInstructions: null });
});

test.each([
  ['another member’s e-mail address', () => history.renting.host.email],
  ['another member’s phone number', () => history.hosting.renter.phone],
  ['a review that is not published yet', () => UNPUBLISHED_REVIEW],
  ['the other party’s claim', () => HOST_CLAIM],
  ['a report about the member', () => REPORT_DETAILS],
  ['a staff note', () => STAFF_NOTE],
  ['a gateway reference', () => history.card.providerRef],
  ['the document hash', () => history.identityCheck.documentHash],
  ['the token subject', () => history.member.authSubject],
])('leaves out %s', (_description, getSecret) => {
  expect(JSON.stringify(dataExport)).not.toContain(getSecret());
});

test('refuses a sixth download within an hour', async () => {
  const member = await createMember(stack);

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => member.api.get('/me/export')),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});
