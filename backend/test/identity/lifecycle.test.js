import { findLatestCheck } from '@stowhood/dev/fixtures/identity.js';
import { createMember, createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { confirmContact } from '@stowhood/dev/fixtures/verification.js';
import sharp from 'sharp';
import { IdentityErasureService } from '../../src/identity/identity-erasure.service.js';
import { readDocument } from '../../src/identity/reading/read-document.js';
import { ReadingQueueService } from '../../src/identity/reading/reading-queue.service.js';
import { setUpTestStack } from '../support/test-stack.js';
import { buildDocumentFields, submitLicense, uploadLicense } from './stubbed-reading.js';
import { createBlankPhoto, getVerificationStatus, readStoredFiles } from './support.js';

jest.mock('../../src/identity/reading/read-document.js');

const SELFIE_STATE = { step: 'capture', imageKind: 'selfie' };

const stack = setUpTestStack();
let member;

beforeEach(async () => {
  member = await createMember(stack, { idVerified: false });
});

async function advanceTime(duration) {
  stack.clock.advanceTime(duration);
  await stack.runDueWork();
}

async function getFlowState(flow) {
  return (await flow.get('/state')).body;
}

describe('a reading', () => {
  function dropQueuedJobs() {
    return stack.prisma.$executeRaw`
      SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`;
  }

  test('that fails can be repeated with a new photo', async () => {
    const flow = await uploadLicense(member, null);
    await stack.runDueWork();
    expect(await getFlowState(flow)).toEqual({ step: 'unreadable', imageKind: 'back' });

    readDocument.mockResolvedValue(buildDocumentFields());
    await flow.uploadImage('back', await createBlankPhoto());
    await stack.runDueWork();

    expect(await getFlowState(flow)).toEqual(SELFIE_STATE);
  });

  test('that fails can be sent for review anyway', async () => {
    expect((await submitLicense(stack, member, null)).status).toBe('in_review');
  });

  test('is discarded when the member chose another document meanwhile', async () => {
    const flow = await uploadLicense(member);
    readDocument.mockImplementation(async () => {
      await flow.post('/document-type', { documentType: 'passport' });
      return buildDocumentFields({ expiryDate: '2020-01-01' });
    });

    await stack.runDueWork();

    expect(await getFlowState(flow)).toEqual({ step: 'capture', imageKind: 'photo_page' });
  });

  test('whose job was lost with its worker is finished by the sweep', async () => {
    const flow = await uploadLicense(member);
    await dropQueuedJobs();

    await advanceTime({ minutes: 1 });

    expect(await getFlowState(flow)).toEqual(SELFIE_STATE);
  });

  test('that is lost is retried once by overlapping sweeps', async () => {
    await uploadLicense(member);
    await dropQueuedJobs();
    stack.clock.advanceTime({ minutes: 1 });
    const readingQueue = stack.app.get(ReadingQueueService);

    await Promise.all([readingQueue.retryLostReadings(), readingQueue.retryLostReadings()]);

    expect((await findLatestCheck(stack, member)).readingAttemptCount).toBe(2);
  });

  test('that is lost for the third time counts as unreadable', async () => {
    const flow = await uploadLicense(member);
    await dropQueuedJobs();
    await stack.prisma.identityCheck.updateMany({
      where: { userId: member.id },
      data: { readingAttemptCount: 3 },
    });

    await advanceTime({ minutes: 1 });

    expect((await getFlowState(flow)).step).toBe('unreadable');
  });
});

describe('a new check', () => {
  test('is refused while one is in review', async () => {
    await submitLicense(stack, member);

    expect((await member.api.post('/verification/start')).body.code).toBe('already_in_review');
  });

  test('is refused for a day after 3 rejections', async () => {
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
      await submitLicense(stack, member, buildDocumentFields({ expiryDate: '2020-01-01' }));
    }

    stack.clock.advanceTime({ hours: 23, minutes: 59 });
    const refused = await member.api.post('/verification/start');
    stack.clock.advanceTime({ minutes: 1 });
    const accepted = await member.api.post('/verification/start');

    expect([refused.status, accepted.status]).toEqual([429, 201]);
  });
});

