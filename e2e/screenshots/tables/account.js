import { ARTICLES } from '@stowhood/domain/articles/index';
import { fillFields, pressControl, waitForText } from '../steps.js';

export const ACCOUNT_ROWS = [
  {
    path: '/',
    screens: {
      welcome: [],
      'sign-in-phone': [pressControl('Continue with phone')],
      'sign-in-country': [pressControl(/^Country/)],
      'sign-in-email': [
        pressControl('Cancel'),
        pressControl('Back'),
        pressControl('Continue with e-mail'),
      ],
      'sign-in-code': [
        fillFields({ 'E-mail address': 'alex@example.com' }),
        pressControl('Send code'),
      ],
    },
  },
  { account: 'withoutProfile', path: '/', screens: { 'profile-setup': [] } },
  { account: 'withOldTerms', path: '/account', screens: { 'terms-update': [] } },
  {
    account: 'host',
    path: '/account',
    screens: {
      account: [],
      'account-sign-out': [pressControl('Sign out')],
      'sign-in-security': [pressControl('Cancel'), pressControl(/Sign-in and devices/)],
      'contact-check-email': [pressControl(/E-mail address/)],
    },
  },
  {
    account: 'unverified',
    path: '/account',
    screens: {
      'account-new': [],
      'delete-account': [pressControl(/Delete account/)],
      verification: [pressControl('Back'), pressControl(/Verification/)],
      'contact-check-phone': [pressControl('Verify phone number')],
    },
  },
  {
    account: 'inReview',
    path: '/listings/{listingId}',
    screens: { 'verification-in-review': [pressControl('Request to book')] },
  },
  { account: 'rejected', path: '/verification', screens: { 'verification-rejected': [] } },
  { account: 'renter', path: '/verification', screens: { 'verification-complete': [] } },
  {
    account: 'longNameHost',
    path: '/verification',
    screens: { 'verification-interrupted-tasks': [waitForText('Publish your listing')] },
  },
  { account: 'suspended', path: '/account', screens: { 'account-suspended': [] } },
  {
    account: 'host',
    path: '/edit-profile',
    screens: { 'edit-profile': [], 'photo-source-menu': [pressControl('Profile photo')] },
  },
  {
    account: 'renter',
    path: '/users/{hostId}',
    screens: {
      'public-profile': [],
      'public-profile-block': [pressControl(/Block this member/)],
      report: [pressControl('Cancel'), pressControl(/Report this member/)],
      'report-sent': [pressControl(/^Scam/, 'radio'), pressControl('Send report')],
    },
  },
  { account: 'inquirer', path: '/blocked-users', screens: { 'blocked-users': [] } },
  { account: 'renter', path: '/support', screens: { support: [pressControl(/\?/)] } },
  { account: 'renter', path: '/delete-account', screens: { 'delete-account-blocked': [] } },
  ...ARTICLES.map(({ slug }) => ({
    path: `/articles/${slug}`,
    screens: { [`article-${slug}`]: [] },
  })),
];
