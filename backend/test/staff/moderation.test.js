import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import {
  createActiveBooking,
  createRequestedBooking,
  fetchBooking,
} from '@stowhood/dev/fixtures/bookings.js';
import { createChat, postMessage, sendMessage } from '@stowhood/dev/fixtures/conversations.js';
import { createDraftListing, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { fileReport, postReport, suspendMember } from '@stowhood/dev/fixtures/reports.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { listNotificationTitles, runWorkAfter } from '../bookings/support.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
const reason = 'Broke the terms.';
let agent;

beforeEach(async () => {
  agent = await createStaff(stack);
});

function postOutcome(report, outcome) {
  return agent.api.post(`/staff/reports/${report.id}/close`, { outcome, reason });
}

function moderateListing(listing, action) {
  return requireSuccess(agent.api.post(`/staff/listings/${listing.id}/${action}`, { reason }));
}

async function isInSearch(viewer, listing) {
  const { items } = await requireSuccess(viewer.api.get('/listings?bbox=-88,41,-87,42'));
  return items.some(({ id }) => id === listing.id);
}

describe('a report', () => {
  test('on a message shows staff its sender and its position in the conversation', async () => {
    const { host, renter, conversation } = await createChat(stack);
    const message = await sendMessage(renter, conversation, 'Pay me in cash.');
    const report = await fileReport(host, 'message', message);

    const { body } = await agent.api.get(`/staff/reports/${report.id}`);

    expect(body).toMatchObject({
      subject: { id: renter.id },
      conversation: { id: conversation.id, reportedSequence: message.sequence },
    });
  });

  test('on a message in someone else’s conversation is a 404', async () => {
    const { renter, conversation } = await createChat(stack);
    const message = await sendMessage(renter, conversation, 'Hello');

    expect((await postReport(await createMember(stack), 'message', message)).status).toBe(404);
  });

  test('on oneself is refused', async () => {
    const member = await createMember(stack);

    expect((await postReport(member, 'user', member)).status).toBe(422);
  });

  test('cannot be repeated while it is open', async () => {
    const [reporter, subject] = [await createMember(stack), await createMember(stack)];
    await fileReport(reporter, 'user', subject);

    expect((await postReport(reporter, 'user', subject)).body.code).toBe('already_reported');
  });

  test('that is closed twice in parallel warns once', async () => {
    const subject = await createMember(stack);
    const report = await fileReport(await createMember(stack), 'user', subject);

    await Promise.all([postOutcome(report, 'member_warned'), postOutcome(report, 'member_warned')]);

    expect(await listNotificationTitles(stack, subject)).toEqual(['A warning about your account']);
  });

  test('can be closed as a suspension that is already in force', async () => {
    const subject = await createMember(stack);
    const report = await fileReport(await createMember(stack), 'user', subject);
    await suspendMember(agent, subject);

    expect((await postOutcome(report, 'member_suspended')).status).toBe(204);
  });

  test('on a listing can take it out of search', async () => {
    const { renter, listing } = await createChat(stack);

    await postOutcome(await fileReport(renter, 'listing', listing), 'listing_taken_down');

    expect(await isInSearch(renter, listing)).toBe(false);
  });
});

describe('a suspension', () => {
  test('needs a reason', async () => {
    const { id } = await createMember(stack);

    expect((await agent.api.post(`/staff/members/${id}/suspend`, { reason: ' ' })).status).toBe(
      422,
    );
  });

  test('stops the member’s next message', async () => {
    const { renter, conversation } = await createChat(stack);

    await suspendMember(agent, renter);

    expect((await postMessage(renter, conversation, { body: 'Hello' })).body.code).toBe(
      'account_suspended',
    );
  });

  test('is e-mailed with its reason', async () => {
    const member = await createMember(stack);

    await suspendMember(agent, member, reason);
    await stack.runDueWork();

    expect(stack.inbox.listMessages(member.email)[0].text).toContain(reason);
  });

  test('hides listings from search until reinstatement', async () => {
    const { host, renter, listing } = await createChat(stack);

    await suspendMember(agent, host);
    expect(await isInSearch(renter, listing)).toBe(false);

    await agent.api.post(`/staff/members/${host.id}/reinstate`, { reason });
    expect(await isInSearch(renter, listing)).toBe(true);
  });

  test.each(['renter', 'host'])('of the %s cancels an open request', async (role) => {
    const request = await createRequestedBooking(stack);

    await suspendMember(agent, request[role]);

    expect((await fetchBooking(request.renter, request.booking)).status).toBe('cancelled');
  });

  test('lets a running rental renew', async () => {
    const { renter, booking } = await createActiveBooking(stack);
    await suspendMember(agent, renter);

    await runWorkAfter(stack, { days: 31 });

    expect((await fetchBooking(renter, booking)).payments).toMatchObject([
      { status: 'succeeded' },
      { status: 'succeeded' },
    ]);
  });
});

describe('a takedown', () => {
  test('declines open requests', async () => {
    const { renter, listing, booking } = await createRequestedBooking(stack);

    await moderateListing(listing, 'take-down');

    expect((await fetchBooking(renter, booking)).status).toBe('declined');
  });

  test('hides the listing from all but its host and current renters', async () => {
    const { host, renter, listing } = await createActiveBooking(stack);
    const viewers = [host, renter, await createMember(stack)];

    await moderateListing(listing, 'take-down');

    const responses = await Promise.all(
      viewers.map(({ api }) => api.get(`/listings/${listing.id}`)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404]);
  });

  test('blocks republishing until it is lifted', async () => {
    const { host, listing } = await createChat(stack);

    await moderateListing(listing, 'take-down');
    expect((await host.api.post(`/listings/${listing.id}/publish`)).body.code).toBe(
      'listing_taken_down',
    );

    await moderateListing(listing, 'restore');
    expect((await host.api.post(`/listings/${listing.id}/publish`)).body.status).toBe('active');
  });

  test('blocks a new listing at the same place after the host deletes the old one', async () => {
    const { host, listing } = await createChat(stack);
    await moderateListing(listing, 'take-down');
    await requireSuccess(host.api.delete(`/listings/${listing.id}`));

    const draft = await createDraftListing(stack, host);

    expect((await host.api.post(`/listings/${draft.id}/publish`)).body.code).toBe(
      'listing_taken_down',
    );
  });

  test('blocks moving another listing to the same place', async () => {
    const { host, listing } = await createChat(stack);
    const otherListing = await createListing(stack, host, { lat: listing.lat + 0.05 });
    await moderateListing(listing, 'take-down');

    const { body } = await host.api.patch(`/listings/${otherListing.id}`, {
      lat: listing.lat,
      lng: listing.lng,
    });

    expect(body.code).toBe('listing_taken_down');
  });

  test('that is lifted leaves a copy of the listing publishable', async () => {
    const { host, listing } = await createChat(stack);
    await moderateListing(listing, 'take-down');
    const copy = await requireSuccess(host.api.post(`/listings/${listing.id}/duplicate`));

    await moderateListing(listing, 'restore');

    expect((await host.api.post(`/listings/${copy.id}/publish`)).body.status).toBe('active');
  });
});
