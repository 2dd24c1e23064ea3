import { isEnclosedSpace } from './listing-options.js';
import { buildQuote } from './pricing.js';

/**
 * US average monthly rent of a self-storage unit, by ascending size. The source is second-hand, so
 * screens say "about". Replace the whole table to update it.
 */
export const SELF_STORAGE_RATES = {
  year: 2024,
  source: 'accio.com/business/self-storage-units-trends',
  units: [
    { areaSqFt: 25, monthlyCents: 3961 },
    { areaSqFt: 50, monthlyCents: 5852 },
    { areaSqFt: 100, monthlyCents: 9162 },
    { areaSqFt: 150, monthlyCents: 12_144 },
    { areaSqFt: 200, monthlyCents: 14_065 },
  ],
};

/** Interpolates between unit sizes. Null below the smallest; the largest's rent above the largest. */
export function estimateSelfStorageCents(areaSqFt) {
  const { units } = SELF_STORAGE_RATES;
  const lowerIndex = units.filter((unit) => unit.areaSqFt <= areaSqFt).length - 1;
  if (lowerIndex < 0) return null;

  const [lower, upper] = units.slice(lowerIndex);
  if (!upper) return lower.monthlyCents;
  const fraction = (areaSqFt - lower.areaSqFt) / (upper.areaSqFt - lower.areaSqFt);
  return Math.round(lower.monthlyCents + fraction * (upper.monthlyCents - lower.monthlyCents));
}

/**
 * Compares the price including the fee with a unit of `unitAreaSqFt`, or returns null when no unit is
 * comparable. `selfStorageCents` is rounded to whole dollars. `savingCents` is rounded down to them,
 * and is 0 when there is no saving.
 */
export function compareWithSelfStorage({ spaceType, areaSqFt, monthlyPriceCents }) {
  const estimateCents = estimateSelfStorageCents(areaSqFt);
  if (!isEnclosedSpace(spaceType) || estimateCents === null) return null;

  const { totalCents } = buildQuote(monthlyPriceCents);
  const selfStorageCents = Math.round(estimateCents / 100) * 100;
  const largestAreaSqFt = Math.max(...SELF_STORAGE_RATES.units.map((unit) => unit.areaSqFt));
  return {
    totalCents,
    selfStorageCents,
    savingCents: Math.max(0, Math.floor((selfStorageCents - totalCents) / 100) * 100),
    unitAreaSqFt: Math.min(areaSqFt, largestAreaSqFt),
  };
}
