/** The warnings on a booking request. Renter and host see the same ones, and none blocks it. */
import { assessFit } from './item-fit.js';
import { GOODS_CATEGORIES, VEHICLE_CATEGORIES } from './item-suggestions.js';
import { hasRoof, ITEM_CATEGORY_LABELS } from './listing-options.js';
import { formatPrice } from './money.js';
import { detectProhibitedItems } from './prohibited-items.js';

/** Each `list…Warnings` function returns `[{ code, title, message }]`. */
export function listDescriptionWarnings(itemDescription) {
  return detectProhibitedItems(itemDescription).map(({ id, label, matchedText }) => ({
    code: `prohibited_${id}`,
    title: `The description mentions “${matchedText}”`,
    message: `Never allowed on Stowhood: ${label.toLowerCase()}.`,
  }));
}

export function listWeatherWarnings(itemCategory, space) {
  if (!GOODS_CATEGORIES.includes(itemCategory) || hasRoof(space)) return [];
  const goods = ITEM_CATEGORY_LABELS[itemCategory].toLowerCase();
  return [
    {
      code: 'weather',
      title: 'This space is open to the weather',
      message: `Rain and sun can ruin ${goods} left outside.`,
    },
  ];
}

/** `planCoverageCents` is nullish without a plan. */
export function listCoverageWarnings({ itemValueCents, planCoverageCents }) {
  if (!planCoverageCents || !(itemValueCents > planCoverageCents)) return [];
  return [
    {
      code: 'value_above_coverage',
      title: 'Worth more than the plan covers',
      message: `The plan covers up to ${formatPrice(planCoverageCents)} of the estimated ${formatPrice(itemValueCents)}.`,
    },
  ];
}

function listFitWarnings(item, space) {
  const { verdict, message } = assessFit(item, space);
  return verdict === 'too_big' ? [{ code: 'too_big', title: 'It may not fit', message }] : [];
}

/** `request` has the item fields of a booking and its `planCoverageCents`. */
export function listRequestWarnings(request, space) {
  return [
    ...listDescriptionWarnings(request.itemDescription),
    ...listFitWarnings(request, space),
    ...listWeatherWarnings(request.itemCategory, space),
    ...listCoverageWarnings(request),
  ];
}

/** The cheapest of `plans` that covers `itemValueCents` in full, if any. */
export function findCoveringPlan(plans, itemValueCents) {
  return plans
    .filter(({ coverageCents }) => coverageCents >= itemValueCents)
    .sort((first, second) => first.monthlyCostCents - second.monthlyCostCents)[0];
}

/** The covering plan, or the one with the most coverage when `itemValueCents` exceeds them all. */
export function findRecommendedPlan(plans, itemValueCents) {
  const maxCoverageCents = Math.max(...plans.map(({ coverageCents }) => coverageCents));
  return findCoveringPlan(plans, Math.min(itemValueCents, maxCoverageCents));
}

/** The host's `vehicleConditions` bind only vehicles, boats and RVs. */
export function listApplicableConditions(itemCategory, vehicleConditions) {
  return VEHICLE_CATEGORIES.includes(itemCategory) ? vehicleConditions : [];
}
