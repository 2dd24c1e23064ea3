import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_RESEND_SECONDS } from '@stowhood/domain/account';
import { HttpError } from './HttpError';

const NEW_PROFILE = {
  displayName: '',
  city: '',
  termsAcceptedAt: null,
  hasAcceptedCurrentTerms: false,
};
const SMS_COUNTRIES = [
  { code: 'GB', name: 'United Kingdom', callingCode: '44', exampleNumber: '07400 123456' },
  { code: 'MX', name: 'Mexico', callingCode: '52', exampleNumber: '222 123 4567' },
];
const PLACES = [{ label: 'Chicago, IL', lat: 41.85, lng: -87.65, precision: 'town' }];

export const accountRoutes = {
  'GET /health': () => ({ status: 'ok' }),

  'GET /sms-countries': () => ({ items: SMS_COUNTRIES }),

  'POST /auth/code': ({ api, body }) => {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    api.codesByDestination.set(body.email ?? body.phone, code);
    return { resendAfterSeconds: CODE_RESEND_SECONDS };
  },

  'POST /auth/session': ({ api, body: { email, phone, code } }) => {
    const destination = email ?? phone;
    if (api.codesByDestination.get(destination) !== code) {
      throw new HttpError(422, { fields: { code: 'That code isn’t right.' } });
    }
    api.codesByDestination.delete(destination);
    const user =
      api.tables.users.find((row) => [row.email, row.phone].includes(destination)) ??
      api.createUser({ email, phone, ...NEW_PROFILE });
    return { token: api.createToken(user), user };
  },

  'DELETE /auth/session': ({ api, token }) => {
    api.usersByToken.delete(token);
  },

  'GET /me': ({ user }) => user,

  'PATCH /me': ({ user, body: { acceptTerms, ...profile } }) => {
    const terms = acceptTerms && {
      termsAcceptedAt: new Date().toISOString(),
      hasAcceptedCurrentTerms: true,
    };
    return Object.assign(user, profile, terms);
  },

  'GET /geocode': ({ query }) => ({
    items: PLACES.filter(({ label }) => label.startsWith(query.q)),
  }),
};
