/** Typical sizes, so that a renter can describe an item without measuring it. */
import { GOODS_CATEGORIES } from './item-suggestions.js';
import { ITEM_CATEGORY_LABELS } from './listing-options.js';
import { formatArea, formatFeet } from './typed-numbers.js';

export const ITEM_SIDE_KEYS = ['itemLengthFt', 'itemWidthFt', 'itemHeightFt'];

function definePreset(label, shape, [itemLengthFt, itemWidthFt, itemHeightFt]) {
  return { label, shape, itemLengthFt, itemWidthFt, itemHeightFt };
}

// A boat is measured on its trailer, tongue included.
const PRESETS_BY_CATEGORY = {
  vehicle: [
    definePreset('Motorcycle', 'motorcycle', [7.5, 3, 4]),
    definePreset('Compact car', 'car', [14, 5.75, 4.75]),
    definePreset('Sedan', 'car', [16, 6, 4.75]),
    definePreset('SUV', 'suv', [16.5, 6.5, 5.75]),
    definePreset('Minivan', 'suv', [17, 6.75, 5.75]),
    definePreset('Pickup', 'pickup', [19.5, 6.75, 6.5]),
  ],
  boat: [
    definePreset('Jet ski on a trailer', 'boat', [14, 5, 5]),
    definePreset('Fishing boat on a trailer', 'boat', [21, 7.5, 6]),
    definePreset('Ski boat on a trailer', 'boat', [25, 8.5, 7.5]),
    definePreset('Pontoon on a trailer', 'pontoon', [27, 8.5, 9]),
    definePreset('Cruiser on a trailer', 'boat', [32, 8.5, 11]),
  ],
  rv: [
    definePreset('Teardrop trailer', 'camper', [13, 6.5, 6]),
    definePreset('Camper van', 'motorhome', [20, 7, 9.5]),
    definePreset('Travel trailer', 'camper', [26, 8, 11]),
    definePreset('Class C', 'motorhome', [28, 8.5, 11]),
    definePreset('Fifth wheel', 'camper', [35, 8.5, 13]),
    definePreset('Class A', 'motorhome', [36, 8.5, 12.5]),
  ],
};

/** Things that a renter can count. `volumeCuFt` is the room that one takes when stacked. */
export const COMMON_OBJECTS = [
  { id: 'small_box', label: 'Small boxes', category: 'boxes', volumeCuFt: 1.5 },
  { id: 'large_box', label: 'Large boxes', category: 'boxes', volumeCuFt: 4.5 },
  { id: 'bin', label: 'Bins and suitcases', category: 'boxes', volumeCuFt: 5 },
  { id: 'sofa', label: 'Sofas', category: 'furniture', volumeCuFt: 65 },
  { id: 'bed', label: 'Beds', category: 'furniture', volumeCuFt: 60 },
  { id: 'table', label: 'Tables and desks', category: 'furniture', volumeCuFt: 35 },
  { id: 'chair', label: 'Chairs', category: 'furniture', volumeCuFt: 10 },
  { id: 'dresser', label: 'Dressers and shelves', category: 'furniture', volumeCuFt: 30 },
  { id: 'pallet', label: 'Loaded pallets', category: 'business_goods', volumeCuFt: 70 },
  { id: 'carton', label: 'Stock cartons', category: 'business_goods', volumeCuFt: 3 },
  { id: 'file_cabinet', label: 'File cabinets', category: 'business_goods', volumeCuFt: 15 },
  { id: 'appliance', label: 'Large appliances', category: 'other', volumeCuFt: 35 },
  { id: 'bicycle', label: 'Bicycles', category: 'other', volumeCuFt: 25 },
];

export const MAX_OBJECT_COUNT = 200;

// Stacks are 5 ft high, and a fifth of the floor stays free to reach them.
const USABLE_CU_FT_PER_SQ_FT = 4;

const MEASURED_ITEM_NOUNS = { vehicle: 'vehicle', boat: 'boat', rv: 'RV' };
const SIDE_ADJECTIVES = { itemLengthFt: 'long', itemWidthFt: 'wide', itemHeightFt: 'high' };

/** True when `category` is sized by counting objects, and false when by measuring its sides. */
export function isSizedByCount(category) {
  return GOODS_CATEGORIES.includes(category);
}

export function listPresets(category) {
  return PRESETS_BY_CATEGORY[category] ?? [];
}

/** The preset with exactly the category and sides of `item`, if any. */
export function findPreset(item) {
  return listPresets(item.itemCategory).find((preset) =>
    ITEM_SIDE_KEYS.every((key) => preset[key] === item[key]),
  );
}

/** Whole square feet of floor for `objectCounts`, which maps COMMON_OBJECTS ids to counts. */
export function estimateAreaSqFt(objectCounts) {
  const totalCuFt = COMMON_OBJECTS.reduce(
    (sum, { id, volumeCuFt }) => sum + volumeCuFt * (objectCounts[id] ?? 0),
    0,
  );
  return Math.ceil(totalCuFt / USABLE_CU_FT_PER_SQ_FT);
}

/** A short name: "Sedan", "24 ft boat" or "Boxes". */
export function getItemName(item) {
  const preset = findPreset(item);
  if (preset) return preset.label;

  const { itemCategory, itemLengthFt } = item;
  if (!itemLengthFt) return ITEM_CATEGORY_LABELS[itemCategory];
  return `${formatFeet(itemLengthFt)} ${MEASURED_ITEM_NOUNS[itemCategory] ?? 'item'}`;
}

/** The name, with the floor area when there is one: "24 ft boat" or "Boxes · 15 sq ft". */
export function describeItem(item) {
  const name = getItemName(item);
  return item.itemAreaSqFt ? `${name} · ${formatArea(item.itemAreaSqFt)}` : name;
}

/** "24 ft long, 8 ft wide" or "About 15 sq ft of floor". Empty when no size is known. */
export function describeItemSize(item) {
  if (item.itemAreaSqFt) return `About ${formatArea(item.itemAreaSqFt)} of floor`;
  return ITEM_SIDE_KEYS.filter((key) => item[key])
    .map((key) => `${formatFeet(item[key])} ${SIDE_ADJECTIVES[key]}`)
    .join(', ');
}
