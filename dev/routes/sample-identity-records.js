import { requireSuccess } from '../fixtures/api-client.js';
import { findLatestCheck, openIdentityFlow, startDocumentCapture } from '../fixtures/identity.js';
import { createMember } from '../fixtures/members.js';
import { createPlainImage } from '../fixtures/photos.js';

export const DOCUMENT_FIELDS = {
  fullName: 'Jordan Lee',
  documentNumber: 'X12345678',
  birthDate: '1990-04-02',
  expiryDate: '2040-04-02',
};

/** Creates ID checks at each stage, without running the slow document reader. */
export async function createIdentityRecords(stack, { agent }) {
  const imageBytes = await createPlainImage({ width: 320, height: 240 }).jpeg().toBuffer();

  const createApplicant = () => createMember(stack, { idVerified: false });

  async function startFlow() {
    const applicant = await createApplicant();
    return { applicant, ...(await startDocumentCapture(applicant, 'passport')) };
  }

  async function uploadUnreadableDocument() {
    const flow = await startFlow();
    await requireSuccess(flow.uploadImage('photo_page', imageBytes));
    await stack.prisma.identityCheck.updateMany({
      where: { userId: flow.applicant.id },
      data: { readingStatus: 'unreadable', readingRetryAt: null },
    });
    return flow;
  }

  async function submitUnreadableCheck() {
    const flow = await uploadUnreadableDocument();
    await requireSuccess(flow.post('/skip-reading'));
    await requireSuccess(flow.uploadImage('selfie', imageBytes));
    return findLatestCheck(stack, flow.applicant);
  }

  const verifiedCheck = await submitUnreadableCheck();
  await requireSuccess(
    agent.api.post(`/staff/identity-checks/${verifiedCheck.id}/approve`, DOCUMENT_FIELDS),
  );
  return {
    imageBytes,
    verifiedCheck,
    identityCheck: await submitUnreadableCheck(),
    unconsentedFlow: await openIdentityFlow(await createApplicant()),
    identityFlow: await startFlow(),
    unreadableFlow: await uploadUnreadableDocument(),
  };
}
