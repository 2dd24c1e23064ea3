import { renderCodeMail } from '@stowhood/backend/mail/code-mail';
import { renderMail } from '@stowhood/backend/mail/render-mail';
import { WEB_BUILD_URLS } from '../../support/web-build.js';
import {
  chooseIdImage,
  FAILED_REQUEST,
  openHostedPage,
  openPath,
  pressControl,
  showMail,
  waitForText,
} from '../steps.js';

const acceptPhoto = pressControl(/Use this photo|Send for review/);

function submitLicense(specimen) {
  return [
    pressControl(/license/),
    chooseIdImage('front', specimen),
    acceptPhoto,
    waitForText('Back of your ID'),
    chooseIdImage('back', specimen),
    acceptPhoto,
  ];
}

/** The pages that the backend and the sandbox gateway serve. */
export const HOSTED_ROWS = [
  {
    account: 'withValidId',
    screens: {
      'identity-consent': [openHostedPage('/verification/start')],
      'identity-document-type': [pressControl('Agree and continue')],
      'identity-front': [pressControl(/license/)],
      'identity-preview': [chooseIdImage('front')],
      'identity-back': [acceptPhoto, waitForText('Back of your ID')],
      'identity-selfie': [chooseIdImage('back'), acceptPhoto, waitForText('Now a selfie')],
      'identity-sent': [chooseIdImage('selfie'), acceptPhoto, waitForText('Sent for review')],
    },
  },
  {
    account: 'withBlurredId',
    screens: {
      'identity-passport': [
        openHostedPage('/verification/start'),
        pressControl('Agree and continue'),
        pressControl(/passport/i),
      ],
      'identity-unreadable': [
        pressControl('Choose a different ID'),
        ...submitLicense('unreadable'),
        waitForText('We couldn’t read that photo'),
      ],
    },
  },
  {
    account: 'withExpiredId',
    screens: {
      'identity-reading': [
        (page) => page.route('**/state', (route) => route.fulfill({ json: { step: 'reading' } })),
        openHostedPage('/verification/start'),
        pressControl('Agree and continue'),
        ...submitLicense('expired'),
        waitForText('Reading your ID'),
      ],
      'identity-rejected': [(page) => page.unroute('**/state'), waitForText('That ID has expired')],
    },
  },
  {
    path: '{apiUrl}/identity/expired',
    expectedErrors: FAILED_REQUEST,
    screens: { 'identity-expired-link': [] },
  },
  {
    account: 'withValidId',
    screens: {
      'sandbox-card-setup': [openHostedPage('/payment-methods/setup')],
      'sandbox-payout-setup': [openHostedPage('/payouts/onboarding')],
    },
  },
  {
    screens: {
      terms: [openPath('{apiUrl}/terms')],
      privacy: [openPath('{apiUrl}/privacy')],
      'open-app': [
        // Status 204 cancels the page's navigation to the app.
        (page) => page.route('**/rentals', (route) => route.fulfill({ status: 204 })),
        openPath(`${WEB_BUILD_URLS.apiUrl}/open?path=rentals`),
      ],
    },
  },
];

// Uses every optional part of the layout except the code.
const NOTICE_MAIL = renderMail({
  subject: '2 new messages from Maya Ortiz',
  paragraphs: ['About “Dry, secure garage near the 606”.'],
  quotes: ['Yes, it’s free from the 15th.', 'Would you like to come and see it on Saturday?'],
  action: { label: 'Reply', url: 'https://example.com/open' },
  preferencesUrl: 'https://example.com/open',
});

export const MAIL_ROWS = [
  {
    screens: {
      code: [showMail(renderCodeMail('Your code', '482915'))],
      notice: [showMail(NOTICE_MAIL)],
    },
  },
];
