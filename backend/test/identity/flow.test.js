import { createApiClient } from '@stowhood/dev/fixtures/api-client.js';
import { openIdentityFlow, startDocumentCapture } from '@stowhood/dev/fixtures/identity.js';
import { createMember, createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { createPlainImage } from '@stowhood/dev/fixtures/photos.js';
import { setUpTestStack } from '../support/test-stack.js';
import { createBlankPhoto, getVerificationStatus } from './support.js';

const stack = setUpTestStack();
let member;

beforeEach(async () => {
  member = await createUnverifiedMember(stack);
});

describe('starting a check', () => {
  test('puts it in progress', async () => {
    await member.api.post('/verification/start');

    expect((await getVerificationStatus(member)).idStatus).toBe('in_progress');
  });

  test('is refused to a verified member', async () => {
    const { api } = await createMember(stack);

    expect((await api.post('/verification/start')).body.code).toBe('already_verified');
  });

  test('is refused to a suspended member', async () => {
    const { api } = await createUnverifiedMember(stack, { status: 'suspended' });

    expect((await api.post('/verification/start')).body.code).toBe('account_suspended');
  });

  test('ends the previous link', async () => {
    const flow = await openIdentityFlow(member);

    await member.api.post('/verification/start');

    expect((await flow.post('/consent')).status).toBe(404);
  });
});

describe('a link', () => {
  test('can be reloaded in the browser that opened it', async () => {
    const flow = await openIdentityFlow(member);

    expect((await flow.get('')).status).toBe(200);
  });

  test('tells a second browser that it was used', async () => {
    const flow = await openIdentityFlow(member);

    const { status, body } = await createApiClient(flow.url).get('');

    expect(status).toBe(410);
    expect(body).toContain('This link was already used');
  });

  test('is useless with another member’s token and cookie', async () => {
    const flow = await openIdentityFlow(member);
    const otherMember = await createUnverifiedMember(stack);
    const { cookieHeaders } = await openIdentityFlow(otherMember);

    const { status } = await createApiClient(flow.url, otherMember.token).post(
      '/consent',
      {},
      cookieHeaders,
    );

    expect(status).toBe(404);
  });

  test('expires after 30 minutes', async () => {
    const flow = await openIdentityFlow(member);
    stack.clock.advanceTime({ minutes: 30 });

    expect((await flow.get('')).body).toContain('This link has expired');
  });

  test('costs no attempt when it expires', async () => {
    await openIdentityFlow(member);
    stack.clock.advanceTime({ minutes: 30 });

    expect(await getVerificationStatus(member)).toMatchObject({
      idStatus: 'not_started',
      remainingAttempts: 3,
    });
  });
});

describe('an upload', () => {
  test('is refused before consent', async () => {
    const flow = await openIdentityFlow(member);

    expect((await flow.uploadImage('front', await createBlankPhoto())).status).toBe(409);
  });

  test('of a selfie cannot skip the document', async () => {
    const flow = await startDocumentCapture(member);

    expect((await flow.uploadImage('selfie', await createBlankPhoto())).status).toBe(409);
  });

  test.each([
    ['is no image', () => Buffer.from('%PDF-1.7'), /isn’t a photo/],
    ['is over 10 MB', () => Buffer.alloc(10 * 1024 * 1024 + 1), /over 10 MB/],
    [
      'has too many pixels',
      () => createPlainImage({ width: 8100, height: 8100 }).jpeg().toBuffer(),
      /megapixels/,
    ],
    [
      'is a thin strip',
      () => createPlainImage({ width: 30_000, height: 2 }).png().toBuffer(),
      /too narrow/,
    ],
  ])('that %s is refused, and the check goes on', async (_name, createBytes, expectedMessage) => {
    const flow = await startDocumentCapture(member);

    const refused = await flow.uploadImage('front', await createBytes());
    const accepted = await flow.uploadImage('front', await createBlankPhoto());

    expect(refused.body.message).toMatch(expectedMessage);
    expect(accepted.body).toEqual({ step: 'capture', imageKind: 'back' });
  });
});
