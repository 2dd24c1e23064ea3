import { ITEM_SIDE_KEYS, listPresets } from '@stowhood/domain/item-presets';

function defineVehicle(itemCategory, presetLabel, valueDollars, itemDescription) {
  const preset = listPresets(itemCategory).find(({ label }) => label === presetLabel);
  const sides = Object.fromEntries(ITEM_SIDE_KEYS.map((key) => [key, preset[key]]));
  return { itemCategory, itemDescription, itemValueCents: valueDollars * 100, ...sides };
}

function defineGoods(itemCategory, itemAreaSqFt, valueDollars, itemDescription) {
  return { itemCategory, itemDescription, itemValueCents: valueDollars * 100, itemAreaSqFt };
}

/** Each is the item fields of `POST /bookings`. */
export const STORED_ITEMS = {
  car: defineVehicle(
    'vehicle',
    'Compact car',
    9500,
    'A 2016 Honda Fit that I drive about twice a month.',
  ),
  suv: defineVehicle(
    'vehicle',
    'SUV',
    21_000,
    'A 2021 Subaru Outback. Registered, insured and no leaks.',
  ),
  motorcycle: defineVehicle(
    'vehicle',
    'Motorcycle',
    4800,
    'A Triumph Bonneville under a fitted cover.',
  ),
  boat: defineVehicle(
    'boat',
    'Ski boat on a trailer',
    18_000,
    'A bowrider on a single-axle trailer, drained and covered.',
  ),
  camper: defineVehicle(
    'rv',
    'Travel trailer',
    24_000,
    'A travel trailer with empty tanks and the battery removed.',
  ),
  fifthWheel: defineVehicle(
    'rv',
    'Fifth wheel',
    38_000,
    'Our fifth wheel, between two long road trips.',
  ),
  boxes: defineGoods('boxes', 12, 900, 'Ten boxes of books, records and winter clothes.'),
  furniture: defineGoods(
    'furniture',
    45,
    3200,
    'A sofa, a dresser, a floor lamp and my grandmother’s dining table.',
  ),
  stock: defineGoods('business_goods', 40, 4500, 'Cartons of mugs and prints for my online shop.'),
};
