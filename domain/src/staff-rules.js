export const STAFF_ROLE_LABELS = { agent: 'Agent', admin: 'Admin' };
export const STAFF_ROLES = Object.keys(STAFF_ROLE_LABELS);
export const STAFF_SESSION_HOURS = 12;

/** Counting stops one row past this, so that a count costs the same on any table. */
export const MAX_EXACT_COUNT = 500;

export const STAFF_RULES = {
  name: { label: 'Name', minLength: 2, maxLength: 60 },
  reason: { label: 'Reason', minLength: 3, maxLength: 1000 },
  note: { label: 'Note', minLength: 1, maxLength: 2000 },
  search: {
    label: 'Search',
    maxLength: 254,
    // A trigram index cannot narrow a search for anything shorter.
    pattern: /[\p{L}\d]{3}/u,
    patternMessage: 'Type at least three letters or digits in a row.',
  },
};

export function formatCappedCount(count) {
  const text = Math.min(count, MAX_EXACT_COUNT).toLocaleString('en-US');
  return count > MAX_EXACT_COUNT ? `${text}+` : text;
}
