import {
  findCoveringPlan,
  findRecommendedPlan,
  listApplicableConditions,
  listRequestWarnings,
} from '../src/item-rules.js';

const GARAGE = { spaceType: 'garage', lengthFt: 20, widthFt: 10, areaSqFt: 200, features: [] };
const DRIVEWAY = { ...GARAGE, spaceType: 'driveway' };
const CARPORT = { ...DRIVEWAY, features: ['covered'] };
const REQUEST = {
  itemCategory: 'boxes',
  itemDescription: 'Books',
  itemValueCents: 500_000,
  planCoverageCents: 500_000,
};

describe('listRequestWarnings', () => {
  test.each([
    [
      'a prohibited item',
      { itemDescription: 'Ammo' },
      GARAGE,
      'Never allowed on Stowhood: firearms and ammunition.',
    ],
    ['an item that is too big', { itemAreaSqFt: 250 }, GARAGE, 'Needs about 50 sq ft more floor'],
    ['goods in the open', {}, DRIVEWAY, 'Rain and sun can ruin boxes left outside.'],
    [
      'a value above the coverage',
      { itemValueCents: 500_001 },
      GARAGE,
      'The plan covers up to $5,000 of the estimated $5,000.01.',
    ],
  ])('warns of %s', (_name, changes, space, message) => {
    expect(listRequestWarnings({ ...REQUEST, ...changes }, space)).toMatchObject([{ message }]);
  });

  test.each([
    ['a value equal to the coverage', {}, GARAGE],
    ['any value without a plan', { planCoverageCents: null }, GARAGE],
    ['goods under cover', {}, CARPORT],
    ['a vehicle in the open', { itemCategory: 'vehicle' }, DRIVEWAY],
  ])('does not warn of %s', (_name, changes, space) => {
    expect(listRequestWarnings({ ...REQUEST, ...changes }, space)).toEqual([]);
  });
});

test.each([
  [500_000, 'Basic'],
  [500_001, 'Premium'],
  [2_500_001, undefined],
])('the cheapest plan that covers %d cents is %s', (itemValueCents, planName) => {
  const plans = [
    { name: 'Premium', coverageCents: 2_500_000, monthlyCostCents: 2900 },
    { name: 'Basic', coverageCents: 500_000, monthlyCostCents: 900 },
  ];
  expect(findCoveringPlan(plans, itemValueCents)?.name).toBe(planName);
});

test('the largest plan is recommended for a value that no plan covers', () => {
  const basicPlan = { coverageCents: 500_000, monthlyCostCents: 900 };
  const premiumPlan = { coverageCents: 2_500_000, monthlyCostCents: 2900 };

  expect(findRecommendedPlan([basicPlan, premiumPlan], 3_800_000)).toBe(premiumPlan);
});

test.each([
  ['boat', ['insured']],
  ['boxes', []],
])('the vehicle conditions for %s are %j', (itemCategory, expected) => {
  expect(listApplicableConditions(itemCategory, ['insured'])).toEqual(expected);
});
