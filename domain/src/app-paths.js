/** The patterns of the screens to which notices, e-mails and hosted pages link. */
export const APP_PATH_PATTERNS = {
  account: 'account',
  claim: 'claims/:claimId',
  conversation: 'conversations/:conversationId',
  earnings: 'earnings',
  myListings: 'my-listings',
  notifications: 'notifications',
  notificationSettings: 'notification-settings',
  paymentMethods: 'payment-methods',
  rental: 'rentals/:bookingId',
  signInSecurity: 'sign-in-security',
  verification: 'verification',
};

/** `name` is a key of APP_PATH_PATTERNS, and `id` replaces the parameter of its pattern. */
export function buildAppPath(name, id) {
  return APP_PATH_PATTERNS[name].replace(/:\w+/, id);
}
