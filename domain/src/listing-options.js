/** The enums that describe a listing, with the words that users see for each value. */

export const SPACE_TYPE_LABELS = {
  garage: 'Garage',
  driveway: 'Driveway',
  parking: 'Parking spot',
  outdoor_lot: 'Outdoor lot',
  basement: 'Basement',
  closet: 'Closet',
  shed: 'Shed',
  warehouse: 'Warehouse',
  room: 'Room',
};

export const ACCESS_TYPE_LABELS = {
  anytime: 'Any time',
  scheduled: 'Set hours',
  by_appointment: 'By appointment',
};

export const ACCESS_METHOD_LABELS = {
  key: 'Key',
  code: 'Code',
  host_present: 'Host lets you in',
  open: 'Open access',
};

export const SPACE_FEATURE_LABELS = {
  covered: 'Covered',
  lockable: 'Lockable',
  camera: 'Camera',
  power: 'Power outlet',
  step_free: 'Step-free',
};

export const ITEM_CATEGORY_LABELS = {
  vehicle: 'Vehicle',
  boat: 'Boat',
  rv: 'RV',
  furniture: 'Furniture',
  boxes: 'Boxes',
  business_goods: 'Business goods',
  other: 'Other',
};

export const VEHICLE_CONDITION_LABELS = {
  registered: 'Registered',
  insured: 'Insured',
  no_leaks: 'No leaks',
  on_trailer: 'On a trailer',
};

export const SPACE_TYPES = Object.keys(SPACE_TYPE_LABELS);
export const ACCESS_TYPES = Object.keys(ACCESS_TYPE_LABELS);
export const ACCESS_METHODS = Object.keys(ACCESS_METHOD_LABELS);
export const SPACE_FEATURES = Object.keys(SPACE_FEATURE_LABELS);
export const ITEM_CATEGORIES = Object.keys(ITEM_CATEGORY_LABELS);
export const VEHICLE_CONDITIONS = Object.keys(VEHICLE_CONDITION_LABELS);

const OPEN_AIR_SPACE_TYPES = ['driveway', 'parking', 'outdoor_lot'];

export function isEnclosedSpace(spaceType) {
  return !OPEN_AIR_SPACE_TYPES.includes(spaceType);
}

export function hasRoof({ spaceType, features = [] }) {
  return isEnclosedSpace(spaceType) || features.includes('covered');
}
