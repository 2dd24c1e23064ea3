/**
 * Turns a query's words into index ranges `{ key, endCharacter, regionKey }`. A place matches when
 * key <= searchKey < key + endCharacter and one of its region keys starts with `regionKey`.
 * A "." in `key` stands for any letter or a space.
 */
import { expandShorthand } from './expand-shorthand.js';
import {
  ABBREVIATED_WORDS,
  abbreviateWord,
  isStreetSuffix,
  joinSearchKey,
  listAbbreviationsByPrefix,
  splitWords,
} from './search-keys.js';
import { findStateCode, STATE_NAMES } from './us-states.js';

// In byte order, " " < "!" < digits and letters < "~".
const EXACT_END = ' ';
const WORD_PREFIX_END = '!';
const PREFIX_END = '~';

const MIN_TYPO_NAME_LENGTH = 4;
const MAX_NAME_WORDS = 4;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,16}$/;
const STATE_WORDS = [...new Set(Object.values(STATE_NAMES).flatMap(splitWords))];

/** Ranges for `words` as typed. The last word may be unfinished. */
export function buildTypedRanges(words) {
  const expandedWords = expandShorthand(words);
  const hasShorthand = expandedWords.join(' ') !== words.join(' ');
  return (hasShorthand ? [words, expandedWords] : [words]).flatMap(buildPrefixRanges);
}

function buildPrefixRanges(words) {
  const lastWord = words.at(-1);
  const leadingKeys = words.slice(0, -1).map(abbreviateWord);
  const abbreviations = listAbbreviationsByPrefix(lastWord).filter(
    (key) => !key.startsWith(lastWord),
  );
  const abbreviatedRanges = abbreviations
    .flatMap((key) => buildSplitRanges([...leadingKeys, key], WORD_PREFIX_END))
    // "mo" starts "mount", whose abbreviation is Montana's code.
    .filter(({ regionKey }) => !(findStateCode(lastWord) && findStateCode(regionKey)));
  return [...buildSplitRanges([...leadingKeys, lastWord], PREFIX_END), ...abbreviatedRanges];
}

/** Ranges for every spelling one edit away from `words`. */
export function buildTypoRanges(words) {
  const ranges = [];
  for (const count of listNameWordCounts(words)) {
    const nameWords = words.slice(0, count);
    if (nameWords.join('').length < MIN_TYPO_NAME_LENGTH) continue;
    const regionKey = joinSearchKey(words.slice(count));
    for (const key of listCorrectedKeys(nameWords)) {
      ranges.push(buildRange(key, regionKey, PREFIX_END));
    }
  }
  const stateWords = listSimilarWords(words.at(-1), STATE_WORDS);
  return [...ranges, ...stateWords.flatMap((word) => buildTypedRanges(words.with(-1, word)))];
}

/**
 * Ranges for whole names among other words: "storage near austin", "texas austin". The words before
 * a street suffix name a street, so "washington st" has none.
 */
export function buildPhraseRanges(words) {
  const regionKey = findStateKey(words) ?? '';
  const suffixIndex = words.findIndex((word, index) => index > 0 && isStreetSuffix(word));
  const ranges = [];
  for (let end = Math.max(1, suffixIndex + 1); end <= words.length; end += 1) {
    for (let start = Math.max(0, end - MAX_NAME_WORDS); start < end; start += 1) {
      const key = joinSearchKey(words.slice(start, end));
      ranges.push({ key, endCharacter: EXACT_END, regionKey });
    }
  }
  return ranges;
}

// A state comes last or first. A leading "in" is the preposition, not Indiana.
function findStateKey(words) {
  const leadingPhrases = words[0] === 'in' ? [] : [words.slice(0, 2), words.slice(0, 1)];
  const phrases = [words.slice(-2), words.slice(-1), ...leadingPhrases];
  return phrases
    .map((phrase) => findStateCode(phrase.join(' ')))
    .find(Boolean)
    ?.toLowerCase();
}

// "portland or" is the start of a name, or the name "portland" in a region that starts with "or".
function buildSplitRanges(keys, nameEnd) {
  return keys.map((_key, index) =>
    buildRange(keys.slice(0, index + 1).join(' '), keys.slice(index + 1).join(' '), nameEnd),
  );
}

// A name that is followed by a region is complete.
function buildRange(key, regionKey, nameEnd) {
  return { key, endCharacter: regionKey ? EXACT_END : nameEnd, regionKey };
}

// A name ends with a street suffix, or else before a state. Without either, any word may end it.
function listNameWordCounts(words) {
  const counts = words.slice(0, MAX_NAME_WORDS).map((_word, index) => index + 1);
  const stateIndex = counts.find((index) => findStateCode(words.slice(index).join(' ')));
  const nameCounts = counts.slice(0, stateIndex);
  const streetCounts = nameCounts.filter((count) => count > 1 && isStreetSuffix(words[count - 1]));
  return streetCounts.length > 0 ? streetCounts : nameCounts;
}

function listCorrectedKeys(words) {
  const keys = new Set();
  for (const [index, word] of words.entries()) {
    const edits = [...listWordEdits(word), ...listSimilarWords(word, ABBREVIATED_WORDS)];
    for (const edit of edits) keys.add(joinSearchKey(words.with(index, edit)));
    if (index > 0) keys.add(joinSearchKey(words.toSpliced(index - 1, 2, words[index - 1] + word)));
  }
  return [...keys].filter((key) => key.length >= MIN_TYPO_NAME_LENGTH);
}

function listSimilarWords(word, vocabulary) {
  const pattern = new RegExp(`^(?:${listWordEdits(word).join('|')})$`);
  return vocabulary.filter((candidate) => candidate !== word && pattern.test(candidate));
}

/** Every deletion, transposition, substitution and insertion of one character. */
function listWordEdits(word) {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
  const edits = [];
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    if (tail.length > 0) edits.push(head + tail.slice(1));
    if (tail.length > 1) edits.push(head + tail[1] + tail[0] + tail.slice(2));
    edits.push(`${head}.${tail}`, `${head}.${tail.slice(1)}`);
  }
  return edits.filter((edit) => edit !== word);
}
