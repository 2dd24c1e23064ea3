import { ARTICLES } from '@stowhood/domain/articles/index';
import { openMessageActions } from '../support/chat.js';
import {
  abortRequests,
  fillFields,
  openPath,
  pressControl,
  stubResponse,
  waitForText,
} from './steps.js';

/**
 * Each row loads `path` once, signed in as `account`. `screens` maps a screen's name to the steps
 * that lead to it from the screen above it. `loadsPerViewport` is for a layout that depends on the
 * safe area's frame, which a browser measures only at load.
 */
export const APP_SCREENS = [
  {
    path: '/',
    screens: {
      welcome: [],
      'sign-in-phone': [pressControl('Continue with phone')],
      'sign-in-email': [pressControl('Back'), pressControl('Continue with e-mail')],
      'sign-in-code': [
        fillFields({ 'E-mail address': 'alex@example.com' }),
        pressControl('Send code'),
      ],
    },
  },
  { account: 'withoutProfile', path: '/', screens: { 'profile-setup': [] } },
  { account: 'withOldTerms', path: '/account', screens: { 'terms-update': [] } },

  {
    account: 'renter',
    path: '/search',
    screens: {
      'search-map': [],
      'search-pin': [(page) => page.getByRole('button', { name: 'a month,' }).last().click()],
      'search-list': [pressControl('Close the card'), pressControl(/^Show list/)],
      'search-filters': [pressControl(/^Filters/)],
      'search-place': [pressControl(/^Show .* spaces?/), pressControl(/^Search for a place/)],
    },
  },
  {
    account: 'renter',
    path: '/search',
    screens: {
      'search-item': [pressControl('What are you storing?'), pressControl(/^Boat/, 'radio')],
    },
  },
  { account: 'renter', path: '/saved', screens: { 'saved-spaces': [] } },
  {
    account: 'renter',
    path: '/listings/{listingId}',
    screens: {
      'listing-detail': [],
      'booking-request': [pressControl('Request to book')],
    },
  },
  {
    account: 'renter',
    path: '/listings/{listingId}',
    loadsPerViewport: true,
    screens: { 'photo-viewer': [pressControl(/^Open photo 1 /)] },
  },

  { account: 'host', path: '/inbox', screens: { inbox: [] } },
  {
    account: 'renter',
    path: '/conversations/{activeConversationId}',
    loadsPerViewport: true,
    screens: {
      conversation: [],
      'conversation-reactions': [(page) => openMessageActions(page, 'I’ve put it by the door')],
    },
  },
  {
    account: 'host',
    path: '/conversations/{requestConversationId}',
    screens: { 'conversation-request': [], 'approve-dialog': [pressControl('Approve')] },
  },
  { account: 'host', path: '/notifications', screens: { notifications: [] } },
  { account: 'host', path: '/notification-settings', screens: { 'notification-settings': [] } },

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
      'rental-active': [],
      receipt: [pressControl(/Paid · /)],
      'file-claim': [pressControl('Back'), pressControl('File a claim')],
    },
  },
  {
    account: 'renter',
    path: '/rentals/{endingBookingId}',
    screens: { 'rental-ending': [], handover: [pressControl(/^Record move-/)] },
  },
  {
    account: 'renter',
    path: '/rentals/{completedBookingId}',
    screens: { 'rental-completed': [], 'write-review': [pressControl('Write a review')] },
  },
  { account: 'host', path: '/rentals/{requestedBookingId}', screens: { 'rental-request': [] } },
  { account: 'host', path: '/rentals/{pastDueBookingId}', screens: { 'rental-past-due': [] } },
  {
    account: 'renter',
    path: '/claims/{claimId}',
    screens: { 'claim-detail': [], 'claim-answer': [pressControl('Reply')] },
  },

  {
    account: 'host',
    path: '/my-listings',
    screens: { 'my-listings': [], 'editor-type': [pressControl('New listing')] },
  },
  {
    account: 'host',
    path: '/my-listings',
    screens: {
      'editor-review': [pressControl('Edit')],
      'editor-size': [pressControl('Edit size')],
      'editor-location': [pressControl('Back to review'), pressControl('Edit location')],
      'editor-photos': [pressControl('Back to review'), pressControl(/^Edit photos/)],
      'editor-access': [pressControl('Back to review'), pressControl('Edit access')],
      'editor-price': [pressControl('Back to review'), pressControl('Edit price')],
    },
  },
  { account: 'host', path: '/earnings', screens: { earnings: [] } },
  { account: 'renter', path: '/payment-methods', screens: { 'payment-methods': [] } },

  { account: 'host', path: '/account', screens: { account: [] } },
  { account: 'host', path: '/edit-profile', screens: { 'edit-profile': [] } },
  {
    account: 'renter',
    path: '/users/{hostId}',
    screens: { 'public-profile': [], report: [pressControl(/Report this member/)] },
  },
  {
    account: 'unverified',
    path: '/verification',
    screens: { verification: [], 'phone-check': [pressControl('Verify phone number')] },
  },
  {
    account: 'renter',
    path: '/sign-in-security',
    screens: { 'sign-in-security': [], 'email-check': [pressControl(/E-mail address/)] },
  },
  { account: 'renter', path: '/blocked-users', screens: { 'blocked-users': [] } },
  { account: 'renter', path: '/support', screens: { support: [] } },
  { account: 'unverified', path: '/delete-account', screens: { 'delete-account': [] } },
  { account: 'renter', path: '/delete-account', screens: { 'delete-account-blocked': [] } },
  ...ARTICLES.map(({ slug }) => ({
    path: `/articles/${slug}`,
    screens: { [`article-${slug}`]: [] },
  })),

  {
    account: 'unverified',
    path: '/inbox',
    screens: { 'inbox-empty': [], 'rentals-empty': [pressControl(/Rentals/, 'tab')] },
  },
  {
    account: 'renter',
    path: 'about:blank',
    allowsConsoleErrors: true,
    screens: {
      'launch-offline': [abortRequests('**/me'), openPath('/'), waitForText('Sign out')],
    },
  },
  {
    account: 'renter',
    path: 'about:blank',
    allowsConsoleErrors: true,
    screens: {
      crash: [
        stubResponse('**/blocks*', { json: { items: [{ user: null }] } }),
        openPath('/blocked-users'),
        waitForText('Restart Stowhood'),
      ],
    },
  },
];
