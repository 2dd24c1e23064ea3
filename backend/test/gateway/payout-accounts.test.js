import { createActiveBooking } from '@stowhood/dev/fixtures/bookings.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { addPayoutAccount } from '@stowhood/dev/fixtures/payments.js';
import { completeStepUp } from '@stowhood/dev/fixtures/verification.js';
import { setUpTestStack } from '../support/test-stack.js';
import { completeHostedPage, startSetup } from './hosted-setup.js';

const stack = setUpTestStack();
let member;

beforeEach(async () => {
  member = await createMember(stack);
});

const startOnboarding = () => startSetup(member, '/payouts/onboarding');
const getAccount = async () => (await member.api.get('/payout-account')).body;

test('a new member has no payout account', async () => {
  expect((await getAccount()).status).toBe('not_started');
});

test('the account is pending until the hosted page is submitted', async () => {
  await startOnboarding();

  expect((await getAccount()).status).toBe('pending');
});

test('the account is ready once the hosted page is submitted', async () => {
  await completeHostedPage(await startOnboarding());

  expect(await getAccount()).toEqual({
    status: 'ready',
    bankName: 'Lakeshore Savings',
    last4: '6789',
  });
});

test('a page that was opened before the account was ready cannot replace it', async () => {
  const earlierUrl = await startOnboarding();
  await completeHostedPage(await startOnboarding());

  await completeHostedPage(earlierUrl, { behavior: 'declines' });
  await stack.runDueWork();

  expect((await getAccount()).last4).toBe('6789');
});

describe('replacing a ready account', () => {
  beforeEach(() => addPayoutAccount(stack, member, 'declines'));

  test('takes a fresh code', async () => {
    const response = await member.api.post('/payouts/onboarding');

    expect(response).toMatchObject({ status: 403, body: { code: 'step_up_required' } });
  });

  test('keeps the old account until the new one is saved', async () => {
    await completeStepUp(stack, member);
    await startOnboarding();

    expect(await getAccount()).toMatchObject({ status: 'ready', last4: '1116' });
  });

  test('sends a refused payout at the next sweep', async () => {
    await createActiveBooking(stack, { host: member });
    stack.clock.advanceTime({ days: 1 });
    await stack.runDueWork();
    await completeStepUp(stack, member);

    await completeHostedPage(await startOnboarding());
    await stack.runDueWork();

    expect((await member.api.get('/payouts')).body.items).toMatchObject([{ status: 'paid' }]);
  });

  test('notifies the member of the new account', async () => {
    await completeStepUp(stack, member);
    await completeHostedPage(await startOnboarding());

    expect(
      await stack.prisma.notification.findMany({ where: { userId: member.id } }),
    ).toMatchObject([
      { title: 'Your payout account was changed', body: expect.stringContaining('6789') },
    ]);
  });
});
