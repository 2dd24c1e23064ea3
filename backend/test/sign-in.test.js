import { createApiClient } from '@stowhood/dev/fixtures/api-client.js';
import { createMember, generateEmail, generatePhone } from '@stowhood/dev/fixtures/members.js';
import { setUpTestStack } from './support/test-stack.js';

const stack = setUpTestStack({ CODES_PER_IP_PER_HOUR: '8', LOG_LEVEL: 'silent' });

beforeEach(() => stack.clock.advanceTime({ hours: 1 }));

async function requestCode(email) {
  await stack.api.post('/auth/code', { email });
  return stack.inbox.findLatestCode(email);
}

function submitCode(email, code) {
  return stack.api.post('/auth/session', { email, code });
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('signing in', () => {
  test('a first e-mail sign-in creates an account that has not accepted the terms', async () => {
    const email = generateEmail();
    const { body } = await submitCode(email, await requestCode(email));

    const profile = await createApiClient(stack.apiUrl, body.token).get('/me');

    expect(profile.body).toMatchObject({ email, termsAcceptedAt: null, phoneVerified: false });
  });

  test('letter case and outer spaces in an e-mail address open the same account', async () => {
    const member = await createMember(stack);
    const code = await requestCode(member.email);

    const { body } = await submitCode(` ${member.email.toUpperCase()} `, code);

    expect(body.user.id).toBe(member.id);
  });

  test('signing in by SMS verifies the number, however it is typed', async () => {
    await stack.api.post('/auth/code', { phone: '(312) 555-0142' });
    const code = stack.inbox.findLatestCode('+13125550142');

    const { body } = await stack.api.post('/auth/session', { phone: '312.555.0142', code });

    expect(body.user).toMatchObject({ phone: '+13125550142', phoneVerified: true });
  });

  test('SMS to a country outside the settings is refused', async () => {
    const { status, body } = await stack.api.post('/auth/code', { phone: '+44 7400 123456' });

    expect(status).toBe(422);
    expect(body.fields.phone).toMatch(/country/);
  });

  test('the response is the same whether or not the account exists', async () => {
    const member = await createMember(stack);

    const existing = await stack.api.post('/auth/code', { email: member.email });
    const unknown = await stack.api.post('/auth/code', { email: generateEmail() });

    expect([existing.status, existing.body]).toEqual([unknown.status, unknown.body]);
  });

  test('a mail outage is reported, and the user can retry at once', async () => {
    const email = generateEmail();
    stack.inbox.isAvailable = false;
    const failed = await stack.api.post('/auth/code', { email });
    stack.inbox.isAvailable = true;

    const retried = await stack.api.post('/auth/code', { email });

    expect([failed.status, retried.status]).toEqual([503, 200]);
  });

  test.each([
    ['email', generateEmail],
    ['phone', generatePhone],
  ])('a permanently refused %s is an error on its field', async (channel, generateDestination) => {
    const destination = generateDestination();
    stack.inbox.unknownRecipients.add(destination);

    const { status, body } = await stack.api.post('/auth/code', { [channel]: destination });

    expect([status, Object.keys(body.fields)]).toEqual([422, [channel]]);
  });
});

describe('a code', () => {
  test('works once, also when submitted in parallel', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('expires after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    stack.clock.advanceTime({ minutes: 10 });

    expect((await submitCode(email, code)).body.code).toBe('code_expired');
  });

  test('is useless for another address', async () => {
    const code = await requestCode(generateEmail());

    expect((await submitCode(generateEmail(), code)).status).toBe(422);
  });

  test('allows 5 attempts out of 50 parallel guesses, and none after them', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const guesses = Array.from({ length: 50 }, () => submitCode(email, getIncorrectCode(code)));
    const responses = await Promise.all(guesses);

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
    expect((await submitCode(email, code)).body.code).toBe('code_expired');
  });

  test('cannot be resent within 30 seconds', async () => {
    const email = generateEmail();
    await requestCode(email);
    stack.clock.advanceTime({ seconds: 29 });

    const { status, headers } = await stack.api.post('/auth/code', { email });

    expect([status, headers.get('retry-after')]).toEqual([429, '1']);
  });

  test('goes to one destination at most 5 times an hour', async () => {
    const email = generateEmail();
    for (let requestIndex = 0; requestIndex < 6; requestIndex += 1) {
      await requestCode(email);
      stack.clock.advanceTime({ seconds: 30 });
    }

    expect(stack.inbox.listMessages(email)).toHaveLength(5);
  });

  test('is refused past the hourly limit of one IP address', async () => {
    const requests = Array.from({ length: 9 }, () =>
      stack.api.post('/auth/code', { email: generateEmail() }),
    );

    const responses = await Promise.all(requests);

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe('a session', () => {
  test('is required by default', async () => {
    const { status, body } = await stack.api.get('/me');

    expect([status, body.code]).toEqual([401, 'unauthorized']);
  });

  test('ends at sign-out', async () => {
    const member = await createMember(stack);
    await member.api.delete('/auth/session');

    expect((await member.api.get('/me')).status).toBe(401);
  });

  test('ends after 90 days unused', async () => {
    const member = await createMember(stack);
    stack.clock.advanceTime({ days: 90 });

    expect((await member.api.get('/me')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const member = await createMember(stack);
    stack.clock.advanceTime({ days: 89 });
    await member.api.get('/me');
    stack.clock.advanceTime({ days: 89 });

    expect((await member.api.get('/me')).status).toBe(200);
  });
});
