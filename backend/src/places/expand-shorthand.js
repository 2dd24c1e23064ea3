import { splitWords } from './search-keys.js';
import { STATE_NAMES } from './us-states.js';

// Unlike the abbreviations in search-keys.js, these may also be the start of a longer word.
const WORDS_BY_SHORTHAND = new Map(
  Object.entries({
    bch: 'beach',
    cnmi: 'mp',
    colo: 'colorado',
    fla: 'florida',
    jct: 'junction',
    lk: 'lake',
    mtn: 'mountain',
    no: 'north',
    penna: 'pennsylvania',
    phila: 'philadelphia',
    pk: 'park',
    pt: 'port',
    so: 'south',
    spgs: 'springs',
    usvi: 'vi',
    va: 'virginia',
    vlg: 'village',
    vly: 'valley',
  }),
);

/** Spells out informal short forms ("colo spgs"), and a state code that stands alone. */
export function expandShorthand(words) {
  const fullWords = words.map((word) => WORDS_BY_SHORTHAND.get(word) ?? word);
  const stateName = fullWords.length === 1 && STATE_NAMES[fullWords[0].toUpperCase()];
  return stateName ? splitWords(stateName) : fullWords;
}
