/** The one reason that means nothing without details. */
export const OTHER_REPORT_REASON = 'Something else';

/** The reasons that the app offers for each type of target. */
export const REPORT_REASONS = {
  user: [
    'Asked to pay outside Stowhood',
    'Scam or fake profile',
    'Harassment or discrimination',
    'Storing prohibited items',
    'Unsafe behavior',
    OTHER_REPORT_REASON,
  ],
  listing: [
    'Not as described',
    'Scam or not a real space',
    'Not the host’s to rent out',
    'Unsafe space',
    'Offensive or illegal content',
    OTHER_REPORT_REASON,
  ],
  message: [
    'Asked to pay outside Stowhood',
    'Scam or spam',
    'Harassment or discrimination',
    'Threats or violence',
    OTHER_REPORT_REASON,
  ],
};

export const REPORT_TARGET_LABELS = { user: 'Member', listing: 'Listing', message: 'Message' };

export const REPORT_OUTCOME_LABELS = {
  no_violation: 'No violation',
  member_warned: 'Warned',
  listing_taken_down: 'Taken down',
  member_suspended: 'Suspended',
};

export const REPORT_RULES = {
  reason: { label: 'Reason', minLength: 1, maxLength: 500 },
  details: { label: 'Details', maxLength: 1000 },
};
