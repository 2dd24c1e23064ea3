/** The Ionicons name for each value of the listing enums. SpaceTypeIcon draws the space types. */

export const ITEM_CATEGORY_ICONS = {
  vehicle: 'car-outline',
  boat: 'boat-outline',
  rv: 'bus-outline',
  furniture: 'bed-outline',
  boxes: 'cube-outline',
  business_goods: 'briefcase-outline',
  other: 'shapes-outline',
};

export const SPACE_FEATURE_ICONS = {
  covered: 'umbrella-outline',
  lockable: 'lock-closed-outline',
  camera: 'videocam-outline',
  power: 'flash-outline',
  step_free: 'walk-outline',
};

export const CLIMATE_CONTROL_OPTION = { label: 'Climate controlled', icon: 'snow-outline' };

export const ACCESS_TYPE_ICONS = {
  anytime: 'infinite-outline',
  scheduled: 'time-outline',
  by_appointment: 'calendar-outline',
};

export const ACCESS_METHOD_ICONS = {
  key: 'key-outline',
  code: 'keypad-outline',
  host_present: 'person-outline',
  open: 'lock-open-outline',
};
