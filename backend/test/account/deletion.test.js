import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import {
  createActiveBooking,
  createEndingBooking,
  createRequestedBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { createProtectedBooking, fileClaim } from '@stowhood/dev/fixtures/claims.js';
import { createMember, generateEmail } from '@stowhood/dev/fixtures/members.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { completeStepUp, confirmContact } from '@stowhood/dev/fixtures/verification.js';
import { redactMentions } from '../../src/account-deletion/redact-mentions.js';
import { setUpTestStack } from '../support/test-stack.js';
import {
  advanceDays,
  approveClaim,
  completeRental,
  deleteAccount,
  findTablesContaining,
} from './support.js';

const stack = setUpTestStack();

async function signIn(destination) {
  await requireSuccess(stack.api.post('/auth/code', destination));
  const code = stack.inbox.findLatestCode(destination.email ?? destination.phone);
  return stack.api.post('/auth/session', { ...destination, code });
}

describe.each([
  ['an active', createActiveBooking],
  ['an ending', createEndingBooking],
])('%s rental', (_description, createRental) => {
  test.each(['renter', 'host'])('blocks the deletion of its %s', async (role) => {
    const rental = await createRental(stack);

    const response = await rental[role].api.delete('/me');

    expect(response).toMatchObject({ status: 409, body: { code: 'account_has_rentals' } });
    expect((await rental[role].api.get('/me')).body.status).toBe('active');
  });
});

test('the preview tells what blocks a deletion and what it would affect', async () => {
  const { host, booking } = await createActiveBooking(stack);
  await createRequestedBooking(stack, { host });

  expect(await requireSuccess(host.api.get('/me/deletion-preview'))).toMatchObject({
    blockingRentals: [{ id: booking.id, role: 'host' }],
    listingCount: 2,
    openRequestCount: 1,
    openClaimCount: 0,
    owedCents: booking.monthlyPriceCents,
    payoutProblem: null,
  });
});

describe('money that could not be paid out', () => {
  const REFUSAL = { status: 409, body: { code: 'account_not_payable' } };
  let renter;
  let claim;

  beforeEach(async () => {
    const rental = await createProtectedBooking(stack);
    await completeRental(stack, rental);
    renter = rental.renter;
    claim = await fileClaim(renter, rental.booking);
  });

  test('an open claim with no payout account blocks the deletion', async () => {
    expect(await renter.api.delete('/me')).toMatchObject(REFUSAL);
  });

  test('an approved claim with no payout account blocks the deletion', async () => {
    await approveClaim(stack, claim);

    expect(await renter.api.delete('/me')).toMatchObject(REFUSAL);
  });

  test('a refused transfer blocks the deletion until a new account receives it', async () => {
    await addPayoutAccount(stack, renter, 'declines');
    await approveClaim(stack, claim);
    expect(await renter.api.delete('/me')).toMatchObject(REFUSAL);

    await addPayoutAccount(stack, renter);
    await advanceDays(stack, 1);

    expect((await renter.api.delete('/me')).status).toBe(204);
  });
});

test('cancels a renter’s open request', async () => {
  const { renter, host, booking } = await createRequestedBooking(stack);

  await deleteAccount(stack, renter);

  expect(await fetchBooking(host, booking)).toMatchObject({
    status: 'cancelled',
    closeReason: 'The other member closed their account.',
  });
});

describe.each(['renter', 'host'])('the %s’s deletion racing an approval', (role) => {
  const DELETION_WON = { deletion: 204, user: 'deleted', booking: 'cancelled', paymentCount: 0 };
  const APPROVAL_WON = { deletion: 409, user: 'active', booking: 'active', paymentCount: 1 };

  test.each([
    ['deletion', 'approval'],
    ['approval', 'deletion'],
  ])('leaves one consistent result when the %s is sent first', async (...requestOrder) => {
    const rental = await createRequestedBooking(stack);
    const senders = {
      deletion: () => rental[role].api.delete('/me'),
      approval: () => rental.host.api.post(`/bookings/${rental.booking.id}/approve`),
    };

    const responses = await Promise.all(requestOrder.map((name) => senders[name]()));

    const booking = await stack.prisma.booking.findUniqueOrThrow({
      where: { id: rental.booking.id },
      include: { [role]: true, payments: true },
    });
    expect([DELETION_WON, APPROVAL_WON]).toContainEqual({
      deletion: responses[requestOrder.indexOf('deletion')].status,
      user: booking[role].status,
      booking: booking.status,
      paymentCount: booking.payments.length,
    });
  });
});

test('the same phone number can join again, as a new account', async () => {
  const member = await createMember(stack);
  await deleteAccount(stack, member);

  const { user } = await requireSuccess(signIn({ phone: member.phone }));

  expect(user.id).not.toBe(member.id);
});

test('a suspended member’s phone number cannot join again', async () => {
  const member = await createMember(stack, { status: 'suspended', suspensionReason: 'Fraud.' });
  await deleteAccount(stack, member);

  expect((await signIn({ phone: member.phone })).body.code).toBe('phone_banned');
});

test('removes a queued job that holds a previous e-mail address', async () => {
  const member = await createMember(stack);
  await completeStepUp(stack, member);
  await requireSuccess(confirmContact(stack, member, 'email', generateEmail()));
  expect(await findTablesContaining(stack, member.email)).toHaveLength(1);

  await requireSuccess(member.api.delete('/me'));

  expect(await findTablesContaining(stack, member.email)).toEqual([]);
});

describe('redaction', () => {
  /** Resolves to what remains of a listing's `title` after its host's name is redacted. */
  async function redactTitle(displayName, title) {
    const { clock, prisma } = stack;
    const user = await prisma.user.create({ data: { displayName, createdAt: clock.now() } });
    const { id } = await prisma.listing.create({
      data: { title, hostId: user.id, createdAt: clock.now() },
    });
    await redactMentions(prisma, user);
    return (await prisma.listing.findUnique({ where: { id } })).title;
  }

  test.each([
    ['Al', 'Al’s garage by the alley', '[removed]’s garage by the alley'],
    ['J. (Jo) [.*', 'Garage of J. (Jo) [.* in town', 'Garage of [removed] in town'],
    ['Maya Park', 'Maya opens the gate', '[removed] opens the gate'],
    ['Will Park', 'Boxes marked WILL PARK', 'Boxes marked [removed]'],
    ['Will Park', 'Will’s lot will fit an RV', '[removed]’s lot will fit an RV'],
    ['Will Park', 'Ms. Park found it open', 'Ms. [removed] found it open'],
    ['Will Park', 'I spoke with Park today', 'I spoke with [removed] today'],
    ['Will Park', 'Park called twice', '[removed] called twice'],
  ])('finds the name "%s" in "%s"', async (displayName, title, expectedTitle) => {
    expect(await redactTitle(displayName, title)).toBe(expectedTitle);
  });

  test.each([
    ['Will Park', 'Park on the left'],
    ['Will Park', 'Garage in Wicker Park'],
    ['Will Park', 'Wicker Park’s driest garage'],
    ['Will Park', 'Shed off Park Avenue'],
    ['Will Park', 'Will fit an RV'],
    ['Will', 'It will fit an RV'],
    ['May Chen', 'Free from May 5'],
    ['June Chen', 'Free in June'],
    ['', 'Garage by the alley'],
  ])('does not find the name "%s" in "%s"', async (displayName, title) => {
    expect(await redactTitle(displayName, title)).toBe(title);
  });
});

test('confirms the deletion by e-mail', async () => {
  const member = await createMember(stack);

  await deleteAccount(stack, member);

  expect(stack.inbox.listMessages(member.email)[0].text).toContain('account is deleted');
});

test('succeeds while the mail server is down', async () => {
  const member = await createMember(stack);
  jest.spyOn(stack.integrations.mail, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  expect((await member.api.delete('/me')).status).toBe(204);
});
