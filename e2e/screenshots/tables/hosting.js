import { FAILED_REQUEST, pressControl, waitForText } from '../steps.js';

const backToReview = pressControl('Back to review');

function pressListingAction(name) {
  return (page) => pressControl(name)(page.getByRole('group', { name: 'Gated side lot' }));
}

export const HOSTING_ROWS = [
  {
    account: 'host',
    path: '/my-listings',
    screens: {
      'listing-editor-review': [pressListingAction('Edit')],
      'listing-editor-steps': [pressControl(/^Step /)],
      'listing-editor-size': [pressControl('Close'), pressControl('Edit size')],
      'listing-editor-location': [backToReview, pressControl('Edit location')],
      'listing-editor-pin': [pressControl('Adjust pin')],
      'listing-editor-photos': [pressControl('Close'), backToReview, pressControl(/^Edit photos/)],
      'listing-editor-price': [backToReview, pressControl('Edit price')],
      'listing-editor-access': [
        backToReview,
        pressControl('Edit access'),
        pressControl(/^Set hours/, 'radio'),
      ],
      'listing-editor-hours': [pressControl(/^Saturday:/)],
    },
  },
  {
    account: 'host',
    path: '/my-listings',
    expectedErrors: FAILED_REQUEST,
    screens: {
      'my-listings': [],
      'my-listings-menu': [pressListingAction('More actions')],
      'my-listings-pause-refused': [pressControl('Cancel'), pressListingAction('Pause')],
    },
  },
  {
    account: 'longNameHost',
    path: '/my-listings',
    screens: {
      'listing-editor-own-addresses': [
        pressControl('New listing'),
        pressControl(/^Step /),
        pressControl(/Location/),
        waitForText('Same place as another listing?'),
      ],
    },
  },
  {
    account: 'unverified',
    path: '/my-listings',
    screens: { 'my-listings-empty': [], 'listing-editor-type': [pressControl('New listing')] },
  },
  {
    account: 'host',
    path: '/earnings',
    expectedErrors: FAILED_REQUEST,
    screens: { earnings: [], 'earnings-step-up': [pressControl('Change payout account')] },
  },
  { account: 'unverified', path: '/earnings', screens: { 'earnings-empty': [] } },
];
