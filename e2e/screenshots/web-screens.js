/** The pages that the backend and the sandbox gateway serve, in the format of APP_SCREENS. */
import { WEB_BUILD_URLS } from '../support/web-build.js';
import { openPath, pressControl, stubResponse, uploadIdImage, waitForText } from './steps.js';

export const HOSTED_SCREENS = [
  {
    path: '{identityCheckUrl}',
    screens: {
      'identity-consent': [],
      'identity-document-type': [pressControl('Agree and continue')],
      'identity-front': [pressControl(/license/)],
      'identity-back': [uploadIdImage('front'), waitForText('Back of your ID')],
      'identity-selfie': [uploadIdImage('back'), waitForText('Now a selfie')],
      'identity-sent': [uploadIdImage('selfie'), waitForText('Sent for review')],
    },
  },
  { path: '{cardSetupUrl}', screens: { 'sandbox-card-setup': [] } },
  { path: '{payoutSetupUrl}', screens: { 'sandbox-payout-setup': [] } },
  {
    path: '{apiUrl}/identity/expired',
    allowsConsoleErrors: true,
    screens: { 'identity-expired-link': [] },
  },
  {
    path: 'about:blank',
    screens: {
      'open-app': [
        // Status 204 cancels the page's navigation to the app.
        stubResponse('**/rentals', { status: 204 }),
        openPath(`${WEB_BUILD_URLS.apiUrl}/open?path=rentals`),
      ],
    },
  },
  { path: '{apiUrl}/terms', screens: { terms: [] } },
  { path: '{apiUrl}/privacy', screens: { privacy: [] } },
];

export const CONSOLE_SCREENS = [
  { path: '/login', screens: { 'sign-in': [] } },
  { account: 'staff', path: '/', screens: { home: [] } },
  { account: 'staff', path: '/identity-checks', screens: { 'identity-checks': [] } },
  { account: 'staff', path: '/reports', screens: { reports: [] } },
  { account: 'staff', path: '/claims', screens: { claims: [] } },
  { account: 'staff', path: '/failed-payouts', screens: { 'failed-payouts': [] } },
  { account: 'staff', path: '/members', screens: { members: [] } },
  { account: 'staff', path: '/members/{hostId}', screens: { member: [] } },
  { account: 'staff', path: '/listings', screens: { listings: [] } },
  { account: 'staff', path: '/listings/{listingId}', screens: { listing: [] } },
  { account: 'staff', path: '/bookings', screens: { bookings: [] } },
  { account: 'staff', path: '/bookings/{activeBookingId}', screens: { booking: [] } },
  { account: 'staff', path: '/team', screens: { team: [] } },
  { account: 'staff', path: '/audit-log', screens: { 'audit-log': [] } },
];
