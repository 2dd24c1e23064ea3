/** Example requests for the routes that take a one-time code, a signed link or a browser cookie. */
import { generateTotp } from '../fixtures/staff.js';

const NEW_EMAIL = 'new.address@example.com';
const NEW_PHONE = '+13125550142';

/** Asks for a code at `path` as the caller, and resolves to the last one that `to` received. */
async function requestCode({ stack, caller }, path, to, body) {
  await caller.api.post(path, body);
  return stack.inbox.findLatestCode(to);
}

async function buildEmailCodeBody(context, path, email) {
  return { email, code: await requestCode(context, path, email, { email }) };
}

function buildFlowRequest({ url, cookieHeaders }, fields) {
  return { params: { token: url.split('/').at(-1) }, headers: cookieHeaders, ...fields };
}

async function buildSetupReturn({ prisma }, member, path) {
  await member.api.post(path);
  const { id } = await prisma.gatewaySetup.findFirstOrThrow({ where: { userId: member.id } });
  return { params: { id } };
}

export const CREDENTIAL_EXAMPLES = {
  'POST /auth/code': () => ({ body: { email: NEW_EMAIL } }),
  'POST /auth/session': async (_records, context) => ({
    body: await buildEmailCodeBody(context, '/auth/code', NEW_EMAIL),
  }),
  'POST /auth/step-up/confirm': async (_records, context) => ({
    body: { code: await requestCode(context, '/auth/step-up', context.caller.email) },
  }),

  'POST /staff/auth/code': () => ({ body: { email: NEW_EMAIL } }),
  'POST /staff/auth/challenge': async ({ agent }, context) => ({
    body: await buildEmailCodeBody(context, '/staff/auth/code', agent.email),
  }),
  'POST /staff/auth/session': async ({ admin }, context) => {
    const codeBody = await buildEmailCodeBody(context, '/staff/auth/code', admin.email);
    const { body } = await context.caller.api.post('/staff/auth/challenge', codeBody);
    return { body: { ...body, code: generateTotp(context.stack, admin) } };
  },

  'POST /verification/phone': () => ({ body: { phone: NEW_PHONE } }),
  'POST /verification/phone/confirm': async (_records, context) => {
    const code = await requestCode(context, '/verification/phone', NEW_PHONE, { phone: NEW_PHONE });
    return { body: { code } };
  },
  'POST /verification/email': () => ({ body: { email: NEW_EMAIL } }),
  'POST /verification/email/confirm': async (_records, context) => {
    const code = await requestCode(context, '/verification/email', NEW_EMAIL, { email: NEW_EMAIL });
    return { body: { code } };
  },
  'POST /verification/start': async (_records, { stack, caller }) => {
    await stack.prisma.user.updateMany({ where: { id: caller.id }, data: { idVerified: false } });
  },

  'GET /identity/{token}': ({ identityFlow }) => buildFlowRequest(identityFlow),
  'GET /identity/{token}/state': ({ identityFlow }) => buildFlowRequest(identityFlow),
  'POST /identity/{token}/consent': ({ unconsentedFlow }) => buildFlowRequest(unconsentedFlow),
  'POST /identity/{token}/document-type': ({ identityFlow }) =>
    buildFlowRequest(identityFlow, { body: { documentType: 'license' } }),
  'POST /identity/{token}/images': ({ identityFlow, imageBytes }) =>
    buildFlowRequest(identityFlow, { form: { kind: 'photo_page', file: new Blob([imageBytes]) } }),
  'POST /identity/{token}/skip-reading': ({ unreadableFlow }) => buildFlowRequest(unreadableFlow),

  'GET /photos/{id}/{variant}': ({ photo }) => {
    const { pathname, searchParams } = new URL(photo.url);
    const params = { id: photo.id, variant: pathname.split('/').at(-1) };
    return { params, query: Object.fromEntries(searchParams) };
  },
  'GET /payment-methods/setup/{id}/return': ({ member }, { stack }) =>
    buildSetupReturn(stack, member, '/payment-methods/setup'),
  'GET /payouts/onboarding/{id}/return': ({ member }, { stack }) =>
    buildSetupReturn(stack, member, '/payouts/onboarding'),
  'POST /gateway/events': ({ payment }, { stack }) => ({
    signingSecret: stack.settings.GATEWAY_EVENT_SECRET,
    body: {
      id: 'event-1',
      type: 'charge.charged_back',
      objectId: payment.providerRef,
      idempotencyKey: payment.id,
      amountCents: payment.amountCents,
    },
  }),
};
