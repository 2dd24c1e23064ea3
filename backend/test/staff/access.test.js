import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createApiClient, requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createMember } from '@stowhood/dev/fixtures/members.js';
import { suspendMember } from '@stowhood/dev/fixtures/reports.js';
import { createStaff, generateTotp } from '@stowhood/dev/fixtures/staff.js';
import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();
const reason = 'Team change.';

async function postChallenge({ email }) {
  stack.clock.advanceTime({ seconds: 30 });
  await requireSuccess(stack.api.post('/staff/auth/code', { email }));
  return stack.api.post('/staff/auth/challenge', {
    email,
    code: stack.inbox.findLatestCode(email),
  });
}

/** Passes the e-mail step, and returns a function that posts a TOTP. */
async function startSignIn(staff) {
  const { challengeToken } = await requireSuccess(postChallenge(staff));
  return (code = generateTotp(stack, staff)) =>
    stack.api.post('/staff/auth/session', { challengeToken, code });
}

async function getOverviewStatus(token) {
  return (await createApiClient(stack.apiUrl, token).get('/staff/overview/queues')).status;
}

describe('signing in', () => {
  test('works for a staff member that the command line added', async () => {
    const { APP_SECRET, DATABASE_URL } = stack.settings;
    const commandArguments = [
      require.resolve('../../dist/cli/add-staff.js'),
      'Ada@Example.com',
      'Ada Cole',
      'admin',
    ];
    const { stdout } = await promisify(execFile)(process.execPath, commandArguments, {
      env: { APP_SECRET, DATABASE_URL },
    });
    const postTotp = await startSignIn({
      email: 'ada@example.com',
      totpSecret: stdout.match(/Setup key: (\w+)/)[1],
    });

    const { body } = await postTotp();

    expect(body.staff).toMatchObject({ name: 'Ada Cole', role: 'admin' });
    expect(await getOverviewStatus(body.token)).toBe(200);
  });

  test('opens nothing with the e-mail code alone', async () => {
    const { challengeToken } = await requireSuccess(postChallenge(await createStaff(stack)));

    expect(await getOverviewStatus(challengeToken)).toBe(401);
  });

  test('is refused for a member’s address', async () => {
    expect((await postChallenge(await createMember(stack))).body.code).toBe('not_staff');
  });

  test('accepts a TOTP once, even from parallel requests', async () => {
    const staff = await createStaff(stack);
    const attempts = [await startSignIn(staff), await startSignIn(staff)];

    const responses = await Promise.all(attempts.map((postTotp) => postTotp()));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('is rate limited after five wrong TOTPs', async () => {
    const staff = await createStaff(stack);
    const expiredCode = generateTotp(stack, staff);
    stack.clock.advanceTime({ minutes: 5 });
    const postTotp = await startSignIn(staff);

    await Promise.all(Array.from({ length: 5 }, () => postTotp(expiredCode)));

    expect((await postTotp()).status).toBe(429);
  });
});

test('the TOTP secret is not stored in plain text', async () => {
  const { id, totpSecret } = await createStaff(stack);

  const { encryptedTotpSecret } = await stack.prisma.staffMember.findUnique({ where: { id } });

  expect(Buffer.from(encryptedTotpSecret).includes(totpSecret)).toBe(false);
});

test('a member’s token does not open the console', async () => {
  expect(await getOverviewStatus((await createMember(stack)).token)).toBe(401);
});

describe('a staff token', () => {
  test('does not open the app', async () => {
    expect((await (await createStaff(stack)).api.get('/me')).status).toBe(401);
  });

  test('expires after 12 hours', async () => {
    const { token } = await createStaff(stack);

    stack.clock.advanceTime({ hours: 12 });

    expect(await getOverviewStatus(token)).toBe(401);
  });

  test('ends at sign-out', async () => {
    const { api, token } = await createStaff(stack);

    await api.delete('/staff/auth/session');

    expect(await getOverviewStatus(token)).toBe(401);
  });

  test.each([
    ['deactivation', 'access', { isActive: false, reason }],
    ['an authenticator reset', 'authenticator', { reason }],
  ])('ends at %s', async (_name, action, body) => {
    const [admin, agent] = [await createStaff(stack, { role: 'admin' }), await createStaff(stack)];

    await admin.api.post(`/staff/team/${agent.id}/${action}`, body);

    expect(await getOverviewStatus(agent.token)).toBe(401);
  });
});

test('an admin cannot remove their own access', async () => {
  const admin = await createStaff(stack, { role: 'admin' });

  const { body } = await admin.api.post(`/staff/team/${admin.id}/access`, {
    role: 'agent',
    reason,
  });

  expect(body.code).toBe('own_access');
});

test.each(['/staff/team', '/staff/audit-log'])('an agent cannot read %s', async (path) => {
  expect((await (await createStaff(stack)).api.get(path)).status).toBe(403);
});

test.each([
  `UPDATE "AuditEntry" SET reason = ''`,
  `UPDATE "AuditEntry" SET reason = '[removed] Rewritten.'`,
  'UPDATE "AuditEntry" SET "staffId" = NULL',
  'DELETE FROM "AuditEntry"',
  'TRUNCATE "AuditEntry"',
])('the database rejects %s', async (statement) => {
  await suspendMember(await createStaff(stack), await createMember(stack));

  await expect(stack.prisma.$executeRawUnsafe(statement)).rejects.toThrow('append-only');
});
