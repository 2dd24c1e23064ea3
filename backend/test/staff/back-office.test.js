import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import {
  createActiveBooking,
  createRenter,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { createChat, sendMessage } from '@stowhood/dev/fixtures/conversations.js';
import { createHost, createListing, GARAGE_FIELDS } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { fileReport, suspendMember } from '@stowhood/dev/fixtures/reports.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { MAX_EXACT_COUNT } from '@stowhood/domain/staff-rules';
import { listPayouts, runWorkAfter } from '../bookings/support.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
const reason = 'Asked for by the member.';

async function fetchAsAdmin(path, query) {
  const { api } = await createStaff(stack, { role: 'admin' });
  return requireSuccess(api.get(`/staff/${path}?${new URLSearchParams(query)}`));
}

async function searchIds(resource, q) {
  return (await fetchAsAdmin(resource, { q })).items.map(({ id }) => id);
}

describe('search', () => {
  let rental;
  beforeAll(async () => {
    const host = await createHost(stack);
    const listing = await createListing(stack, host, {
      title: 'Coach house loft',
      address: '77 W Quincy St, Chicago, IL',
    });
    const renter = await createRenter(stack, {
      displayName: 'Priya Raman',
      email: 'pr@lakeside.example',
      phone: '+13125550142',
    });
    rental = await createActiveBooking(stack, { host, listing, renter });
  });

  test.each(['RAMAN', 'PR@lakeside.example', 'lakeside', '(312) 555-0142'])(
    'finds a member by "%s"',
    async (text) => {
      expect(await searchIds('members', text)).toEqual([rental.renter.id]);
    },
  );

  test.each(['coach house', 'w quincy'])('finds a listing by "%s"', async (text) => {
    expect(await searchIds('listings', text)).toEqual([rental.listing.id]);
  });

  test.each(['priya', 'coach house'])('finds a booking by "%s"', async (text) => {
    expect(await searchIds('bookings', text)).toEqual([rental.booking.id]);
  });

  test('finds a booking by its receipt number', async () => {
    const [{ receiptNumber }] = rental.booking.payments;

    expect(await searchIds('bookings', receiptNumber)).toEqual([rental.booking.id]);
  });

  test.each(['Pri%man', 'Priy_', 'Priya\\'])('takes "%s" literally', async (text) => {
    expect(await searchIds('members', text)).toEqual([]);
  });

  test.each(['listing', 'booking'])('keeps the gate code out of a %s', async (name) => {
    const record = await fetchAsAdmin(`${name}s/${rental[name].id}`);

    expect(JSON.stringify(record)).not.toContain(GARAGE_FIELDS.accessInstructions);
  });

  test('stops counting past the cap', async () => {
    const row = { displayName: 'Common Name', createdAt: stack.clock.now() };
    await stack.prisma.user.createMany({ data: Array(MAX_EXACT_COUNT + 5).fill(row) });

    expect((await fetchAsAdmin('members', { q: 'common' })).totalCount).toBe(MAX_EXACT_COUNT + 1);
  });
});

describe('the audit log', () => {
  test('is searched by reason', async () => {
    const [agent, member] = [await createStaff(stack), await createMember(stack)];
    await suspendMember(agent, member, 'Stored propane tanks.');

    expect((await fetchAsAdmin('audit-log', { q: 'propane' })).items).toMatchObject([
      { action: 'suspend_member', staff: { id: agent.id }, userId: member.id },
    ]);
  });

  test('records the reading of a conversation', async () => {
    const { renter, conversation } = await createChat(stack);
    await sendMessage(renter, conversation, 'Hello');

    await fetchAsAdmin(`conversations/${conversation.id}/messages`);

    expect((await fetchAsAdmin('audit-log', { q: conversation.id })).items).toMatchObject([
      { action: 'view_conversation' },
    ]);
  });
});

describe('a note on a member', () => {
  const text = 'Jordan called us.';
  let member;

  beforeAll(async () => {
    member = await createMember(stack);
    await (await createStaff(stack)).api.post(`/staff/members/${member.id}/notes`, { text });
  });

  test('is listed with that member', async () => {
    expect((await fetchAsAdmin(`members/${member.id}/notes`)).items).toMatchObject([{ text }]);
  });

  test('is audited without its text', async () => {
    expect((await fetchAsAdmin('audit-log', { q: member.id })).items).toMatchObject([
      { action: 'add_note', reason: null },
    ]);
  });
});

describe('the overview', () => {
  test('has each queue’s size and oldest item', async () => {
    const subject = await createMember(stack);
    const oldestReport = await fileReport(await createMember(stack), 'user', subject);
    stack.clock.advanceTime({ hours: 1 });
    await fileReport(await createMember(stack), 'user', subject);

    expect((await fetchAsAdmin('overview/queues')).queues).toMatchObject({
      reports: { count: 2, oldest: { id: oldestReport.id } },
      claims: { count: 0, oldest: null },
    });
  });

  test('agrees with the ledger before and after the totals are updated', async () => {
    await createActiveBooking(stack);
    await stack.runDueWork();
    await createActiveBooking(stack);
    const { _sum } = await stack.prisma.ledgerLine.aggregate({
      where: { account: 'gateway_balance' },
      _sum: { amountCents: true },
    });

    const summary = await fetchAsAdmin('overview/money');
    await stack.runDueWork();

    expect(summary.balances.gatewayCents).toBe(_sum.amountCents);
    expect(await fetchAsAdmin('overview/money')).toEqual(summary);
    expect(await stack.prisma.pendingLedgerLine.count()).toBe(0);
  });
});

describe('a refund', () => {
  async function refundFirstPayment(role) {
    const { host, renter, booking } = await createActiveBooking(stack);
    const { api } = await createStaff(stack, { role });
    const { status } = await api.post(`/staff/payments/${booking.payments[0].id}/refund`, {
      reason,
    });
    await stack.runDueWork();
    return { status, host, payments: (await fetchBooking(renter, booking)).payments };
  }

  test('by an admin leaves the host’s payout in place', async () => {
    const { host, payments } = await refundFirstPayment('admin');

    expect(payments).toMatchObject([{ status: 'refunded' }]);
    expect(await listPayouts(host)).toMatchObject([{ status: 'scheduled' }]);
  });

  test('by an agent is refused', async () => {
    expect(await refundFirstPayment('agent')).toMatchObject({
      status: 403,
      payments: [{ status: 'succeeded' }],
    });
  });
});

test('an agent can retry a failed payout ahead of its daily retry', async () => {
  const { host } = await createActiveBooking(stack);
  await addPayoutAccount(stack, host, 'declines');
  await runWorkAfter(stack, { days: 1 });
  await addPayoutAccount(stack, host);
  const [payout] = (await fetchAsAdmin('failed-payouts')).items;

  await (await createStaff(stack)).api.post(`/staff/payouts/${payout.id}/retry`, { reason });
  await stack.runDueWork();

  expect(await listPayouts(host)).toMatchObject([{ status: 'paid' }]);
});
