/** Advice for a host who chooses the allowed items. None of it is enforced. */
import { hasRoof, SPACE_TYPE_LABELS } from './listing-options.js';

export const VEHICLE_CATEGORIES = ['vehicle', 'boat', 'rv'];
export const GOODS_CATEGORIES = ['furniture', 'boxes', 'business_goods'];

const SUGGESTED_ITEMS = {
  garage: ['vehicle', ...GOODS_CATEGORIES],
  driveway: VEHICLE_CATEGORIES,
  parking: ['vehicle'],
  outdoor_lot: VEHICLE_CATEGORIES,
  basement: GOODS_CATEGORIES,
  closet: ['boxes'],
  shed: ['furniture', 'boxes', 'other'],
  warehouse: [...VEHICLE_CATEGORIES, ...GOODS_CATEGORIES],
  room: GOODS_CATEGORIES,
};

const WALK_IN_SPACE_TYPES = ['basement', 'closet', 'room'];
/** Each category as it reads inside a sentence. */
export const ITEM_NOUNS = {
  vehicle: 'a vehicle',
  boat: 'a boat',
  rv: 'an RV',
  furniture: 'furniture',
  boxes: 'boxes',
  business_goods: 'business goods',
  other: 'an item',
};

export function getSuggestedItems(spaceType) {
  return SUGGESTED_ITEMS[spaceType] ?? [];
}

export function allowsVehicles({ allowedItems }) {
  return allowedItems.some((category) => VEHICLE_CATEGORIES.includes(category));
}

/** Returns a question for the host when an allowed item is odd for the space, else undefined. */
export function findAllowedItemsWarning({ spaceType, allowedItems, features }) {
  const oversizedItems = allowedItems.filter((category) => isOversized(category, spaceType));
  if (oversizedItems.length > 0) {
    const spaceName = SPACE_TYPE_LABELS[spaceType].toLowerCase();
    return `Would ${joinNouns(oversizedItems)} really get into a ${spaceName}?`;
  }

  const goods = allowedItems.filter((category) => GOODS_CATEGORIES.includes(category));
  if (!hasRoof({ spaceType, features }) && goods.length > 0) {
    return `Rain and sun can ruin ${joinNouns(goods)} left in the open. Is this space right for that?`;
  }
  return undefined;
}

function isOversized(category, spaceType) {
  if (spaceType === 'shed') return category === 'rv';
  return WALK_IN_SPACE_TYPES.includes(spaceType) && VEHICLE_CATEGORIES.includes(category);
}

function joinNouns(categories) {
  return categories.map((category) => ITEM_NOUNS[category]).join(' or ');
}
