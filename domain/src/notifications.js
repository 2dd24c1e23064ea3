/** The topics that a member can turn off. Notices on the `account` topic are always sent. */
export const OPTIONAL_TOPICS = ['messages', 'bookings', 'payments', 'reviews', 'claims'];

export const DEFAULT_PREFERENCE = { banner: true, email: true, sms: true };

const SMS_TOPICS = ['bookings', 'payments'];

/** Returns how `topic` reaches `user` outside the app: 'email', 'sms' or null. */
export function selectDeliveryChannel(user, topic) {
  if (user.email) return 'email';
  return user.phone && SMS_TOPICS.includes(topic) ? 'sms' : null;
}
