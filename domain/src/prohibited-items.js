import { HARMLESS_PHRASES, PROHIBITED_TERMS } from './prohibited-terms.js';

/** What no space may hold. */
export const PROHIBITED_ITEMS = [
  { id: 'firearms', label: 'Firearms and ammunition' },
  { id: 'explosives', label: 'Explosives and fireworks' },
  { id: 'fuel', label: 'Fuel outside a vehicle’s own tank' },
  { id: 'chemicals', label: 'Hazardous chemicals' },
  { id: 'drugs', label: 'Drugs' },
  { id: 'stolen_goods', label: 'Stolen goods' },
  { id: 'food', label: 'Perishable food' },
  { id: 'organisms', label: 'Anything living or dead' },
  { id: 'occupancy', label: 'Living in the space' },
];

// "No guns, ammo or fuel" negates a whole list, but "no sofa, two rifles" negates only the sofa.
const NEGATOR =
  "no|nothing|without|(?:free|drained|emptied) of|(?:not|never|[a-z]+n't)(?: be| have| store)?(?: any)?";
const NEGATED_WORD = String.raw`(?!(?:and|but|just|only|except)\b)[\w-]+`;
const NEGATED_PHRASE = `${NEGATED_WORD}(?: ${NEGATED_WORD})?`;
const NEGATIONS = [
  `(?:${NEGATOR}) (?:${NEGATED_PHRASE}(?:, ${NEGATED_PHRASE}){0,8},? n?or )?${NEGATED_PHRASE}`,
  String.raw`\w+(?: tanks?| cans?)?(?: is| are| will be)? (?:removed|drained|emptied|shut off|not included)`,
  String.raw`non[ -]\w+(?: food)?|\w+[ -]free|empty (?:\w+ )?(?:can|canister|tank|drum|jug|safe|case|cabinet)`,
];

// A noun phrase ends at punctuation, at the end of a line, or before a function word.
const FUNCTION_WORD =
  'and|or|plus|in|inside|on|at|for|from|with|to|over|during|until|while|that|which|i|we|is|are|will|would|too';
const NOUN_PHRASE_END = String.raw`(?=s?(?: ?$| ?[^\w '-]| - | (?:${FUNCTION_WORD})\b))`;

function compileWords(alternatives, flags) {
  return new RegExp(String.raw`\b(?:${alternatives.join('|')})s?\b`, flags);
}

function compileDetector({ terms, headNouns = [] }) {
  return compileWords([...terms, ...headNouns.map((nouns) => `(?:${nouns})${NOUN_PHRASE_END}`)]);
}

const IGNORED_PATTERN = compileWords([...NEGATIONS, ...HARMLESS_PHRASES], 'g');
const DETECTORS = PROHIBITED_ITEMS.map((rule) => ({
  rule,
  pattern: compileDetector(PROHIBITED_TERMS[rule.id]),
}));

/** Returns `{ id, label, matchedText }` for each rule that `description` seems to break. */
export function detectProhibitedItems(description) {
  const text = description
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .replace(IGNORED_PATTERN, '.');
  return DETECTORS.flatMap(({ rule, pattern }) => {
    const [matchedText] = text.match(pattern) ?? [];
    return matchedText ? { ...rule, matchedText } : [];
  });
}
