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

test('reports each rule once, with the text that matched', () => {
  expect(detectProhibitedItems('Guns, ammo and fireworks')).toEqual([
    { id: 'firearms', label: 'Firearms and ammunition', matchedText: 'guns' },
    { id: 'explosives', label: 'Explosives and fireworks', matchedText: 'fireworks' },
  ]);
});
