import { isHoldingSpot } from './booking-lifecycle.js';

const DIGIT_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
];
const DIGIT_WORD_PATTERN = new RegExp(`\\b(${DIGIT_WORDS.join('|')})\\b`, 'g');

// A number with a unit, as in "500-1000 sq ft", is never the end of a phone number.
const MEASUREMENT_PATTERN = /\d+ ?(sq|sqft|square|ft|feet|lbs?|pounds|dollars)\b/g;

// Seven digits could be a price range, so they count only after a word such as "call".
const ANNOUNCED_NUMBER_PATTERN =
  /\b(call|text|phone|cell|my number|whatsapp)\b[^\d$]{0,15}([2-9]\d{2}[ ./-]){1,2}\d{4}\b/;

// A list of amounts can have the shape of a phone number: "200/250/1000" or "225 450 1200".
const NUMBER_TRIPLE_PATTERN = /\b(1[ .-])?\d{3}[ ./-]{1,3}\d{3}[ ./-]{1,3}[1-9]\d{3}\b/g;
const ROUND_END_PATTERN = /(0|25|75)$/;
const PRICE_END_PATTERN = /[059]$/;

const CONTACT_PATTERNS = [
  // North American numbers: (312) 555-0142, 312.555.0142, 1 312 555 0142, 3125550142.
  /(^|[^\w$#])(1[ .-]?)?\(?[2-9]\d{2}\)?[ ./-]{0,3}[2-9]\d{2}[ ./-]{0,3}\d{4}(?!\d)/,
  // The same, one digit at a time.
  /\b[2-9]([ ,.-]{1,3}\d\b){9}/,
  // International numbers, but not an amount such as +100.00.
  /\+(?!\d+\.\d\d )[1-9]([ .()-]{0,2}\d){9,14}/,
  // name@example.com, name @ example . com, name (at) example dot com, name at gmail.
  /\S@[a-z\d-]+\.[a-z]{2,}/,
  /\w ?@ ?[a-z\d-]+(\.| \. )(com|net|org|edu)\b/,
  /\w ?[([]at[)\]] ?[a-z\d-]+(\.| ?[([]?dot\b)/,
  /\w (at|@) [a-z\d-]+ dot (com|net|org|edu|io|me|co)\b/,
  /\w( at | ?@ ?)(gmail|yahoo|hotmail|icloud|protonmail|(outlook|aol)\.com)\b/,
];

/** Tells whether `text` seems to hold a phone number or an e-mail address. */
export function hasContactDetails(text) {
  const normalizedText = text
    .toLowerCase()
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(DIGIT_WORD_PATTERN, (word) => DIGIT_WORDS.indexOf(word))
    .replace(MEASUREMENT_PATTERN, '$1');
  if (ANNOUNCED_NUMBER_PATTERN.test(normalizedText)) return true;

  const textWithoutAmounts = removeAmountLists(normalizedText);
  return CONTACT_PATTERNS.some((pattern) => pattern.test(textWithoutAmounts));
}

function removeAmountLists(text) {
  return text.replace(NUMBER_TRIPLE_PATTERN, (triple, countryCode) =>
    !countryCode && isAmountList(triple) ? '' : triple,
  );
}

// Slashes separate amounts more often than the parts of a phone number.
function isAmountList(triple) {
  const amountPattern = triple.split('/').length === 3 ? PRICE_END_PATTERN : ROUND_END_PATTERN;
  return triple.match(/\d+/g).every((digits) => amountPattern.test(digits));
}

/** `bookingStatus` is that of the conversation's booking, or undefined when it has none. */
export function needsContactWarning(text, bookingStatus) {
  const isApproved = isHoldingSpot(bookingStatus) || bookingStatus === 'completed';
  return !isApproved && hasContactDetails(text);
}
