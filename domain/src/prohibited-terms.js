/**
 * The vocabulary of prohibited-item detection, as regular expressions that match whole words and
 * their plurals.
 */

const SHELTER =
  'space|unit|garage|shed|room|basement|rv|camper|motorhome|van|car|truck|boat|trailer';
const FUEL = 'gas|gasoline|fuel|diesel|petrol';
const FUEL_CONTAINER = 'can|canister|container|drum|jug|barrel';

/**
 * By the id in PROHIBITED_ITEMS. `terms` match anywhere. `headNouns` often modify another noun, so
 * they match only at the end of a noun phrase: "my dog", but not "dog crate".
 */
export const PROHIBITED_TERMS = {
  firearms: {
    terms: [
      '(?:hand|shot)?gun|firearm|rifle|pistol|revolver|carbine|musket|muzzleloader|ammo|ammunition',
      String.raw`ar-?15|ak-?47|glock|ruger|mossberg|sig sauer|buckshot|(?:\d+ )?rounds of \.?\d[\w.]*`,
    ],
    headNouns: ['weapon|bullet|(?:12|20)[ -]gauge|9 ?mm'],
  },
  explosives: {
    terms: [
      'explosive|dynamite|tnt|grenade|gunpowder|black powder|tannerite|blasting cap',
      'firework|firecracker|pyrotechnic|bottle rocket|roman candle|sparkler|m-80',
    ],
  },
  fuel: {
    terms: [
      `(?:${FUEL}|jerry) ?(?:${FUEL_CONTAINER})|(?:spare|extra|camp|coleman|racing) (?:${FUEL})`,
      `(?:${FUEL_CONTAINER}|gallon)s? of (?:${FUEL})`,
      '(?:propane|butane|kerosene) (?:tank|cylinder|bottle|can|canister)',
      'acetylene|lighter fluid|heating oil|lamp oil',
    ],
    headNouns: ['gasoline|propane|kerosene|butane'],
  },
  chemicals: {
    terms: [
      'hazardous|hazmat|toxic|radioactive|corrosive|flammable|asbestos|poison',
      '(?:pesti|herbi|insecti)cide|weed killer|(?:paint|lacquer) thinner|mineral spirit|turpentine|acetone',
    ],
    headNouns: ['chemical|solvent|acid|chlorine|bleach|ammonia|lye|freon'],
  },
  drugs: {
    terms: [
      'narcotic|cannabis|marijuana|thc|cocaine|heroin|meth|fentanyl|opioid|lsd|mdma|magic mushroom',
    ],
    headNouns: ['drug|weed'],
  },
  stolen_goods: { terms: ['stolen|shoplifted'] },
  food: {
    terms: ['perishable|groceries|venison|(?:fresh|frozen) (?:produce|fish|food|meal)'],
    headNouns: [
      'food|meat|beef|pork|seafood|dairy|milk|butter|cheese|egg|fruit|vegetable|veggie|potatoes|onion',
    ],
  },
  organisms: {
    terms: [
      'livestock|live (?:animal|fish|bait|plant)|carcass(?:es)?|corpse|taxidermy',
      '(?:human|cremated) remains',
    ],
    headNouns: [
      'animal|pet|dog|puppy|puppies|cat|kitten|chicken|hen|rabbit|goat|bird|parrot|hamster|bee',
      'reptile|snake|lizard|turtle|(?:house)?plant|seedling|fern|ashes',
    ],
  },
  occupancy: {
    terms: [
      `(?:live|living|sleep|sleeping|crash|crashing) (?:there|inside|aboard|[io]n (?:it|(?:the|my|our|your) (?:${SHELTER})))`,
      'stay(?:ing)? in (?:my|our) (?:rv|camper|motorhome|van)',
      '(?:stay|spend)(?:ing)? (?:overnight|the night)|sleep(?:ing)? here|place to (?:live|sleep)',
    ],
  },
};

/** Phrases that contain a prohibited term and name something else. */
export const HARMLESS_PHRASES = [
  '(?:glue|nail|staple|heat|caulk|caulking|spray|paint|grease|rivet|screw|soldering|impact)[ -]gun',
  '(?:massage|tattoo|price|label|tape|radar|water|squirt|nerf|toy)[ -](?:gun|pistol)',
  'gun[ -]metal|(?:magic|keystone|enfield) bullet|black powder[ -]coat(?:ed)?',
  '(?:canned|dried|dry) (?:food|fruit|vegetable|meat)|(?:green|easter) egg',
  '(?:stuffed|toy|plastic|fake|faux|silk|artificial|ceramic) (?:animal|(?:house)?plant|dog|cat|rabbit|bird|fruit|food)',
  '(?:arctic|hobie) cat|(?:vw|volkswagen) rabbit|stolen from (?:me|us|my|our)',
  // Fuel is allowed in a vehicle's own tank.
  String.raw`(?:tank of|runs on) (?:${FUEL}|propane)|(?:gallons? of )?(?:${FUEL}) (?:\w+ )?in (?:the|its) tank`,
];
