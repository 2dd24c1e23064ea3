import { BOOKING_RULES, validateStartDate } from '@stowhood/domain/booking-rules';
import { validateText } from '@stowhood/domain/field-rules';
import { formatMoneyInput, parseMoney, validateParsedNumber } from '@stowhood/domain/typed-numbers';
import { findItemProblem, parseItem, toItemValues } from '../../components/items/itemForm';

function selectInitialItem({ allowedItems }, storedItem) {
  if (allowedItems.includes(storedItem?.itemCategory)) return storedItem;
  return allowedItems.length === 1 ? { itemCategory: allowedItems[0] } : null;
}

export function buildDefaultValues({ listing, storedItem, earliestStartDate }) {
  return {
    ...toItemValues(selectInitialItem(listing, storedItem)),
    startDate: earliestStartDate,
    itemDescription: '',
    itemValue: '',
    planId: null,
    acceptRules: false,
  };
}

/** The form values that carry over from an earlier `booking`, which stores no object counts. */
export function toReusedValues(booking) {
  const { objectCounts, ...itemValues } = toItemValues(booking);
  return {
    ...itemValues,
    itemDescription: booking.itemDescription,
    itemValue: formatMoneyInput(booking.itemValueCents),
    planId: booking.planId,
  };
}

/** The first thing that the fields above the rules still need, as a sentence. */
export function findRequestProblem(values, earliestStartDate) {
  return (
    validateStartDate(values.startDate, earliestStartDate) ??
    findItemProblem(values) ??
    validateText(values.itemDescription, BOOKING_RULES.itemDescription) ??
    validateParsedNumber(parseMoney(values.itemValue), BOOKING_RULES.itemValueCents)
  );
}

/** The fields of `POST /bookings` that the form holds. */
export function toRequestFields(values) {
  const { objectCounts, ...itemFields } = parseItem(values);
  return {
    ...itemFields,
    startDate: values.startDate,
    itemDescription: values.itemDescription.trim(),
    itemValueCents: parseMoney(values.itemValue).value,
    planId: values.planId ?? undefined,
    acceptRules: values.acceptRules,
  };
}
