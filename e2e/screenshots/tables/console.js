import { fillFields, pressControl, waitForText } from '../steps.js';

const closeDialog = pressControl('Cancel');

const SIGNED_IN_SCREENS_BY_PATH = {
  '/': { home: [] },
  '/identity-checks': {
    'identity-checks': [],
    'identity-checks-approve': [pressControl(/^Approve/)],
    'identity-checks-reject': [closeDialog, pressControl(/^Reject/)],
  },
  '/reports': { reports: [], 'reports-warn': [pressControl(/^Warn/)] },
  '/claims': { claims: [], 'claims-approve': [pressControl(/^Approve(?!d)/)] },
  '/claims/{repeatedClaimId}': { 'claims-repeated': [waitForText('Other claims on this booking')] },
  '/failed-payouts': { 'failed-payouts': [] },
  '/members': { members: [], 'members-empty': [pressControl('Deleted')] },
  '/members/{hostId}': { member: [], 'member-suspend': [pressControl(/^Suspend/)] },
  '/listings': { listings: [] },
  '/listings/{listingId}': { listing: [] },
  '/bookings': { bookings: [] },
  '/bookings/{activeBookingId}': { booking: [], 'booking-refund': [pressControl(/^Refund/)] },
  '/team': {
    team: [],
    'team-add': [pressControl(/^Add staff member/)],
    'team-enrollment': [
      fillFields({
        Name: 'Priya Shah',
        'E-mail address': 'priya@example.com',
        Reason: 'Joined the support team.',
      }),
      (page) => pressControl(/^Add staff member/)(page.getByRole('dialog')),
      waitForText('Authenticator for'),
    ],
  },
  '/audit-log': { 'audit-log': [] },
  '/unknown-page': { 'not-found': [] },
};

export const CONSOLE_ROWS = [
  {
    path: '/login',
    screens: {
      'sign-in': [],
      'sign-in-code': [
        (page) => page.getByRole('textbox').fill('staff@example.com'),
        (page) => page.keyboard.press('Enter'),
      ],
    },
  },
  ...Object.entries(SIGNED_IN_SCREENS_BY_PATH).map(([path, screens]) => ({
    account: 'staff',
    path,
    screens,
  })),
];
