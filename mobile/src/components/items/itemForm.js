import { BOOKING_RULES } from '@stowhood/domain/booking-rules';
import { estimateAreaSqFt, isSizedByCount, ITEM_SIDE_KEYS } from '@stowhood/domain/item-presets';
import { formatFeetInput, parseFeet, validateParsedNumber } from '@stowhood/domain/typed-numbers';

function mapSides(getValue) {
  return Object.fromEntries(ITEM_SIDE_KEYS.map((key) => [key, getValue(key)]));
}

function validateSide(values, key) {
  return validateParsedNumber(parseFeet(values[key]), BOOKING_RULES[key], { isOptional: true });
}

/** The form values that ItemFields edits. `item` may be null. */
export function toItemValues(item) {
  return {
    itemCategory: item?.itemCategory ?? null,
    objectCounts: item?.objectCounts ?? {},
    ...mapSides((key) => (item?.[key] ? formatFeetInput(item[key]) : '')),
  };
}

/** The item that `values` describe, without blank or invalid sides. Null until it has a category. */
export function parseItem(values) {
  const { itemCategory, objectCounts } = values;
  if (!itemCategory) return null;
  if (isSizedByCount(itemCategory)) {
    return {
      itemCategory,
      objectCounts,
      itemAreaSqFt: estimateAreaSqFt(objectCounts) || undefined,
    };
  }
  return {
    itemCategory,
    ...mapSides((key) =>
      validateSide(values, key) ? undefined : (parseFeet(values[key]).value ?? undefined),
    ),
  };
}

/** A sentence for SubmitBar while `values` are incomplete or invalid. */
export function findItemProblem(values) {
  if (!values.itemCategory) return 'Choose what you’re storing.';
  if (isSizedByCount(values.itemCategory)) return undefined;
  const invalidKey = ITEM_SIDE_KEYS.find((key) => validateSide(values, key));
  return invalidKey && `Check the ${BOOKING_RULES[invalidKey].label.toLowerCase()}.`;
}
