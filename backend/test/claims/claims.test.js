import { requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createActiveBooking, createCompletedBooking } from '@stowhood/dev/fixtures/bookings.js';
import {
  createProtectedBooking,
  fileClaim,
  postClaim,
  postClaimApproval,
} from '@stowhood/dev/fixtures/claims.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { uploadPhoto } from '@stowhood/dev/fixtures/photos.js';
import { suspendMember } from '@stowhood/dev/fixtures/reports.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { addCalendarDays, getStartOfDay } from '@stowhood/domain/calendar-dates';
import { listGatewayTransfers, listNotificationTitles, runWorkAfter } from '../bookings/support.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();

async function createOpenClaim(overrides) {
  const rental = await createProtectedBooking(stack);
  const claim = await fileClaim(rental.renter, rental.booking, overrides);
  return { ...rental, claim, agent: await createStaff(stack) };
}

function fetchClaim(member, claim) {
  return requireSuccess(member.api.get(`/claims/${claim.id}`));
}

async function countQueuedClaims(agent, filer) {
  return (await agent.api.get(`/staff/claims?userId=${filer.id}`)).body.totalCount;
}

describe('filing', () => {
  let rental;
  beforeAll(async () => {
    rental = await createProtectedBooking(stack);
  });

  test('keeps the photos in order', async () => {
    const { renter, booking } = rental;
    const photos = [await uploadPhoto(renter, 'claim'), await uploadPhoto(renter, 'claim')];
    const photoIds = photos.map(({ id }) => id).toReversed();

    const claim = await fileClaim(renter, booking, { photoIds });

    expect(claim.photos.map(({ id }) => id)).toEqual(photoIds);
  });

  test('refuses someone else’s photo', async () => {
    const { id } = await uploadPhoto(rental.host, 'claim');

    expect((await postClaim(rental.renter, rental.booking, { photoIds: [id] })).status).toBe(422);
  });

  test.each([
    ['renter', 500_000, 201],
    ['renter', 500_001, 422],
    ['host', 100_000_000, 201],
    ['host', 100_000_001, 422],
  ])('by the %s for %i cents gets a %i', async (role, amountCents, expectedStatus) => {
    expect((await postClaim(rental[role], rental.booking, { amountCents })).status).toBe(
      expectedStatus,
    );
  });

  test('refuses a renter the host guarantee', async () => {
    const { body } = await postClaim(rental.renter, rental.booking, { kind: 'host_guarantee' });

    expect(body.fields).toHaveProperty('kind');
  });

  test('is a 404 for an unrelated member', async () => {
    expect((await postClaim(await createMember(stack), rental.booking)).status).toBe(404);
  });

  test('shows the claim to the filer only', async () => {
    const claim = await fileClaim(rental.renter, rental.booking);

    expect((await rental.host.api.get(`/claims/${claim.id}`)).status).toBe(404);
  });

  test('needs a plan', async () => {
    const { renter, booking } = await createActiveBooking(stack);

    expect((await postClaim(renter, booking)).body.code).toBe('no_protection_plan');
  });

  test('stays open to a suspended member', async () => {
    const { host, booking } = await createActiveBooking(stack);
    await suspendMember(await createStaff(stack), host);

    expect((await postClaim(host, booking)).status).toBe(201);
  });

  test('closes at the listing’s midnight, 30 days after the end', async () => {
    const { host, booking } = await createCompletedBooking(stack);
    const closesAt = getStartOfDay(addCalendarDays(booking.endDate, 31), booking.timeZone);

    stack.clock.setTime(closesAt - 1);
    expect((await postClaim(host, booking)).status).toBe(201);

    stack.clock.setTime(closesAt);
    expect((await postClaim(host, booking)).body.code).toBe('claim_window_closed');
  });
});

test('a question takes a claim out of the queue until it is answered', async () => {
  const { agent, renter, claim } = await createOpenClaim();

  await agent.api.post(`/staff/claims/${claim.id}/questions`, {
    question: 'Do you have a receipt?',
  });
  expect(await countQueuedClaims(agent, renter)).toBe(0);

  await renter.api.post(`/claims/${claim.id}/answers`, { text: 'Here it is.' });
  expect(await countQueuedClaims(agent, renter)).toBe(1);
});

describe('a denial', () => {
  const reason = 'It predates the rental.';
  let agent, renter, claim;

  beforeAll(async () => {
    ({ agent, renter, claim } = await createOpenClaim());
    await agent.api.post(`/staff/claims/${claim.id}/deny`, { reason });
  });

  test('closes the claim with its reason and no payout', async () => {
    expect(await fetchClaim(renter, claim)).toMatchObject({
      status: 'denied',
      decisionReason: reason,
      payout: null,
    });
  });

  test('notifies the filer', async () => {
    expect(await listNotificationTitles(stack, renter)).toContain('Your claim was denied');
  });
});

describe('approving', () => {
  test('in parallel pays once', async () => {
    const { agent, renter, claim } = await createOpenClaim();
    await addPayoutAccount(stack, renter);
    const approvers = [agent, agent, await createStaff(stack)];

    const responses = await Promise.all(
      approvers.map((staff) => postClaimApproval(staff, claim, { amountCents: 45_000 })),
    );
    await stack.runDueWork();

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
    expect(listGatewayTransfers(stack, renter)).toMatchObject([{ amountCents: 45_000 }]);
  });

  test('pays a filer who adds a payout account later', async () => {
    const { agent, renter, claim } = await createOpenClaim();
    await postClaimApproval(agent, claim);
    await stack.runDueWork();

    await addPayoutAccount(stack, renter);
    await runWorkAfter(stack, { hours: 1 });

    expect((await fetchClaim(renter, claim)).payout.status).toBe('paid');
  });

  test('cannot exceed the amount claimed', async () => {
    const { agent, claim } = await createOpenClaim();

    expect(
      (await postClaimApproval(agent, claim, { amountCents: claim.amountCents + 1 })).status,
    ).toBe(422);
  });

  test('two claims in parallel cannot exceed the coverage', async () => {
    const { agent, renter, booking, claim } = await createOpenClaim({ amountCents: 300_000 });
    const claims = [claim, await fileClaim(renter, booking, { amountCents: 300_000 })];

    const responses = await Promise.all(claims.map((each) => postClaimApproval(agent, each)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422]);
  });

  test('past $10,000 on one booking takes an admin', async () => {
    const { agent, host, booking, claim } = await createOpenClaim({ amountCents: 1 });
    await requireSuccess(
      postClaimApproval(agent, await fileClaim(host, booking, { amountCents: 1_000_000 })),
    );

    expect((await postClaimApproval(agent, claim)).body.code).toBe('admin_required');
    expect(
      (await postClaimApproval(await createStaff(stack, { role: 'admin' }), claim)).status,
    ).toBe(204);
  });
});
