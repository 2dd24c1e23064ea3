/**
 * Turns a query's words into index ranges `{ start, end, regionKey }`. A place matches when
 * start <= searchKey < end and one of its region keys starts with `regionKey`.
 */
import {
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

const TYPO_ALPHABET = [...'abcdefghijklmnopqrstuvwxyz '];
const MIN_TYPO_NAME_LENGTH = 4;
const MAX_TYPO_NAME_WORDS = 4;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,16}$/;
const STATE_WORDS = new Set(Object.values(STATE_NAMES).flatMap(splitWords));

/** Ranges for `words` as typed. The last word may be unfinished. */
export function buildTypedRanges(words) {
  const lastWord = words.at(-1);
  const leadingKeys = words.slice(0, -1).map(abbreviateWord);
  const abbreviations = listAbbreviationsByPrefix(lastWord).filter(
    (key) => !key.startsWith(lastWord),
  );
  return [
    ...buildSplitRanges([...leadingKeys, lastWord], PREFIX_END),
    ...abbreviations.flatMap((key) => buildSplitRanges([...leadingKeys, key], WORD_PREFIX_END)),
  ];
}

/**
 * Ranges for every spelling one edit away from `words`. Each is one index probe, so the cost
 * depends on the length of the query and not on the number of places.
 */
export function buildTypoRanges(words) {
  const ranges = [];
  for (const count of listNameWordCounts(words)) {
    const nameWords = words.slice(0, count);
    if (nameWords.join('').length < MIN_TYPO_NAME_LENGTH) continue;
    const regionKey = joinSearchKey(words.slice(count));
    for (const key of listCorrectedKeys(nameWords)) {
      ranges.push(buildRange(key, regionKey ? EXACT_END : PREFIX_END, regionKey));
    }
  }
  const stateWords = listWordEdits(words.at(-1)).filter((word) => STATE_WORDS.has(word));
  return [...ranges, ...stateWords.flatMap((word) => buildTypedRanges(words.with(-1, word)))];
}

// "portland or" is the start of a name, or the name "portland" in a region that starts with "or".
function buildSplitRanges(keys, nameEnd) {
  return keys.map((_key, index) => {
    const regionKey = keys.slice(index + 1).join(' ');
    return buildRange(
      keys.slice(0, index + 1).join(' '),
      regionKey ? EXACT_END : nameEnd,
      regionKey,
    );
  });
}

function buildRange(key, endCharacter, regionKey) {
  return { start: key, end: key + endCharacter, regionKey };
}

// A street suffix ends the name. Without one, any word may be the name's last.
function listNameWordCounts(words) {
  const counts = words.slice(0, MAX_TYPO_NAME_WORDS).map((_word, index) => index + 1);
  const endsWithSuffix = (count) =>
    count > 1 && isStreetSuffix(words[count - 1]) && !findStateCode(words[count - 1]);
  return counts.some(endsWithSuffix) ? counts.filter(endsWithSuffix) : counts;
}

function listCorrectedKeys(words) {
  const keys = new Set();
  for (const [index, word] of words.entries()) {
    for (const edit of listWordEdits(word)) keys.add(joinSearchKey(words.with(index, edit)));
    if (index > 0) keys.add(joinSearchKey(words.toSpliced(index - 1, 2, words[index - 1] + word)));
  }
  return [...keys].filter((key) => key.length >= MIN_TYPO_NAME_LENGTH);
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
    for (const letter of TYPO_ALPHABET)
      edits.push(head + letter + tail, head + letter + tail.slice(1));
  }
  return edits.filter((edit) => edit !== word);
}
