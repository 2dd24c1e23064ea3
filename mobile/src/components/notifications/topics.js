export const TOPIC_PRESENTATION = {
  messages: {
    icon: 'chatbubbles',
    tone: 'accent',
    title: 'Messages',
    summary: 'From hosts and renters',
  },
  bookings: {
    icon: 'cube',
    tone: 'accent',
    title: 'Bookings',
    summary: 'Requests and rentals',
  },
  payments: {
    icon: 'card',
    tone: 'accent',
    title: 'Payments',
    summary: 'Charges, refunds and payouts',
  },
  reviews: {
    icon: 'star',
    tone: 'caution',
    title: 'Reviews',
    summary: 'New reviews and reminders',
  },
  claims: {
    icon: 'shield-checkmark',
    tone: 'accent',
    title: 'Claims',
    summary: 'Updates and decisions',
  },
  account: { icon: 'person', tone: 'quiet' },
};
