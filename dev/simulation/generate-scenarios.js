/** A step is `[action, minDays, maxDays]`, with the days counted from the step before it. */
const APPROVE = ['approve', 0, 1];
const END = ['end', 0, 60];

const SCENARIO_TEMPLATES = [
  [10, []],
  [10, [['decline', 0, 2]]],
  [8, [['withdraw', 0, 2]]],
  [6, [['approveAndWithdraw', 0, 1], END]],
  [6, [['breakCard', 0, 0], APPROVE, ['repairCard', 1, 2]]],
  [20, [APPROVE, END]],
  [3, [APPROVE]],
  [8, [APPROVE, ['cancel', 0, 3], END]],
  [4, [APPROVE, ['chargeBack', 0, 1], ['cancel', 0, 2], END]],
  [4, [APPROVE, ['chargeBack', 0, 40], END]],
  [4, [APPROVE, ['refundAsGoodwill', 0, 3], ['cancel', 0, 3], END]],
  [5, [APPROVE, ['breakCard', 1, 20], ['repairCard', 60, 60], END]],
  [4, [APPROVE, ['breakCard', 20, 28], ['end', 5, 20], ['repairCard', 0, 0]]],
  [5, [APPROVE, ['breakCard', 20, 28], ['repairCard', 8, 20], ['pay', 0, 0], END]],
  [3, [APPROVE, ['breakBankAccount', 0, 0], ['repairBankAccount', 5, 15], END]],
].map(([weight, value]) => ({ weight, value }));

/** Draws who requests what on which day, and what each side then tries. */
export function generateScenarios(random, market, { bookingCount, dayCount }) {
  const { arrayElement, weightedArrayElement } = random.helpers;
  return Array.from({ length: bookingCount }, () => ({
    renter: arrayElement(market.renters),
    listingIndex: random.number.int(market.listings.length - 1),
    planId: arrayElement([null, ...market.plans.map(({ id }) => id)]),
    startsInDays: arrayElement([0, 0, 2, 5, 10, 14]),
    endingRole: arrayElement(['renter', 'host']),
    steps: scheduleSteps(random, [
      ['request', 0, dayCount - 1],
      ...weightedArrayElement(SCENARIO_TEMPLATES),
    ]),
  }));
}

function scheduleSteps(random, template) {
  let day = 0;
  return template.map(([action, min, max]) => {
    day += random.number.int({ min, max });
    return { action, day };
  });
}
