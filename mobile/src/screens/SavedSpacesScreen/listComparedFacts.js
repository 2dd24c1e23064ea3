import { assessFit } from '@stowhood/domain/item-fit';
import { getItemName } from '@stowhood/domain/item-presets';
import {
  ACCESS_TYPE_LABELS,
  hasRoof,
  isEnclosedSpace,
  SPACE_FEATURE_LABELS,
  SPACE_TYPE_LABELS,
} from '@stowhood/domain/listing-options';
import { formatPrice } from '@stowhood/domain/money';
import { buildQuote } from '@stowhood/domain/pricing';
import { formatDimensions } from '@stowhood/domain/typed-numbers';

const TONE_BY_VERDICT = { fits: 'good', tight: 'caution', too_big: 'bad', unknown: 'quiet' };

function describeFit(item, space) {
  if (!space.allowedItems.includes(item.itemCategory))
    return { text: 'Not allowed here', tone: 'bad' };
  const { verdict, message } = assessFit(item, space);
  return { text: message, tone: TONE_BY_VERDICT[verdict] };
}

function describePrice({ isAvailable, monthlyPriceCents }) {
  if (!isAvailable) return { text: 'Not available now', tone: 'quiet' };
  return { text: `${formatPrice(buildQuote(monthlyPriceCents).totalCents)} / month` };
}

function describeShelter(space) {
  if (space.climateControlled) return 'Climate controlled';
  if (isEnclosedSpace(space.spaceType)) return 'Indoors';
  return hasRoof(space) ? 'Covered' : 'Open air';
}

// The shelter row already says whether the space is covered.
function describeFeatures({ features }) {
  const labels = features
    .filter((feature) => feature !== 'covered')
    .map((feature) => SPACE_FEATURE_LABELS[feature]);
  return labels.length > 0 ? { text: labels.join(', ') } : { text: 'None listed', tone: 'quiet' };
}

function describeRating({ rating, reviewCount }) {
  if (rating === null) return { text: 'No reviews yet', tone: 'quiet' };
  return { text: `${rating.toFixed(1)} of 5 (${reviewCount})` };
}

/** One `{ label, text, tone? }` for each row of the comparison. `item` may be null. */
export function listComparedFacts(space, item) {
  return [
    { label: 'Price with fee', ...describePrice(space) },
    item && { label: getItemName(item), ...describeFit(item, space) },
    { label: SPACE_TYPE_LABELS[space.spaceType], text: formatDimensions(space) },
    { label: 'Shelter', text: describeShelter(space) },
    { label: 'Visits', text: ACCESS_TYPE_LABELS[space.accessType] },
    { label: 'Features', ...describeFeatures(space) },
    { label: 'Rating', ...describeRating(space) },
  ].filter(Boolean);
}
