import { buildBookingRequest, createParties } from '@stowhood/dev/fixtures/bookings.js';
import { createProtectedBooking, fileClaim, postClaim } from '@stowhood/dev/fixtures/claims.js';
import { sendMessage } from '@stowhood/dev/fixtures/conversations.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { REPORT_REASONS } from '@stowhood/domain/report-rules';
import { withConnection } from '../../src/database/with-connection.js';
import { setUpTestStack } from '../support/test-stack.js';

const HEADERS = { 'Idempotency-Key': 'first-key' };
const CREATE_FAULT_SQL = `
  CREATE FUNCTION terminate_backend() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
  CREATE TRIGGER lose_outcome BEFORE UPDATE ON "IdempotentRequest"
    FOR EACH ROW EXECUTE FUNCTION terminate_backend()`;

// With one connection, a write deadlocks if it queries the pool from inside its transaction.
const stack = setUpTestStack({ LOG_LEVEL: 'silent', DATABASE_POOL_SIZE: '1' });
let host, renter, listing, booking;

// Each row has a name, the model that the write adds to, and a builder of `{ caller, path, body }`.
const WRITES = [
  ['a draft', 'listing', () => ({ caller: host, path: '/listings' })],
  [
    'a listing’s copy',
    'listing',
    () => ({ caller: host, path: `/listings/${listing.id}/duplicate` }),
  ],
  ['a booking request', 'booking', buildBookingWrite],
  ['a claim', 'claim', buildClaimWrite],
  ['a claim answer', 'claimMessage', buildAnswerWrite],
  ['a claim question', 'claimMessage', buildQuestionWrite],
  ['a staff note', 'staffNote', buildNoteWrite],
  ['a report', 'report', buildReportWrite],
  ['a reaction', 'reaction', buildReactionWrite],
];

async function buildBookingWrite() {
  const parties = await createParties(stack, { host, renter });
  return {
    caller: renter,
    path: '/bookings',
    body: await buildBookingRequest(renter, parties.listing),
  };
}

function buildClaimWrite() {
  const description = 'Water came in under the door and soaked three boxes.';
  const body = { bookingId: booking.id, kind: 'renter_protection', description, amountCents: 6000 };
  return { caller: renter, path: '/claims', body };
}

async function buildAnswerWrite() {
  const { id } = await fileClaim(renter, booking);
  return { caller: renter, path: `/claims/${id}/answers`, body: { text: 'It was on Monday.' } };
}

async function buildQuestionWrite() {
  const { id } = await fileClaim(renter, booking);
  const body = { question: 'When did you notice it?' };
  return { caller: await createStaff(stack), path: `/staff/claims/${id}/questions`, body };
}

async function buildNoteWrite() {
  const body = { text: 'Called about a lost key.' };
  return { caller: await createStaff(stack), path: `/staff/members/${host.id}/notes`, body };
}

function buildReportWrite() {
  const body = { targetType: 'user', targetId: host.id, reason: REPORT_REASONS.user[0] };
  return { caller: renter, path: '/reports', body };
}

async function buildReactionWrite() {
  const { id } = await sendMessage(host, { id: booking.conversationId }, 'Welcome!');
  return { caller: renter, method: 'put', path: `/messages/${id}/reaction`, body: { emoji: '👍' } };
}

function sendWrite({ caller, method = 'post', path, body = {} }) {
  return caller.api[method](path, body, HEADERS);
}

/** Sends `write`, whose database connection is lost while it stores its response. */
function sendInterruptedWrite(write) {
  return withConnection(stack.settings.DATABASE_URL, async (client) => {
    await client.query(CREATE_FAULT_SQL);
    const response = await sendWrite(write);
    await client.query('DROP FUNCTION terminate_backend CASCADE');
    return response;
  });
}

beforeEach(async () => {
  ({ host, renter, listing, booking } = await createProtectedBooking(stack));
});

describe.each(WRITES)('%s', (_name, modelName, buildWrite) => {
  let write, initialRowCount;

  beforeEach(async () => {
    write = await buildWrite();
    initialRowCount = await stack.prisma[modelName].count();
  });

  test('is created once by a late retry of an interrupted request', async () => {
    const firstResponse = await sendInterruptedWrite(write);
    stack.clock.advanceTime({ minutes: 2 });

    const { status } = await sendWrite(write);

    expect(firstResponse.status).toBe(503);
    expect(status).toBeLessThan(300);
    expect(await stack.prisma[modelName].count()).toBe(initialRowCount + 1);
  });

  test('is created once by overlapping requests, which get the same response', async () => {
    const [first, second] = await Promise.all([sendWrite(write), sendWrite(write)]);

    expect([second.status, second.body]).toEqual([first.status, first.body]);
    expect(await stack.prisma[modelName].count()).toBe(initialRowCount + 1);
  });
});

test('a retry gets the first response although a new write would be refused', async () => {
  const write = buildClaimWrite();
  const { body } = await sendWrite(write);
  await stack.prisma.rateLimitWindow.updateMany({ data: { hitCount: 30 } });

  expect((await postClaim(renter, booking)).status).toBe(429);
  expect(await sendWrite(write)).toMatchObject({ status: 201, body });
});

test('a key that has expired creates again', async () => {
  const write = { caller: host, path: '/listings' };
  const { body: firstDraft } = await sendWrite(write);
  stack.clock.advanceTime({ hours: 24 });

  const { status, body } = await sendWrite(write);

  expect(status).toBe(201);
  expect(body.id).not.toBe(firstDraft.id);
});
