import { isDirection, isStreetSuffix, splitWords } from './search-keys.js';

const UNIT_PATTERN =
  /(?:\b(?:apt|apartment|unit|suite|ste|floor)\b\.?\s*#?|#)\s*(?:[a-z]?-?\d[\w-]*|[a-z])\b/gi;
const COUNTRY_PATTERN = /[\s,](?:u\.?s\.?a?\.?|united states(?: of america)?)$/i;
const ZIP_PATTERN = /(?:^|[\s,])(\d{5})(?:[-–\s]?\d{4}|[-–]\d{0,3})?[\s,.]*$/;
const HOUSE_NUMBER_PATTERN = /^(\d+(?:-\d+)?[a-z]?(?: 1\/2)?)[\s,]+(?=\S)/i;
const MAX_WORD_COUNT = 12;
const MAX_LOCALITY_CANDIDATES = 3;

/**
 * Splits typed text into `{ houseNumber?, words, zipCode?, localityCandidates }`.
 * `localityCandidates` are the word lists that may name the town of an address, likeliest first.
 */
export function parsePlaceQuery(text) {
  const addressText = text.replace(UNIT_PATTERN, ' ').trim().replace(COUNTRY_PATTERN, '');
  const zipCode = addressText.match(ZIP_PATTERN)?.[1];
  const textBeforeZip = addressText.replace(ZIP_PATTERN, '');
  const houseNumber = textBeforeZip.match(HOUSE_NUMBER_PATTERN)?.[1].toUpperCase();
  const nameText = textBeforeZip.replace(HOUSE_NUMBER_PATTERN, '');
  const words = splitWords(nameText).slice(0, MAX_WORD_COUNT);

  const localityCandidates = findLocalityIndexes(nameText, words, houseNumber)
    .filter((index) => index > 0 && index < words.length)
    .slice(0, MAX_LOCALITY_CANDIDATES)
    .map((index) => words.slice(index));
  return { houseNumber, words, zipCode, localityCandidates };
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
