import { submitMessage } from '../../support/chat.js';
import {
  abortRequests,
  FAILED_REQUEST,
  openPath,
  pressControl,
  stallRequests,
  stubResponse,
  waitForSkeleton,
  waitForText,
} from '../steps.js';
import { waitUntilIdle } from '../wait-for-render.js';

const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal_error', message: 'Something went wrong on our side. Please try again.' },
};

async function goOffline(page) {
  await waitUntilIdle(page);
  await page.context().setOffline(true);
}

function waitForBackButton(page) {
  return page.getByRole('button', { name: 'Back' }).waitFor();
}

const EMPTY_ROWS = [
  {
    account: 'unverified',
    path: '/inbox',
    screens: {
      'inbox-empty': [],
      'notifications-empty': [pressControl(/^Notifications/)],
      'rentals-empty': [pressControl('Back'), pressControl(/Rentals/, 'tab')],
      'rentals-hosting-empty': [pressControl(/^Hosting/, 'tab')],
      'payment-methods-empty': [pressControl('Account', 'tab'), pressControl(/Payment methods/)],
      'blocked-users-empty': [pressControl('Back'), pressControl(/Blocked/)],
    },
  },
  { account: 'unverified', path: '/saved', screens: { 'saved-spaces-empty': [] } },
];

const LOADING_ROWS = [
  ['launch', '/', '/me', waitForSkeleton],
  ['rentals-loading', '/rentals', '/bookings', waitForText('Hosting')],
  ['listing-detail-loading', '/listings/{listingId}', '/listings/', waitForBackButton],
  [
    'conversation-loading',
    '/conversations/{activeConversationId}',
    '/conversations/',
    waitForBackButton,
  ],
].map(([name, path, apiPath, waitForScreen]) => ({
  account: 'renter',
  isLoading: true,
  screens: { [name]: [stallRequests(apiPath), openPath(path), waitForScreen] },
}));

const FAILURE_ROWS = Object.entries({
  'launch-offline': [abortRequests('/me'), openPath('/'), waitForText('Sign out')],
  'inbox-error': [
    stubResponse('/conversations', SERVER_ERROR),
    openPath('/inbox'),
    waitForText('That didn’t load'),
  ],
  'listing-detail-missing': [openPath('/listings/{hostId}'), waitForText('Not available')],
  'search-offline': [openPath('/search'), goOffline, waitForText('Offline')],
  'conversation-offline': [
    openPath('/conversations/{activeConversationId}'),
    goOffline,
    (page) => submitMessage(page, 'On my way!'),
    waitForText('Offline'),
  ],
}).map(([name, steps]) => ({
  account: 'renter',
  expectedErrors: new RegExp(`${FAILED_REQUEST.source}|ERR_INTERNET_DISCONNECTED`),
  screens: { [name]: steps },
}));

const CRASH_ROW = {
  account: 'renter',
  expectedErrors: /TypeError/,
  screens: {
    crash: [
      stubResponse('/blocks', { json: { items: [{ user: null }] } }),
      openPath('/blocked-users'),
      waitForText('Restart Stowhood'),
    ],
  },
};

export const STATE_ROWS = [...EMPTY_ROWS, ...LOADING_ROWS, ...FAILURE_ROWS, CRASH_ROW];

/** Screens with a 40-character name, an 80-character title and the highest price. */
export const LONG_TEXT_ROWS = [
  {
    account: 'longNameHost',
    path: '/inbox',
    screens: {
      'long-inbox': [],
      'long-rentals': [pressControl(/Rentals/, 'tab'), pressControl(/^Hosting/, 'tab')],
      'long-account': [pressControl('Account', 'tab')],
      'long-my-listings': [pressControl(/My listings/)],
    },
  },
  ...[
    ['longNameHost', '/conversations/{longConversationId}', 'long-conversation'],
    ['longNameRenter', '/listings/{longListingId}', 'long-listing-detail'],
    ['longNameRenter', '/users/{longHostId}', 'long-public-profile'],
  ].map(([account, path, name]) => ({ account, path, screens: { [name]: [] } })),
  {
    account: 'longNameRenter',
    path: '/rentals/{longBookingId}',
    screens: { 'long-rental-detail': [], 'long-receipt': [pressControl(/Paid · /)] },
  },
];
