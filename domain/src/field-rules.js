/**
 * A field rule is declared once and read by both the API's DTOs and the app's forms.
 * Each validator returns a message for the user, or undefined when the value is valid.
 */

// PostgreSQL rejects NUL in text, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Counts code points, as PostgreSQL does, so that an emoji counts once. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** `rule` is `{ label, minLength?, maxLength, pattern?, patternMessage? }`. */
export function validateText(value, { label, minLength = 0, maxLength, pattern, patternMessage }) {
  if (typeof value !== 'string') return `${label} must be text.`;
  if (UNSTORABLE_CHARACTER.test(value)) return `${label} has a character that can’t be saved.`;

  const text = value.trim();
  const length = countCharacters(text);
  if (length === 0 && minLength > 0) return `${label} is required.`;
  if (length < minLength) return `${label} needs at least ${minLength} characters.`;
  if (length > maxLength) return `${label} can have at most ${formatCount(maxLength)} characters.`;
  if (pattern && !pattern.test(text)) return patternMessage;
  return undefined;
}

/** `rule` is `{ label, min, max, isInteger?, format? }`; `format` renders a limit in messages. */
export function validateNumber(value, { label, min, max, isInteger, format = formatCount }) {
  if (!Number.isFinite(value)) return `${label} must be a number.`;
  if (isInteger && !Number.isInteger(value)) return `${label} must be a whole number.`;
  if (value < min) return `${label} must be at least ${format(min)}.`;
  if (value > max) return `${label} can be at most ${format(max)}.`;
  return undefined;
}

function formatCount(count) {
  return count.toLocaleString('en-US');
}
