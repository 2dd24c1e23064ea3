import { createMember } from '@stowhood/dev/fixtures/members.js';
import { runPrismaCommand } from '../src/database/migrate-database.js';
import { setUpTestStack } from './support/test-stack.js';

const stack = setUpTestStack({ WRITES_PER_USER_PER_MINUTE: '5' });
let member;

beforeEach(async () => {
  member = await createMember(stack);
});

describe('validation', () => {
  test.each([
    ['an optional', '/listings?bbox=-88,41,-87,42&spaceType=&maxPriceCents=', 200],
    ['a required', '/listings?bbox=', 422],
  ])('%s query parameter that is blank counts as missing', async (_name, url, expectedStatus) => {
    expect((await member.api.get(url)).status).toBe(expectedStatus);
  });

  test.each([
    ['too short', { displayName: 'J' }, 'Name needs at least 2 characters.'],
    ['too long', { displayName: 'J'.repeat(41) }, 'Name can have at most 40 characters.'],
    ['of the wrong type', { displayName: { a: 1 } }, 'Name must be text.'],
    ['null', { displayName: null }, 'displayName is required.'],
    ['holding NUL', { displayName: 'Jo\0' }, 'Name has a character that can’t be saved.'],
    [
      'holding a lone surrogate',
      { displayName: 'Jo\ud800' },
      'Name has a character that can’t be saved.',
    ],
    ['unknown', { idVerified: true }, 'idVerified is not a known field.'],
  ])('a field that is %s gets a 422 that names it', async (_name, input, message) => {
    const { status, body } = await member.api.patch('/me', input);

    expect(status).toBe(422);
    expect(body).toEqual({
      code: 'invalid_input',
      message,
      fields: { [Object.keys(input)[0]]: message },
    });
  });

  test('an emoji counts as one character', async () => {
    const displayName = '📦'.repeat(40);

    expect((await member.api.patch('/me', { displayName })).body.displayName).toBe(displayName);
  });

  test('an array body is refused', async () => {
    expect((await member.api.patch('/me', [{ city: 'Oslo' }])).status).toBe(422);
  });

  test('a deeply nested body is refused', async () => {
    const bio = JSON.parse('['.repeat(500) + ']'.repeat(500));

    expect((await member.api.patch('/me', { bio })).body.message).toMatch(/8 levels/);
  });

  test('an oversized body gets a 413', async () => {
    const { status, body } = await member.api.patch('/me', { bio: 'a'.repeat(70_000) });

    expect([status, body.code]).toEqual([413, 'too_large']);
  });
});

describe('an Idempotency-Key', () => {
  const headers = { 'Idempotency-Key': 'first-key' };

  async function repeatWriteAfter(duration) {
    await member.api.patch('/me', { city: 'Austin' }, headers);
    await member.api.patch('/me', { city: 'Boston' });
    stack.clock.advanceTime(duration);
    return member.api.patch('/me', { city: 'Austin' }, headers);
  }

  test('replays the first response without writing again', async () => {
    const replay = await repeatWriteAfter({ hours: 23 });

    expect(replay.body.city).toBe('Austin');
    expect((await member.api.get('/me')).body.city).toBe('Boston');
  });

  test('expires after 24 hours', async () => {
    await repeatWriteAfter({ hours: 24 });

    expect((await member.api.get('/me')).body.city).toBe('Austin');
  });

  test('is scoped to the body', async () => {
    await member.api.patch('/me', { city: 'Austin' }, headers);

    expect((await member.api.patch('/me', { city: 'Boston' }, headers)).body.city).toBe('Boston');
  });

  test('is scoped to the user', async () => {
    const otherMember = await createMember(stack);
    await member.api.patch('/me', { city: 'Austin' }, headers);

    const { body } = await otherMember.api.patch('/me', { city: 'Austin' }, headers);

    expect(body.id).toBe(otherMember.id);
  });
});

test('writes past the per-minute limit get a 429', async () => {
  const writes = Array.from({ length: 6 }, () => member.api.patch('/me', { city: 'Austin' }));

  const responses = await Promise.all(writes);

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('an unknown route gets the common error shape', async () => {
  const { status, body } = await stack.api.get('/no-such-route');

  expect([status, body.code]).toEqual([404, 'not_found']);
});

test('the OpenAPI document describes request bodies', async () => {
  const { body } = await stack.api.get('/docs-json');

  expect(body.components.schemas.UpdateOwnProfileDto.properties.displayName.maxLength).toBe(40);
});

test('sweeps delete expired rows', async () => {
  await member.api.patch('/me', { city: 'Austin' }, { 'Idempotency-Key': 'first-key' });
  stack.clock.advanceTime({ hours: 24 });

  await stack.runDueWork();

  expect(await stack.prisma.idempotentRequest.count()).toBe(0);
});

test('the migrations produce the Prisma schema', async () => {
  const diffArguments = ['migrate', 'diff', '--from-config-datasource', '--to-schema', 'prisma'];

  const { stdout } = await runPrismaCommand(stack.settings.DATABASE_URL, diffArguments);

  expect(stdout).toContain('No difference detected');
});
