import { FAILED_REQUEST, pressControl, stubResponse, waitForText } from '../steps.js';

const NOTICE = {
  topic: 'bookings',
  title: 'Your request was approved',
  body: 'The address is now in your rental.',
  path: 'notifications',
};

const CARD_REFUSAL = { status: 402, json: { message: 'The card was declined by the bank.' } };

async function showBannerAndToast(page) {
  await page.context().grantPermissions(['clipboard-write']);
  // Drops the timers that would hide both before the last image is saved.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) =>
      delayMs >= 4000 ? 0 : setTimeout(callback, delayMs);
  });
  await pressControl('Copy address')(page);
  await page.evaluate((notice) => window.pushService.deliverMessage(notice), NOTICE);
}

export const RENTAL_ROWS = [
  { account: 'renter', path: '/rentals', screens: { 'rentals-renting': [] } },
  {
    account: 'host',
    path: '/rentals',
    screens: { 'rentals-hosting': [pressControl(/^Hosting/, 'tab')] },
  },
  {
    account: 'renter',
    path: '/rentals/{activeBookingId}',
    screens: {
      'rental-detail-active': [],
      'rental-detail-end': [pressControl('End rental')],
      receipt: [pressControl('Keep rental'), pressControl(/Paid · /)],
      'file-claim': [pressControl('Back'), pressControl('File a claim')],
      'banner-and-toast': [pressControl('Back'), showBannerAndToast],
    },
  },
  {
    account: 'renter',
    path: '/rentals/{endingBookingId}',
    screens: { 'rental-detail-ending': [], handover: [pressControl(/^Record move-/)] },
  },
  {
    account: 'renter',
    path: '/rentals/{completedBookingId}',
    screens: { 'rental-detail-completed': [], 'write-review': [pressControl('Write a review')] },
  },
  {
    account: 'longNameHost',
    path: '/rentals/{longBookingId}',
    screens: {
      'rental-detail-end-reason': [pressControl('End rental')],
      'support-rental': [pressControl('Close'), pressControl(/Get help with this rental/)],
    },
  },
  {
    account: 'pastDue',
    path: '/rentals/{pastDueBookingId}',
    expectedErrors: FAILED_REQUEST,
    screens: {
      'rental-detail-card-refused': [
        stubResponse('/bookings/{pastDueBookingId}/pay', CARD_REFUSAL),
        pressControl('Pay now'),
        pressControl('Charge my card'),
        waitForText('Use another card'),
      ],
    },
  },
  ...[
    ['host', 'oversizedBookingId', 'request'],
    ['longNameHost', 'competingBookingId', 'competing'],
    ['host', 'pastDueBookingId', 'past-due-host'],
    ['pastDue', 'pastDueBookingId', 'past-due-renter'],
    ['renter', 'declinedBookingId', 'declined'],
    ['renter', 'cancelledBookingId', 'cancelled'],
  ].map(([account, parameterName, state]) => ({
    account,
    path: `/rentals/{${parameterName}}`,
    screens: { [`rental-detail-${state}`]: [] },
  })),
  {
    account: 'renter',
    path: '/claims/{claimId}',
    screens: { 'claim-detail': [], 'claim-answer': [pressControl('Reply')] },
  },
  { account: 'host', path: '/claims/{approvedClaimId}', screens: { 'claim-detail-approved': [] } },
  {
    account: 'renter',
    path: '/payment-methods',
    screens: { 'payment-methods': [], 'payment-methods-menu': [pressControl(/Default · /)] },
  },
];
