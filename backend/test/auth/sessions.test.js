import { randomUUID } from 'node:crypto';
import { createMember, generateEmail, startMemberSession } from '@stowhood/dev/fixtures/members.js';
import { completeStepUp } from '@stowhood/dev/fixtures/verification.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
let member;
let otherDevice;

beforeEach(async () => {
  member = await createMember(stack);
  otherDevice = await startMemberSession(stack, member, 'Pixel 9');
});

describe('a step-up', () => {
  function requestEmailChange({ api }) {
    return api.post('/verification/email', { email: generateEmail() });
  }

  test('goes by e-mail alone where there is an address', async () => {
    await member.api.post('/auth/step-up');

    expect(stack.inbox.listMessages(member.email)).toHaveLength(1);
    expect(stack.inbox.listMessages(member.phone)).toHaveLength(0);
  });

  test('is not granted by a sign-in code', async () => {
    await stack.api.post('/auth/code', { email: member.email });
    const code = stack.inbox.findLatestCode(member.email);

    await member.api.post('/auth/step-up/confirm', { code });

    expect((await requestEmailChange(member)).status).toBe(403);
  });

  test('holds only for the session that confirmed it', async () => {
    await completeStepUp(stack, member);

    expect((await requestEmailChange(otherDevice)).status).toBe(403);
  });

  test('expires after 10 minutes', async () => {
    await completeStepUp(stack, member);
    stack.clock.advanceTime({ minutes: 10 });

    expect((await requestEmailChange(member)).status).toBe(403);
  });
});

describe('signed-in devices', () => {
  async function findOtherSession() {
    const { body } = await member.api.get('/auth/sessions');
    return body.items.find(({ isCurrent }) => !isCurrent);
  }

  async function getProfileStatuses() {
    const responses = await Promise.all([member.api.get('/me'), otherDevice.api.get('/me')]);
    return responses.map(({ status }) => status);
  }

  test('are listed with the current one marked', async () => {
    const { body } = await otherDevice.api.get('/auth/sessions');

    expect(body.items).toHaveLength(2);
    expect(body.items.filter(({ isCurrent }) => isCurrent)).toMatchObject([
      { deviceName: 'Pixel 9' },
    ]);
  });

  test('can be signed out one by one', async () => {
    await member.api.delete(`/auth/sessions/${(await findOtherSession()).id}`);

    expect(await getProfileStatuses()).toEqual([200, 401]);
  });

  test('can all be signed out but the current one', async () => {
    await member.api.delete('/auth/sessions');

    expect(await getProfileStatuses()).toEqual([200, 401]);
  });

  test('cannot be signed out by another member', async () => {
    const otherMember = await createMember(stack);

    const { status } = await otherMember.api.delete(
      `/auth/sessions/${(await findOtherSession()).id}`,
    );

    expect(status).toBe(404);
  });
});

test('tokens that are checked in one batch each resolve to their own member', async () => {
  const otherMember = await createMember(stack);
  await member.api.delete('/auth/sessions');
  const sessions = stack.app.get(SessionsService);

  const users = await Promise.all(
    [otherMember, otherDevice, member, member].map(({ token }) =>
      sessions.authenticateToken(token),
    ),
  );

  expect(users).toMatchObject([{ id: otherMember.id }, null, { id: member.id }, { id: member.id }]);
});

test('a token whose subject is not the member’s is refused', async () => {
  await stack.prisma.user.update({ where: { id: member.id }, data: { authSubject: randomUUID() } });

  expect((await member.api.get('/me')).status).toBe(401);
});
