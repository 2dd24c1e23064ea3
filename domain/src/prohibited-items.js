/** What no space may hold. `terms` are regular expressions, matched as whole words or plurals. */
export const PROHIBITED_ITEMS = [
  {
    id: 'firearms',
    label: 'Firearms and ammunition',
    terms: '(?:hand|shot)?gun|firearm|rifle|pistol|revolver|ar-?15|glock|ammo|ammunition|bullet',
  },
  {
    id: 'explosives',
    label: 'Explosives and fireworks',
    terms: 'explosive|firework|firecracker|dynamite|grenade|gunpowder|black powder|tannerite',
  },
  {
    id: 'fuel',
    label: 'Fuel outside a vehicle’s own tank',
    terms:
      'gasoline|propane|kerosene|butane|lighter fluid|(?:gas|fuel|diesel|jerry) ?(?:can|canister|drum|jug)|(?:can|drum|jug|barrel)s? of (?:gas|fuel|diesel)',
  },
  {
    id: 'chemicals',
    label: 'Hazardous chemicals',
    terms:
      'chemical|hazardous|hazmat|toxic|radioactive|asbestos|pesticide|solvent|paint thinner|acid|chlorine',
  },
  {
    id: 'drugs',
    label: 'Drugs',
    terms: 'drug|narcotic|cannabis|marijuana|weed|cocaine|heroin|meth|fentanyl',
  },
  { id: 'stolen_goods', label: 'Stolen goods', terms: 'stolen|shoplifted' },
  {
    id: 'food',
    label: 'Perishable food',
    terms: 'perishable|food|groceries|meat|seafood|dairy|fruit|vegetable|fresh produce',
  },
  {
    id: 'organisms',
    label: 'Anything living or dead',
    terms:
      'animal|pet|dog|puppy|puppies|cat|kitten|chicken|reptile|livestock|(?:house)?plant|carcass(?:es)?|corpse|human remains',
  },
  {
    id: 'occupancy',
    label: 'Living in the space',
    terms:
      '(?:live|living|sleep|sleeping) (?:there|here|inside|in (?:it|(?:the|my|our|your) (?:space|unit|garage|shed|room|basement|rv|camper|van|car|boat|trailer)))|stay(?:ing)? (?:overnight|the night)',
  },
];

// Phrases that contain a prohibited term and name something else.
const HARMLESS_PHRASES = [
  '(?:glue|nail|staple|heat|caulk|caulking|spray|paint|grease|massage|water|squirt|nerf|toy|soldering)[ -](?:gun|pistol)',
  'gun[ -]metal|bullet (?:journal|blender|camera)|(?:magic|keystone) bullet',
  '(?:propane|gasoline|kerosene|butane)[ -](?:grill|stove|heater|lamp|engine|powered)',
  'weed[ -](?:whacker|wacker|eater|trimmer)|lead[ -]acid|acid[ -]wash(?:ed)?',
  '(?:food|meat|fruit|vegetable) (?:processor|truck|cart|trailer|container|grinder|slicer|bowl|dehydrator)',
  '(?:canned|dried|dry|non[ -]?perishable) (?:food|fruit|vegetable|meat)',
  '(?:pet|dog|cat|chicken|plant|animal) (?:bed|crate|carrier|cage|tree|toy|house|kennel|coop|wire|pot|stand|print|supplies)',
  '(?:stuffed|toy|plastic|fake|artificial) (?:animal|plant|dog|cat|fruit)|(?:arctic|hobie) cat',
  String.raw`non[ -]\w+|\w+-free|empty (?:\w+ )?(?:can|canister|tank|drum|jug|safe|case)`,
];

// "No guns, ammo or fuel" denies a whole list, but "no sofa, two rifles" denies only the sofa.
const DENIED_NOUN = String.raw`(?!but\b|just\b|only\b|except\b)[\w-]+`;
const DENIED_PHRASE = `${DENIED_NOUN}(?: ${DENIED_NOUN})?`;
const DENIAL = `(?:no|not|nothing|without|(?:free|drained|emptied) of) (?:${DENIED_PHRASE}(?:, ${DENIED_PHRASE}){0,8},? n?or )?${DENIED_PHRASE}`;

function compileWords(source, flags) {
  return new RegExp(String.raw`\b(?:${source})s?\b`, flags);
}

const IGNORED_PATTERN = compileWords([DENIAL, ...HARMLESS_PHRASES].join('|'), 'g');
const DETECTORS = PROHIBITED_ITEMS.map(({ terms, ...rule }) => ({
  rule,
  pattern: compileWords(terms),
}));

/** Returns `{ id, label, matchedText }` for each rule that `description` seems to break. */
export function detectProhibitedItems(description) {
  const text = description
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ')
    .replace(IGNORED_PATTERN, '.');
  return DETECTORS.flatMap(({ rule, pattern }) => {
    const [matchedText] = text.match(pattern) ?? [];
    return matchedText ? { ...rule, matchedText } : [];
  });
}
