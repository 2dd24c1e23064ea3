/**
 * Helpers for test files that mock read-document.js, because the real reader takes about a second
 * per photo. specimens.test.js covers it.
 */
import { findLatestCheck, startDocumentCapture } from '@stowhood/dev/fixtures/identity.js';
import { generateDocumentNumber } from '@stowhood/dev/specimens/specimens.js';
import { readDocument } from '../../src/identity/reading/read-document.js';
import { createBlankPhoto } from './support.js';

export function buildDocumentFields(overrides) {
  return {
    documentNumber: generateDocumentNumber(),
    fullName: 'JORDAN LEE',
    birthDate: '1990-04-02',
    expiryDate: '2040-04-02',
    ...overrides,
  };
}

/** Uploads both sides of a license that reads as `fields` once the queue runs. */
export async function uploadLicense(member, fields = buildDocumentFields()) {
  readDocument.mockResolvedValue(fields);
  const flow = await startDocumentCapture(member);
  await flow.uploadImage('front', await createBlankPhoto());
  await flow.uploadImage('back', await createBlankPhoto());
  return flow;
}

/** Returns the check in review or rejected. Null `fields` are an unreadable document. */
export async function submitLicense(stack, member, fields) {
  const flow = await uploadLicense(member, fields);
  await stack.runDueWork();
  if (fields === null) await flow.post('/skip-reading');
  await flow.uploadImage('selfie', await createBlankPhoto());
  return findLatestCheck(stack, member);
}