describe('what a check stores', () => {
  test('has no readable image on disk', async () => {
    const files = readStoredFiles(stack, await submitLicense(stack, member));

    const results = await Promise.allSettled(files.map((bytes) => sharp(bytes).metadata()));

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  });

  test('has no field of the document in plain text', async () => {
    const fields = buildDocumentFields();

    const check = await submitLicense(stack, member, fields);

    const storedText = JSON.stringify(check) + Buffer.from(check.encryptedFields);
    expect(Object.values(fields).filter((value) => storedText.includes(value))).toEqual([]);
  });

  test('is deleted 30 days after the decision, and not before', async () => {
    const check = await submitLicense(
      stack,
      member,
      buildDocumentFields({ expiryDate: '2020-01-01' }),
    );

    await advanceTime({ days: 29, hours: 23, minutes: 59 });
    expect(readStoredFiles(stack, check)).toHaveLength(2);
    await advanceTime({ minutes: 1 });

    expect(readStoredFiles(stack, check)).toHaveLength(0);
    expect((await findLatestCheck(stack, member)).encryptedFields).toBeNull();
  });

  test('is kept for as long as it waits for review', async () => {
    const check = await submitLicense(stack, member);

    await advanceTime({ days: 45 });

    expect(readStoredFiles(stack, check)).toHaveLength(3);
  });

  test('is deleted when the check is abandoned', async () => {
    await uploadLicense(member);

    await advanceTime({ minutes: 30 });

    expect(readStoredFiles(stack, await findLatestCheck(stack, member))).toHaveLength(0);
  });

  test('is deleted when the member chooses another document', async () => {
    const flow = await uploadLicense(member);

    await flow.post('/document-type', { documentType: 'passport' });

    expect(readStoredFiles(stack, await findLatestCheck(stack, member))).toHaveLength(0);
  });
});

describe('erasing a member', () => {
  let fields;
  let check;
  let newMember;

  beforeEach(async () => {
    fields = buildDocumentFields();
    check = await submitLicense(stack, member, fields);
    newMember = await createUnverifiedMember(stack);
  });

  function eraseMember(status) {
    return stack.prisma.$transaction(async (transaction) => {
      await stack.app
        .get(IdentityErasureService)
        .eraseIdentityData(transaction, { ...member, status });
      await transaction.user.update({
        where: { id: member.id },
        data: { status: 'deleted', phone: null },
      });
    });
  }

  test('deletes their images, fields and document hash', async () => {
    await eraseMember('active');
    await stack.runDueWork();

    expect(readStoredFiles(stack, check)).toHaveLength(0);
    expect(await findLatestCheck(stack, member)).toMatchObject({
      documentHash: null,
      encryptedFields: null,
    });
  });

  test('in good standing frees their number', async () => {
    await eraseMember('active');

    expect((await confirmContact(stack, newMember, 'phone', member.phone)).status).toBe(200);
  });

  test('who is suspended bans their number from sign-in', async () => {
    const { phone } = member;
    await eraseMember('suspended');
    await stack.api.post('/auth/code', { phone });

    const { body } = await stack.api.post('/auth/session', {
      phone,
      code: stack.inbox.findLatestCode(phone),
    });

    expect(body.code).toBe('phone_banned');
  });

  test('who is suspended bans their number from the phone check', async () => {
    await eraseMember('suspended');

    const { body } = await confirmContact(stack, newMember, 'phone', member.phone);

    expect(body.code).toBe('phone_banned');
  });

  test('who is suspended bans their document', async () => {
    await eraseMember('suspended');

    await submitLicense(stack, newMember, fields);

    expect((await getVerificationStatus(newMember)).rejectionReason).toMatch(/can’t accept/);
  });
});
