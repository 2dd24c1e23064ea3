import { isDirection, isStreetSuffix, splitWords } from './search-keys.js';
import { findStateCode } from './us-states.js';

const UNIT_PATTERN =
  /(?:\b(?:apt|apartment|unit|suite|ste|floor)\b\.?\s*#?|#)\s*(?:[a-z]?-?\d[\w-]*|[a-z])\b/gi;
const DELIVERY_DETAIL_PATTERN =
  /\b(?:p\.? ?o\.? box \d+|\d+(?:st|nd|rd|th) (?:floor|fl)|rear(?=,|$))\b/gi;
const ADDRESSEE_PATTERN = /^\D*,\s*(?=\d+\s+[a-z])/i;
const COUNTRY_PATTERN = /[\s,](?:u\.?s\.?a?\.?|united states(?: of america)?)$/i;
const ZIP_PATTERN = /(?:^|[\s,])(\d{5})(?:[-–\s]?\d{4}|[-–]\d{0,3})?[\s,.]*$/;
const PARTIAL_ZIP_PATTERN = /^\d{1,4}$/;
const HOUSE_NUMBER_PATTERN = /^(\d+(?:-\d+)?[a-z]?(?: 1\/2)?)[\s,]+(?=\S)/i;
const MAX_WORD_COUNT = 12;
const MAX_ADDRESS_SPLITS = 3;

/**
 * Splits typed text into `{ houseNumber?, words, zipCode?, endsWithState, addressSplits }`.
 * `addressSplits` are the ways to read `words` as `{ streetWords, townWords }`, likeliest first.
 */
export function parsePlaceQuery(text) {
  const addressText = text
    .replace(DELIVERY_DETAIL_PATTERN, ' ')
    .replace(UNIT_PATTERN, ' ')
    .replace(ADDRESSEE_PATTERN, '')
    .trim()
    .replace(COUNTRY_PATTERN, '');
  const zipCode = addressText.match(ZIP_PATTERN)?.[1];
  const textBeforeZip = addressText.replace(ZIP_PATTERN, '');
  const houseNumber = textBeforeZip.match(HOUSE_NUMBER_PATTERN)?.[1].toUpperCase();
  const nameText = textBeforeZip.replace(HOUSE_NUMBER_PATTERN, '');
  const words = removePartialZip(splitWords(nameText)).slice(0, MAX_WORD_COUNT);

  const addressSplits = findLocalityIndexes(nameText, words, houseNumber)
    .filter((index) => index > 0 && index < words.length)
    .slice(0, MAX_ADDRESS_SPLITS)
    .map((index) => ({ streetWords: words.slice(0, index), townWords: words.slice(index) }));
  return {
    houseNumber,
    words,
    zipCode,
    endsWithState: hasStateAfterComma(nameText),
    addressSplits,
  };
}

function hasStateAfterComma(text) {
  const parts = text.split(',');
  return parts.length > 1 && findStateCode(parts.at(-1)) !== undefined;
}

function removePartialZip(words) {
  const hasPartialZip =
    words.length > 2 && PARTIAL_ZIP_PATTERN.test(words.at(-1)) && findStateCode(words.at(-2));
  return hasPartialZip ? words.slice(0, -1) : words;
}

function findLocalityIndexes(nameText, words, houseNumber) {
  const suffixIndexes = [...words.keys()].filter(
    (index) => index > 0 && isStreetSuffix(words[index]),
  );
  if (!houseNumber && suffixIndexes.length === 0) return [];
  if (nameText.includes(',')) return [splitWords(nameText.split(',')[0]).length];
  if (suffixIndexes.length === 0) return [...words.keys()];
  // A direction after the suffix belongs to the town ("West Chicago") or the street ("Ave NW").
  return suffixIndexes.flatMap((index) =>
    isDirection(words[index + 1]) ? [index + 1, index + 2] : [index + 1],
  );
}
