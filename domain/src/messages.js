export const REACTIONS = [
  { emoji: '👍', label: 'Thumbs up' },
  { emoji: '❤️', label: 'Heart' },
  { emoji: '😂', label: 'Laughing' },
  { emoji: '🔥', label: 'Fire' },
  { emoji: '😮', label: 'Surprised' },
  { emoji: '😢', label: 'Sad' },
];
export const REACTION_EMOJIS = REACTIONS.map(({ emoji }) => emoji);

export const MESSAGE_RULES = {
  body: { label: 'Message', maxLength: 2000 },
  clientId: { label: 'clientId', minLength: 1, maxLength: 100 },
};

/** How long a message stays unread before it is mailed. */
export const UNREAD_MAIL_DELAY_MINUTES = 15;

const MAX_PREVIEW_LENGTH = 240;

export const BOOKING_EVENT_TITLES = {
  requested: 'Booking requested',
  approved: 'Request approved',
  declined: 'Request declined',
  active: 'Booking confirmed',
  ending: 'Rental is ending',
  completed: 'Rental completed',
  cancelled: 'Booking cancelled',
  expired: 'Request expired',
};

/** Returns the user's reaction after picking `pickedEmoji`: null when it repeats `currentEmoji`. */
export function toggleReaction(currentEmoji, pickedEmoji) {
  return currentEmoji === pickedEmoji ? null : pickedEmoji;
}

/** One line that stands for `message` in the inbox, a banner or an e-mail. */
export function formatMessagePreview({ body, bookingStatus }) {
  if (bookingStatus) return BOOKING_EVENT_TITLES[bookingStatus];
  return body ? truncatePreview(body) : 'Photo';
}

export function truncatePreview(text) {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
}
