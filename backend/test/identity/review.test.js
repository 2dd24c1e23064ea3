import { approveWaitingChecks, findLatestCheck } from '@stowhood/dev/fixtures/identity.js';
import { createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { setUpTestStack } from '../support/test-stack.js';
import { buildDocumentFields, submitLicense, uploadLicense } from './stubbed-reading.js';
import { getVerificationStatus } from './support.js';

jest.mock('../../src/identity/reading/read-document.js');

const stack = setUpTestStack();
let member;
let staff;

beforeEach(async () => {
  member = await createUnverifiedMember(stack);
  staff = await createStaff(stack);
});

function buildPath(check, suffix = '') {
  return `/staff/identity-checks/${check.id}${suffix}`;
}

async function viewCase(check) {
  return (await staff.api.get(buildPath(check))).body;
}

function approveCheck(check, body) {
  return staff.api.post(buildPath(check, '/approve'), body);
}

async function listAuditActions(check) {
  const entries = await stack.prisma.auditEntry.findMany({
    where: { targetId: check.id, staffId: staff.id },
    orderBy: { id: 'asc' },
  });
  return entries.map(({ action }) => action);
}

async function submitAsOtherMember(fields) {
  return submitLicense(stack, await createUnverifiedMember(stack), fields);
}

describe('a waiting check', () => {
  let fields;
  let check;

  beforeEach(async () => {
    fields = buildDocumentFields();
    check = await submitLicense(stack, member, fields);
  });

  test('is queued before a later one', async () => {
    stack.clock.advanceTime({ minutes: 1 });
    const laterCheck = await submitAsOtherMember();

    const { body } = await staff.api.get('/staff/identity-checks');

    expect(body.items.slice(-2).map(({ id }) => id)).toEqual([check.id, laterCheck.id]);
  });

  test('shows the fields that were read, without the document number', async () => {
    const { fullName, birthDate, expiryDate } = fields;

    expect((await viewCase(check)).fields).toEqual({ fullName, birthDate, expiryDate });
  });

  test('can be neither seen nor approved with its member’s token', async () => {
    const image = await member.api.get(buildPath(check, '/images/front'));
    const approval = await member.api.post(buildPath(check, '/approve'), fields);

    expect([image.status, approval.status]).toEqual([401, 401]);
  });

  test('grants the badge when staff approve it', async () => {
    await approveCheck(check, fields);

    expect((await member.api.get('/me')).body.idVerified).toBe(true);
  });

  test('cannot be approved without the number that is printed on the document', async () => {
    const { body } = await approveCheck(check, { ...fields, documentNumber: undefined });

    expect(Object.keys(body.fields)).toEqual(['documentNumber']);
  });

  test('keeps its document hash when staff mistype the number', async () => {
    const { body } = await approveCheck(check, { ...fields, documentNumber: 'X0000' });

    expect(body.code).toBe('document_mismatch');
    expect(await findLatestCheck(stack, member)).toEqual(check);
  });

  test('keeps its document hash when the development shortcut approves it', async () => {
    await approveWaitingChecks(stack, staff);

    expect(await findLatestCheck(stack, member)).toMatchObject({
      status: 'verified',
      documentHash: check.documentHash,
    });
  });

  test('tells the member the reason when staff reject it', async () => {
    await staff.api.post(buildPath(check, '/reject'), {
      reason: 'face_mismatch',
      note: 'Take off the hat.',
    });

    expect(await getVerificationStatus(member)).toMatchObject({
      idStatus: 'rejected',
      rejectionReason: 'We couldn’t match your selfie to the photo on your ID. Take off the hat.',
    });
  });

  test('is decided once when two staff members act in parallel', async () => {
    const colleague = await createStaff(stack);

    const responses = await Promise.all([
      approveCheck(check, fields),
      colleague.api.post(buildPath(check, '/reject'), { reason: 'unclear_photos' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('has each view and its decision in the audit log', async () => {
    await viewCase(check);
    await staff.api.get(buildPath(check, '/images/selfie'));
    await approveCheck(check, fields);

    expect(await listAuditActions(check)).toEqual([
      'view_identity_check',
      'view_identity_image',
      'approve_identity_check',
    ]);
  });

  test('serves no image 30 days after its approval', async () => {
    await approveCheck(check, fields);
    stack.clock.advanceTime({ days: 30 });
    await stack.runDueWork();
    const { api } = await createStaff(stack);

    expect((await api.get(buildPath(check, '/images/front'))).status).toBe(404);
  });

  test('names another account that uses its document', async () => {
    const { userId } = await submitAsOtherMember(fields);

    expect(await viewCase(check)).toMatchObject({
      flags: ['duplicate_document'],
      otherHolders: [{ id: userId }],
    });
  });

  test('with a shared document is approved only when staff accept that', async () => {
    await submitAsOtherMember(fields);

    const refused = await approveCheck(check, fields);
    const accepted = await approveCheck(check, { ...fields, acceptDuplicate: true });

    expect([refused.body.code, accepted.status]).toEqual(['duplicate_document', 204]);
  });
});

describe('a misread document', () => {
  let printedFields;
  let check;

  beforeEach(async () => {
    printedFields = buildDocumentFields();
    check = await submitLicense(stack, member, buildDocumentFields({ fullName: 'JOROAN LEE' }));
  });

  function approveWithCorrection() {
    return approveCheck(check, { ...printedFields, acceptMismatch: true });
  }

  test('is approved with the name that staff corrected', async () => {
    await approveWithCorrection();

    expect(await viewCase(check)).toMatchObject({
      status: 'verified',
      fields: { fullName: 'JORDAN LEE' },
    });
  });

  test('has its correction in the audit log', async () => {
    await approveWithCorrection();

    expect(await listAuditActions(check)).toContain('transcribe_identity_check');
  });

  test('stays in review and names the account that uses the corrected number', async () => {
    const { userId } = await submitAsOtherMember(printedFields);

    await approveWithCorrection();

    expect(await viewCase(check)).toMatchObject({
      status: 'in_review',
      otherHolders: [{ id: userId }],
    });
  });

  test('cannot be approved when the corrected number is banned', async () => {
    const { documentHash } = await submitAsOtherMember(printedFields);
    await stack.prisma.bannedIdentifier.create({
      data: { hash: documentHash, createdAt: stack.clock.now() },
    });

    expect((await approveWithCorrection()).body.code).toBe('document_not_accepted');
  });
});

describe('an unreadable document', () => {
  let check;

  beforeEach(async () => {
    check = await submitLicense(stack, member, null);
  });

  test('is approved with the details that staff type', async () => {
    expect((await approveCheck(check, buildDocumentFields())).status).toBe(204);
  });

  test('cannot be approved when the typed expiry date has passed', async () => {
    const { body } = await approveCheck(check, buildDocumentFields({ expiryDate: '2020-01-01' }));

    expect(body.code).toBe('document_expired');
  });

  test('is found to be a duplicate however its number is typed', async () => {
    await submitAsOtherMember(buildDocumentFields({ documentNumber: 'L12345678' }));

    const { body } = await approveCheck(
      check,
      buildDocumentFields({ documentNumber: 'l123-456 78' }),
    );

    expect(body.code).toBe('duplicate_document');
  });

  test('is approved by the development shortcut', async () => {
    await approveWaitingChecks(stack, staff);

    expect((await getVerificationStatus(member)).idStatus).toBe('verified');
  });
});

test('a name that differs from the profile is flagged', async () => {
  const check = await submitLicense(
    stack,
    member,
    buildDocumentFields({ fullName: 'ALEX SAMPLE' }),
  );

  expect((await viewCase(check)).flags).toEqual(['name_mismatch']);
});

test('staff cannot see photos that were not sent for review', async () => {
  await uploadLicense(member);
  const check = await findLatestCheck(stack, member);

  expect((await staff.api.get(buildPath(check, '/images/front'))).status).toBe(404);
});
