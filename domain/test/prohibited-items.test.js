import { detectProhibitedItems } from '../src/prohibited-items.js';

function detectRuleIds(description) {
  return detectProhibitedItems(description).map(({ id }) => id);
}

test.each([
  ['Two hunting RIFLES in a case', 'firearms'],
  ['A glue gun and a real gun', 'firearms'],
  ['No sofa, two rifles', 'firearms'],
  ['Nothing but ammo', 'firearms'],
  ['No furniture\nGuns', 'firearms'],
  ['Leftover fireworks', 'explosives'],
  ['Mower and three gas cans', 'fuel'],
  ['Grill with a full propane tank', 'fuel'],
  ['Pool chemicals', 'chemicals'],
  ['Some marijuana', 'drugs'],
  ['stolen bikes', 'stolen_goods'],
  ['A freezer full of meat', 'food'],
  ['My houseplants for the winter', 'organisms'],
  ['I would sleep in the van on weekends', 'occupancy'],
  ['Tree stand, a 12 gauge and a few boxes of shells', 'firearms'],
  ['No sofa and guns', 'firearms'],
  ['Bottle rockets from July 4th', 'explosives'],
  ['Generator with 10 gallons of diesel', 'fuel'],
  ['Drums of bleach for my cleaning company', 'chemicals'],
  ['Weed killer', 'chemicals'],
  ['Chest freezer with venison', 'food'],
  ['My rabbit in his hutch', 'organisms'],
  ['My dog\nTwo chairs', 'organisms'],
  ['Planning to live aboard while I fix her up', 'occupancy'],
])('flags %j as %s', (description, ruleId) => {
  expect(detectRuleIds(description)).toEqual([ruleId]);
});

test.each([
  '',
  'A glue gun and two nail guns',
  'gunmetal shelf',
  'Gun-metal gray sedan, a burgundy sofa',
  'Living room set. We live in the city.',
  'Sleeping bags and a sleeper sofa',
  'Catamaran with gas in the tank',
  'Arctic Cat snowmobile',
  'Food processor, meat grinder and canned food',
  'Non-perishable food',
  'Dog crate, plant stands and stuffed animals',
  'Weed whacker and an empty propane tank',
  'Photos in acid-free boxes',
  'Tools, no guns, ammo or fireworks',
  'Nothing hazardous',
])('does not flag %j', (description) => {
  expect(detectRuleIds(description)).toEqual([]);
});

test.each([
  'Sofa with cat scratches and some dog hair',
  'Chemical engineering textbooks',
  'Fruit crates full of records',
  'My dog’s old crate',
  'Sea Ray with a gasoline inboard',
])('does not flag a term that modifies another noun: %j', (description) => {
  expect(detectRuleIds(description)).toEqual([]);
});

test.each([
  'I don’t have any guns or chemicals',
  'Travel trailer, we won’t be sleeping in it',
  'From a smoke free, pet free home',
  'Chest freezer, all food removed',
  'Class C, propane tanks drained',
])('does not flag a negated term: %j', (description) => {
  expect(detectRuleIds(description)).toEqual([]);
});

test.each(['Pontoon, half a tank of gasoline', 'Truck with 10 gallons of diesel in the tank'])(
  'does not flag fuel in a vehicle’s own tank: %j',
  (description) => {
    expect(detectRuleIds(description)).toEqual([]);
  },
);

test('reports each rule once, with the text that matched', () => {
  expect(detectProhibitedItems('Guns, ammo and fireworks')).toEqual([
    { id: 'firearms', label: 'Firearms and ammunition', matchedText: 'guns' },
    { id: 'explosives', label: 'Explosives and fireworks', matchedText: 'fireworks' },
  ]);
});
