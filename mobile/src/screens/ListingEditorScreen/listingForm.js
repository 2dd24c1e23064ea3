/** Converts between a listing and the editor's form values, which hold numbers as typed. */
import { validateText } from '@stowhood/domain/field-rules';
import { getSuggestedItems } from '@stowhood/domain/item-suggestions';
import { LISTING_RULES, listPublishBlockers } from '@stowhood/domain/listing-rules';
import {
  formatFeetInput,
  formatMoneyInput,
  parseCount,
  parseFeet,
  parseMoney,
  validateParsedNumber,
} from '@stowhood/domain/typed-numbers';

const BLANK_VALUES = {
  spaceType: null,
  features: [],
  climateControlled: false,
  widthFt: '',
  lengthFt: '',
  heightFt: '',
  entranceWidthFt: '',
  entranceHeightFt: '',
  spotCount: '1',
  address: '',
  lat: null,
  lng: null,
  title: '',
  description: '',
  accessType: null,
  accessHours: [],
  accessMethod: null,
  accessNotes: '',
  accessInstructions: '',
  allowedItems: [],
  vehicleConditions: [],
  houseRules: '',
  monthlyPriceCents: '',
};

const FEET_CODEC = { parse: parseFeet, format: formatFeetInput };
const NUMBER_CODECS = {
  widthFt: FEET_CODEC,
  lengthFt: FEET_CODEC,
  heightFt: FEET_CODEC,
  entranceWidthFt: FEET_CODEC,
  entranceHeightFt: FEET_CODEC,
  spotCount: { parse: parseCount, format: String, isRequired: true },
  monthlyPriceCents: { parse: parseMoney, format: formatMoneyInput },
};

/** The editor's input for `listing`, or for a new one: `{ values, photoItems }`. */
export function buildEditorInput(listing) {
  const values = { ...BLANK_VALUES };
  for (const field of Object.keys(values)) {
    const value = listing?.[field];
    if (value != null) values[field] = NUMBER_CODECS[field]?.format(value) ?? value;
  }
  return { values, photoItems: listing?.photos.map((photo) => ({ key: photo.id, photo })) ?? [] };
}

/** Returns the valid input as API `fields`, and a `{ field, message }` in `errors` for the rest. */
export function parseEditorInput({ values, photoItems }) {
  const fields = { photoIds: photoItems.flatMap(({ photo }) => photo?.id ?? []) };
  const errors = [];
  for (const field of Object.keys(BLANK_VALUES)) {
    const { value, message } = parseField(field, values[field]);
    if (message) errors.push({ field, message });
    else fields[field] = value;
  }
  return { fields, errors };
}

/** One `{ field, message }` for each field that is invalid, or missing and required to publish. */
export function listInputProblems({ fields, errors }) {
  const missingFields = listPublishBlockers(fields).filter(({ field }) => field in fields);
  const problems = [...errors, ...missingFields];
  if (fields.accessType === 'scheduled' && fields.accessHours.length === 0) {
    problems.push({ field: 'accessHours', message: 'Choose at least one day for visits.' });
  }
  return problems;
}

/** An unfinished upload replaces “Add at least one photo”, since the host has added one. */
export function addUploadProblem(problems, message) {
  if (!message) return problems;
  return [
    ...problems.filter(({ field }) => field !== 'photoIds'),
    { field: 'photoItems', message },
  ];
}

export function hasUnsavedInput(input, listing) {
  const savedInput = buildEditorInput(listing);
  const hasPendingPhoto = input.photoItems.some(({ photo }) => !photo);
  return (
    hasPendingPhoto ||
    JSON.stringify(parseEditorInput(input)) !== JSON.stringify(parseEditorInput(savedInput))
  );
}

export function hasSuggestedItems({ spaceType, allowedItems }) {
  return allowedItems.join() === getSuggestedItems(spaceType).join();
}

function parseField(field, formValue) {
  const rule = LISTING_RULES[field];
  if (field in NUMBER_CODECS) {
    const { parse, isRequired } = NUMBER_CODECS[field];
    const parsed = parse(formValue);
    return {
      value: parsed.value,
      message: validateParsedNumber(parsed, rule, { isOptional: !isRequired }),
    };
  }
  const isText = rule?.maxLength !== undefined;
  if (!isText) return { value: formValue };

  const text = formValue.trim();
  if (text === '' && rule.minLength) return { value: null };
  return { value: text, message: validateText(text, rule) };
}
