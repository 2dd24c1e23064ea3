/** What people do on a new deployment, through its public HTTP interface only. */
import { expect } from '@playwright/test';
import { createApiClient, requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { startDocumentCapture } from '@stowhood/dev/fixtures/identity.js';
import { generateEmail, generatePhone } from '@stowhood/dev/fixtures/members.js';
import { generateTotp } from '@stowhood/dev/fixtures/staff.js';
import { confirmContact } from '@stowhood/dev/fixtures/verification.js';
import { createHolder, renderSpecimenImage } from '@stowhood/dev/specimens/specimens.js';

export async function enrollAdmin(deployment) {
  const email = generateEmail();
  const { stdout } = await deployment.runScript('staff:add', [email, 'Sam Okafor', 'admin']);
  const [, totpSecret] = stdout.match(/Setup key: (\w+)/);

  const api = createApiClient(deployment.apiUrl);
  await requireSuccess(api.post('/staff/auth/code', { email }));
  const challenge = await requireSuccess(
    api.post('/staff/auth/challenge', { email, code: deployment.inbox.findLatestCode(email) }),
  );
  const code = generateTotp(deployment, { totpSecret });
  const { token } = await requireSuccess(api.post('/staff/auth/session', { ...challenge, code }));
  return { email, token, totpSecret, api: createApiClient(deployment.apiUrl, token) };
}

/** Signs up by e-mail, verifies a phone number and submits an ID for review. */
export async function signUpMember(deployment, displayName) {
  const [email, phone] = [generateEmail(), generatePhone()];
  const anonymousApi = createApiClient(deployment.apiUrl);
  await requireSuccess(anonymousApi.post('/auth/code', { email }));
  const { token } = await requireSuccess(
    anonymousApi.post('/auth/session', { email, code: deployment.inbox.findLatestCode(email) }),
  );

  const member = { email, phone, token, api: createApiClient(deployment.apiUrl, token) };
  const profile = { displayName, city: 'Chicago, IL', acceptTerms: true };
  await requireSuccess(member.api.patch('/me', profile));
  await requireSuccess(confirmContact(deployment, member, 'phone', phone));
  await submitLicense(member, displayName);
  return member;
}

async function submitLicense(member, displayName) {
  const [givenName, familyName] = displayName.toUpperCase().split(' ');
  const holder = createHolder('good', new Date(), { givenName, familyName });
  const flow = await startDocumentCapture(member);
  const uploadImage = async (kind) =>
    requireSuccess(flow.uploadImage(kind, await renderSpecimenImage('good', kind, holder)));

  await uploadImage('front');
  await uploadImage('back');
  await expect.poll(async () => (await flow.get('/state')).body.step).not.toBe('reading');
  await uploadImage('selfie');
}

/** Opens the gateway's hosted page from the route at `path`, and submits it. */
export async function completeGatewaySetup({ sandbox }, member, path) {
  const { url } = await requireSuccess(member.api.post(path));
  await sandbox.completeSetup(url.split('/').at(-1), { behavior: 'succeeds' });
}
