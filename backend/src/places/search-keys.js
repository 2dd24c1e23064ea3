/** Reduces stored names and typed queries to one spelling, so that they compare as plain text. */

const DIRECTIONS = {
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
  northeast: 'ne',
  northwest: 'nw',
  southeast: 'se',
  southwest: 'sw',
};
const STREET_SUFFIXES = {
  alley: 'aly',
  avenue: 'ave',
  av: 'ave',
  boulevard: 'blvd',
  circle: 'cir',
  court: 'ct',
  drive: 'dr',
  expressway: 'expy',
  freeway: 'fwy',
  highway: 'hwy',
  lane: 'ln',
  loop: 'loop',
  parkway: 'pkwy',
  place: 'pl',
  plaza: 'plz',
  road: 'rd',
  square: 'sq',
  street: 'st',
  terrace: 'ter',
  trail: 'trl',
  way: 'way',
};
const NAME_WORDS = { saint: 'st', sainte: 'ste', fort: 'ft', mount: 'mt', heights: 'hts' };

const ABBREVIATIONS = new Map(Object.entries({ ...DIRECTIONS, ...STREET_SUFFIXES, ...NAME_WORDS }));
export const ABBREVIATED_WORDS = [...ABBREVIATIONS.keys()];
const DIRECTION_KEYS = new Set(Object.values(DIRECTIONS));
const STREET_SUFFIX_KEYS = new Set(Object.values(STREET_SUFFIXES));

/** Returns the lowercase ASCII words of `text`: "Coeur d’Alène" gives ["coeur", "dalene"]. */
export function splitWords(text) {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\p{M}'‘’ʻ`]/gu, '')
    .toLowerCase();
  const withoutInitials = foldedText.replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1');
  return withoutInitials.match(/[a-z0-9]+/g) ?? [];
}

export function abbreviateWord(word) {
  return ABBREVIATIONS.get(word) ?? word;
}

export function joinSearchKey(words) {
  return words.map(abbreviateWord).join(' ');
}

export function buildSearchKey(text) {
  return joinSearchKey(splitWords(text));
}

/** Abbreviations of the words that start with `prefix`: "sain" gives ["st", "ste"]. */
export function listAbbreviationsByPrefix(prefix) {
  const matches = [...ABBREVIATIONS].filter(([word]) => word.startsWith(prefix));
  return [...new Set(matches.map(([, abbreviation]) => abbreviation))];
}

export function isDirection(word) {
  return DIRECTION_KEYS.has(abbreviateWord(word));
}

export function isStreetSuffix(word) {
  return STREET_SUFFIX_KEYS.has(abbreviateWord(word));
}
