import {
  createMember,
  createUnverifiedMember,
  generateEmail,
  generatePhone,
} from '@stowhood/dev/fixtures/members.js';
import {
  completeStepUp,
  confirmContact,
  requestContactCode,
} from '@stowhood/dev/fixtures/verification.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();

function submitPhoneCode(member, code) {
  return member.api.post('/verification/phone/confirm', { code });
}

describe('the phone check', () => {
  let member;
  let phone;
  let code;

  beforeEach(async () => {
    member = await createUnverifiedMember(stack);
    phone = generatePhone();
    code = await requestContactCode(stack, member, 'phone', phone);
  });

  test('saves nothing before the code is confirmed', async () => {
    expect((await member.api.get('/me')).body).toMatchObject({ phone: null, phoneVerified: false });
  });

  test('verifies the number', async () => {
    await submitPhoneCode(member, code);

    const { body } = await member.api.get('/verification/status');

    expect(body).toMatchObject({ phone, phoneVerified: true });
  });

  test('lets the number open the account', async () => {
    await submitPhoneCode(member, code);
    await stack.api.post('/auth/code', { phone });

    const { body } = await stack.api.post('/auth/session', {
      phone,
      code: stack.inbox.findLatestCode(phone),
    });

    expect(body.user.id).toBe(member.id);
  });

  test('takes a code once', async () => {
    await submitPhoneCode(member, code);

    expect((await submitPhoneCode(member, code)).body.code).toBe('code_expired');
  });

  test('counts 5 of 50 parallel guesses, and then refuses the correct code', async () => {
    const incorrectCode = code === '000000' ? '000001' : '000000';

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => submitPhoneCode(member, incorrectCode)),
    );

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
    expect((await submitPhoneCode(member, code)).body.code).toBe('code_expired');
  });

  test('refuses the code from another member who asked for the same number', async () => {
    const otherMember = await createUnverifiedMember(stack);
    stack.clock.advanceTime({ seconds: 30 });
    await requestContactCode(stack, otherMember, 'phone', phone);

    expect((await submitPhoneCode(otherMember, code)).body.code).toBe('code_incorrect');
  });

  test('refuses the code for a number that was entered later', async () => {
    await requestContactCode(stack, member, 'phone', generatePhone());

    expect((await submitPhoneCode(member, code)).body.code).toBe('code_incorrect');
  });

  test('sends a code that cannot sign anyone in', async () => {
    expect((await stack.api.post('/auth/session', { phone, code })).status).toBe(422);
  });

  test('sends at most 10 codes an hour for one account', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, () =>
        member.api.post('/verification/phone', { phone: generatePhone() }),
      ),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('gives a number to one of two members who confirm it in parallel', async () => {
    const otherMember = await createUnverifiedMember(stack);
    stack.clock.advanceTime({ seconds: 30 });
    const otherCode = await requestContactCode(stack, otherMember, 'phone', phone);

    const responses = await Promise.all([
      submitPhoneCode(member, code),
      submitPhoneCode(otherMember, otherCode),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe.each([
  ['phone', generatePhone],
  ['email', generateEmail],
])('changing the %s', (channel, generateDestination) => {
  test('needs a step-up', async () => {
    const member = await createMember(stack);

    const { body } = await member.api.post(`/verification/${channel}`, {
      [channel]: generateDestination(),
    });

    expect(body.code).toBe('step_up_required');
  });

  test('replaces it once the new one is confirmed', async () => {
    const member = await createMember(stack);
    const destination = generateDestination();
    await completeStepUp(stack, member);

    const { body } = await confirmContact(stack, member, channel, destination);

    expect(body[channel]).toBe(destination);
  });

  test('to that of another account is refused only after its code is confirmed', async () => {
    const [member, holder] = [await createMember(stack), await createMember(stack)];
    await completeStepUp(stack, member);

    const { status, body } = await confirmContact(stack, member, channel, holder[channel]);

    expect([status, body.code]).toEqual([409, `${channel}_taken`]);
  });
});

test('a member who joined by phone can add an e-mail address', async () => {
  const member = await createMember(stack, { email: null });
  const email = generateEmail();
  await completeStepUp(stack, member);

  const { body } = await confirmContact(stack, member, 'email', ` ${email.toUpperCase()} `);

  expect(body.email).toBe(email);
});

test('the previous e-mail address is told of a change', async () => {
  const member = await createMember(stack);
  await completeStepUp(stack, member);
  await confirmContact(stack, member, 'email', generateEmail());

  await stack.runDueWork();

  expect(stack.inbox.listMessages(member.email)[0].subject).toBe('Your e-mail address was changed');
});

test('the alert to a previous address that no longer exists is not retried', async () => {
  const member = await createMember(stack);
  await completeStepUp(stack, member);
  await confirmContact(stack, member, 'email', generateEmail());
  stack.inbox.unknownRecipients.add(member.email);

  await stack.runDueWork();

  expect(await stack.prisma.$queryRaw`SELECT id FROM graphile_worker.jobs`).toEqual([]);
});

test('a suspended member cannot free their number by changing it', async () => {
  const member = await createMember(stack, { status: 'suspended' });
  await completeStepUp(stack, member);

  const { body } = await member.api.post('/verification/phone', { phone: generatePhone() });

  expect(body.code).toBe('account_suspended');
});
