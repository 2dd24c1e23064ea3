/**
 * Who may make the example request of each route. The host and the renter are the parties to the
 * sample records; `member` is signed in and unrelated to them; `anonymous` has no session.
 */
const HOST = ['host', 'suspendedHost'];
const RENTER = ['renter', 'suspendedRenter'];
const PARTIES = [...HOST, ...RENTER];
const MEMBERS = [...PARTIES, 'member'];
const UNSUSPENDED_PARTIES = ['host', 'renter'];
const UNSUSPENDED_MEMBERS = [...UNSUSPENDED_PARTIES, 'member'];
const ADMIN = ['admin'];
const STAFF = [...ADMIN, 'agent'];
const ALL_CALLERS = ['anonymous', ...MEMBERS, ...STAFF];

export const CALLER_GROUPS = { HOST, RENTER, PARTIES, STAFF, ALL_CALLERS };

export const ALLOWED_CALLERS = {
  'GET /health': ALL_CALLERS,
  'GET /health/ready': ALL_CALLERS,
  'GET /open': ALL_CALLERS,
  'GET /privacy': ALL_CALLERS,
  'GET /terms': ALL_CALLERS,
  'GET /support-contact': ALL_CALLERS,
  'GET /sms-countries': ALL_CALLERS,

  // A code, signature or link in the request authorizes these, whatever the session.
  'POST /auth/code': ALL_CALLERS,
  'POST /auth/session': ALL_CALLERS,
  'POST /staff/auth/code': ALL_CALLERS,
  'POST /staff/auth/challenge': ALL_CALLERS,
  'POST /staff/auth/session': ALL_CALLERS,
  'POST /gateway/events': ALL_CALLERS,
  'GET /payment-methods/setup/{id}/return': ALL_CALLERS,
  'GET /payouts/onboarding/{id}/return': ALL_CALLERS,
  'GET /photos/{id}/{variant}': ALL_CALLERS,
  'GET /identity/{token}': ALL_CALLERS,
  'GET /identity/{token}/state': ALL_CALLERS,
  'POST /identity/{token}/consent': ALL_CALLERS,
  'POST /identity/{token}/document-type': ALL_CALLERS,
  'POST /identity/{token}/images': ALL_CALLERS,
  'POST /identity/{token}/skip-reading': ALL_CALLERS,

  // Account
  'DELETE /auth/session': MEMBERS,
  'GET /auth/sessions': MEMBERS,
  'DELETE /auth/sessions': MEMBERS,
  'DELETE /auth/sessions/{id}': RENTER,
  'POST /auth/step-up': MEMBERS,
  'POST /auth/step-up/confirm': MEMBERS,
  'GET /me': MEMBERS,
  'PATCH /me': MEMBERS,
  'GET /me/export': MEMBERS,
  'GET /me/deletion-preview': MEMBERS,
  // The parties have a running rental.
  'DELETE /me': ['member'],
  'POST /photos': MEMBERS,
  'GET /verification/status': MEMBERS,
  'POST /verification/start': UNSUSPENDED_MEMBERS,
  'POST /verification/phone': UNSUSPENDED_MEMBERS,
  'POST /verification/phone/confirm': UNSUSPENDED_MEMBERS,
  'POST /verification/email': MEMBERS,
  'POST /verification/email/confirm': MEMBERS,
  'GET /notifications': MEMBERS,
  'GET /notifications/unread-count': MEMBERS,
  'POST /notifications/read': MEMBERS,
  'POST /notifications/{id}/read': RENTER,
  'GET /notifications/preferences': MEMBERS,
  'PATCH /notifications/preferences': MEMBERS,

  // Other members
  'GET /users/{id}': MEMBERS,
  'GET /users/{id}/listings': MEMBERS,
  'GET /users/{id}/reviews': MEMBERS,
  'GET /users/{id}/block': MEMBERS,
  'POST /users/{id}/block': [...RENTER, 'member'],
  'DELETE /users/{id}/block': MEMBERS,
  'GET /blocks': MEMBERS,
  // The example reports the renter's message.
  'POST /reports': HOST,

  // Search
  'GET /geocode': MEMBERS,
  'GET /listings': MEMBERS,
  'GET /search/summary': MEMBERS,
  'GET /search/suggestions': MEMBERS,
  'GET /price-suggestion': MEMBERS,
  'GET /saved-spaces': MEMBERS,
  'GET /saved-spaces/ids': MEMBERS,
  // Suspending the host hides the listing.
  'PUT /saved-spaces/{listingId}': [...UNSUSPENDED_MEMBERS, 'suspendedRenter'],
  'DELETE /saved-spaces/{listingId}': MEMBERS,

  // Listings
  'GET /me/listings': MEMBERS,
  'POST /listings': MEMBERS,
  'GET /listings/{id}': MEMBERS,
  'GET /listings/{id}/quote': MEMBERS,
  'GET /listings/{id}/reviews': MEMBERS,
  'PATCH /listings/{id}': ['host'],
  'DELETE /listings/{id}': HOST,
  'POST /listings/{id}/duplicate': HOST,
  'POST /listings/{id}/pause': HOST,
  'POST /listings/{id}/publish': ['host'],

  // Conversations
  'GET /conversations': MEMBERS,
  'GET /conversations/unread-count': MEMBERS,
  'POST /conversations': ['renter', 'member'],
  'GET /conversations/{id}': PARTIES,
  'POST /conversations/{id}/read': PARTIES,
  'GET /conversations/{id}/messages': PARTIES,
  'POST /conversations/{id}/messages': UNSUSPENDED_PARTIES,
  'PUT /messages/{id}/reaction': UNSUSPENDED_PARTIES,

  // Bookings
  'GET /protection-plans': ALL_CALLERS,
  'GET /bookings': MEMBERS,
  'POST /bookings': ['renter', 'member'],
  'GET /bookings/{id}': PARTIES,
  'POST /bookings/{id}/approve': ['host'],
  'POST /bookings/{id}/decline': HOST,
  'POST /bookings/{id}/cancel': RENTER,
  'POST /bookings/{id}/end': PARTIES,
  'POST /bookings/{id}/pay': RENTER,
  'POST /bookings/{id}/handovers': PARTIES,
  'POST /bookings/{id}/handovers/{handoverId}/confirm': RENTER,
  'GET /bookings/{id}/reviews': PARTIES,
  'POST /bookings/{id}/reviews': UNSUSPENDED_PARTIES,
  'GET /bookings/{id}/claims': PARTIES,
  'POST /claims': PARTIES,
  'GET /claims/{id}': RENTER,
  'POST /claims/{id}/answers': RENTER,

  // Money
  'GET /payment-methods': MEMBERS,
  'POST /payment-methods/setup': MEMBERS,
  'POST /payment-methods/{id}/default': RENTER,
  'DELETE /payment-methods/{id}': RENTER,
  'GET /payout-account': MEMBERS,
  'POST /payouts/onboarding': MEMBERS,
  'GET /payouts': MEMBERS,
  'GET /earnings': MEMBERS,
  'GET /earnings/csv': MEMBERS,

  // Console
  'DELETE /staff/auth/session': STAFF,
  'GET /staff/overview/queues': STAFF,
  'GET /staff/overview/money': STAFF,
  'GET /staff/identity-checks': STAFF,
  'GET /staff/identity-checks/{id}': STAFF,
  'GET /staff/identity-checks/{id}/images/{kind}': STAFF,
  'POST /staff/identity-checks/{id}/approve': STAFF,
  'POST /staff/identity-checks/{id}/reject': STAFF,
  'GET /staff/reports': STAFF,
  'GET /staff/reports/{id}': STAFF,
  'POST /staff/reports/{id}/close': STAFF,
  'GET /staff/claims': STAFF,
  'GET /staff/claims/{id}': STAFF,
  'POST /staff/claims/{id}/questions': STAFF,
  'POST /staff/claims/{id}/approve': STAFF,
  'POST /staff/claims/{id}/deny': STAFF,
  'GET /staff/members': STAFF,
  'GET /staff/members/{id}': STAFF,
  'GET /staff/members/{id}/history': STAFF,
  'GET /staff/members/{id}/notes': STAFF,
  'POST /staff/members/{id}/notes': STAFF,
  'POST /staff/members/{id}/suspend': STAFF,
  'POST /staff/members/{id}/reinstate': STAFF,
  'GET /staff/listings': STAFF,
  'GET /staff/listings/{id}': STAFF,
  'POST /staff/listings/{id}/take-down': STAFF,
  'POST /staff/listings/{id}/restore': STAFF,
  'GET /staff/bookings': STAFF,
  'GET /staff/bookings/{id}': STAFF,
  'GET /staff/conversations/{id}/messages': STAFF,
  'GET /staff/failed-payouts': STAFF,
  'POST /staff/payouts/{id}/retry': STAFF,
  'POST /staff/payments/{id}/refund': ADMIN,
  'GET /staff/audit-log': ADMIN,
  'GET /staff/team': ADMIN,
  'POST /staff/team': ADMIN,
  'POST /staff/team/{id}/access': ADMIN,
  'POST /staff/team/{id}/authenticator': ADMIN,
};
