import { REPORT_REASONS } from '@stowhood/domain/report-rules';
import { buildBookingRequest } from '../fixtures/bookings.js';
import { GARAGE_FIELDS } from '../fixtures/listings.js';
import { CREDENTIAL_EXAMPLES } from './credential-examples.js';
import { listPathParameterNames } from './list-routes.js';
import { DOCUMENT_FIELDS } from './sample-identity-records.js';

/** The sample record that the path parameter after each segment names, unless an example says. */
const RECORD_NAMES_BY_SEGMENT = {
  bookings: 'activeBooking',
  claims: 'claim',
  conversations: 'conversation',
  handovers: 'handover',
  'identity-checks': 'identityCheck',
  listings: 'requestedListing',
  members: 'host',
  messages: 'message',
  notifications: 'notification',
  'payment-methods': 'card',
  payments: 'payment',
  payouts: 'failedPayout',
  reports: 'report',
  'saved-spaces': 'rentedListing',
  sessions: 'session',
  team: 'agent',
  users: 'host',
};

const REASON = { reason: 'Checked with both sides.' };
const POINT = { lat: 41.9, lng: -87.7 };
const SEARCH_QUERY = { bbox: '-87.8,41.8,-87.6,42', ...POINT, itemType: 'vehicle' };
const LISTING_FIELDS = {
  ...GARAGE_FIELDS,
  accessType: 'scheduled',
  accessHours: [{ day: 1, opensAt: '08:00', closesAt: '18:00' }],
  accessInstructions: 'Ring twice.',
};

const withBody = (body) => () => ({ body });
const withQuery = (query) => () => ({ query });
const withRecord = (name, body) => (records) => ({ params: { id: records[name].id }, body });

const EXAMPLES = {
  ...CREDENTIAL_EXAMPLES,
  'GET /open': withQuery({ path: 'earnings' }),
  'PATCH /me': withBody({ city: 'Evanston, IL' }),
  'POST /photos': ({ imageBytes }) => ({ form: { purpose: 'item', file: new Blob([imageBytes]) } }),
  'PATCH /notifications/preferences': withBody({ topic: 'reviews', email: false }),
  'POST /reports': ({ message }) => ({
    body: { targetType: 'message', targetId: message.id, reason: REPORT_REASONS.message[0] },
  }),

  'GET /geocode': withQuery({ q: 'Chicago', ...POINT }),
  'GET /listings': withQuery(SEARCH_QUERY),
  'GET /search/summary': withQuery(SEARCH_QUERY),
  'GET /search/suggestions': withQuery({ ...SEARCH_QUERY, bbox: '-88.2,41.8,-88,42' }),
  'GET /price-suggestion': withQuery({ ...POINT, spaceType: 'garage', areaSqFt: 200 }),
  'POST /listings': withBody(LISTING_FIELDS),
  'PATCH /listings/{id}': withBody(LISTING_FIELDS),
  'POST /listings/{id}/publish': withRecord('draftListing'),

  'POST /conversations': ({ vacatedListing }) => ({ body: { listingId: vacatedListing.id } }),
  'POST /conversations/{id}/messages': withBody({ clientId: crypto.randomUUID(), body: 'Hello!' }),
  'PUT /messages/{id}/reaction': withBody({ emoji: '🔥' }),

  'POST /bookings': async ({ host, vacatedListing }) => ({
    body: await buildBookingRequest(host, vacatedListing),
  }),
  'GET /bookings/{id}': withRecord('requestedBooking'),
  'POST /bookings/{id}/approve': withRecord('requestedBooking'),
  'POST /bookings/{id}/decline': withRecord('requestedBooking'),
  'POST /bookings/{id}/cancel': withRecord('requestedBooking'),
  'POST /bookings/{id}/pay': withRecord('pastDueBooking'),
  'POST /bookings/{id}/handovers': withRecord('pastDueBooking', { kind: 'move_in', note: 'Dry.' }),
  'POST /bookings/{id}/reviews': withRecord('completedBooking', { stars: 5 }),
  'POST /claims': ({ activeBooking, host }, { caller }) => ({
    body: {
      bookingId: activeBooking.id,
      kind: caller.id === host.id ? 'host_guarantee' : 'renter_protection',
      description: 'A shelf fell and broke the window and two boxes.',
      amountCents: 20_000,
    },
  }),
  'POST /claims/{id}/answers': withBody({ text: 'The boxes stood by the door.' }),

  'GET /staff/identity-checks/{id}/images/{kind}': () => ({ params: { kind: 'selfie' } }),
  'POST /staff/identity-checks/{id}/approve': withBody({
    ...DOCUMENT_FIELDS,
    acceptDuplicate: true,
  }),
  'POST /staff/identity-checks/{id}/reject': withBody({ reason: 'unclear_photos' }),
  'POST /staff/reports/{id}/close': withBody({ ...REASON, outcome: 'no_violation' }),
  'POST /staff/claims/{id}/questions': withBody({ question: 'Where did the boxes stand?' }),
  'POST /staff/claims/{id}/approve': withBody({ ...REASON, amountCents: 10_000 }),
  'POST /staff/claims/{id}/deny': withBody(REASON),
  'POST /staff/members/{id}/notes': withBody({ text: 'Prefers e-mail.' }),
  'POST /staff/members/{id}/suspend': withBody(REASON),
  'POST /staff/members/{id}/reinstate': withRecord('suspendedMember', REASON),
  'POST /staff/listings/{id}/take-down': withBody(REASON),
  'POST /staff/listings/{id}/restore': withRecord('takenDownListing', REASON),
  'POST /staff/payouts/{id}/retry': withBody(REASON),
  'POST /staff/payments/{id}/refund': withBody(REASON),
  'POST /staff/team': withBody({ ...REASON, email: 'kim@example.com', name: 'Kim', role: 'agent' }),
  'POST /staff/team/{id}/access': withBody({ ...REASON, role: 'admin' }),
  'POST /staff/team/{id}/authenticator': withBody(REASON),
};

/**
 * Resolves to `{ params, query?, body?, form?, headers? }` for a request that succeeds if `caller`
 * is allowed to make it. It may change the database, for instance by requesting a code.
 */
export async function buildExampleRequest(stack, records, route, caller) {
  const example = (await EXAMPLES[route.name]?.(records, { stack, caller })) ?? {};
  const segments = route.path.split('/');
  const parameterEntries = listPathParameterNames(route).map((name) => {
    const previousSegment = segments[segments.indexOf(`{${name}}`) - 1];
    const value = example.params?.[name] ?? records[RECORD_NAMES_BY_SEGMENT[previousSegment]]?.id;
    if (!value) throw new Error(`The example of ${route.name} has no path parameter "${name}"`);
    return [name, value];
  });
  return { ...example, params: Object.fromEntries(parameterEntries) };
}
