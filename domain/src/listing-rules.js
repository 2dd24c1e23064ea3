import { formatPrice } from './money.js';
import { formatFeet } from './typed-numbers.js';

export const MAX_LISTING_PHOTOS = 20;

export const LISTING_STATUS_LABELS = {
  draft: 'Draft',
  active: 'Active',
  paused: 'Paused',
  deleted: 'Deleted',
};

export const LISTING_RULES = {
  title: { label: 'Title', minLength: 5, maxLength: 80 },
  description: { label: 'Description', maxLength: 2000 },
  widthFt: { label: 'Width', min: 1, max: 1000, format: formatFeet },
  lengthFt: { label: 'Length', min: 1, max: 1000, format: formatFeet },
  heightFt: { label: 'Height', min: 1, max: 100, format: formatFeet },
  entranceWidthFt: { label: 'Entrance width', min: 1, max: 1000, format: formatFeet },
  entranceHeightFt: { label: 'Entrance height', min: 1, max: 100, format: formatFeet },
  spotCount: { label: 'Spots', min: 1, max: 100, isInteger: true },
  monthlyPriceCents: {
    label: 'Monthly price',
    min: 500,
    max: 500_000,
    isInteger: true,
    format: formatPrice,
  },
  address: { label: 'Street address', minLength: 5, maxLength: 200 },
  lat: { label: 'Latitude', min: -85, max: 85 },
  lng: { label: 'Longitude', min: -180, max: 180 },
  accessNotes: { label: 'Access notes', maxLength: 500 },
  accessInstructions: { label: 'Private instructions', maxLength: 1000 },
  houseRules: { label: 'House rules', maxLength: 1000 },
  photoIds: {
    maxCount: MAX_LISTING_PHOTOS,
    maxCountMessage: `A listing can have at most ${MAX_LISTING_PHOTOS} photos.`,
  },
};

const PUBLISH_REQUIREMENTS = {
  spaceType: 'Choose the type of space.',
  widthFt: 'Enter the width.',
  lengthFt: 'Enter the length.',
  address: 'Enter the street address.',
  lat: 'Place the pin on your space.',
  photoIds: 'Add at least one photo.',
  accessType: 'Choose when renters can visit.',
  allowedItems: 'Choose what can be stored.',
  monthlyPriceCents: 'Set a monthly price.',
  title: 'Give your listing a title.',
};

/** Returns `{ field, message }` for each value that `listing` still needs to be published. */
export function listPublishBlockers(listing) {
  return Object.entries(PUBLISH_REQUIREMENTS)
    .filter(([field]) => listing[field] == null || listing[field].length === 0)
    .map(([field, message]) => ({ field, message }));
}

/** The area of one spot, rounded to two decimals, or null until both sides are known. */
export function computeArea({ widthFt, lengthFt }) {
  return widthFt && lengthFt ? Math.round(widthFt * lengthFt * 100) / 100 : null;
}

export function isListingFull({ spotCount, takenSpotCount }) {
  return takenSpotCount >= spotCount;
}
