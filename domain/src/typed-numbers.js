/**
 * Money and lengths as people type them. Each parser returns `{ value }` or `{ error }`, where
 * `error` is a message for the user. Blank text yields `{ value: null }`.
 */
import { validateNumber } from './field-rules.js';

const INCHES_PER_FOOT = 12;
const DECIMAL = String.raw`\d+\.?\d*|\.\d+`;
const DOLLARS_PATTERN = new RegExp(String.raw`^\$? ?(${DECIMAL}) ?(?:\$|usd|dollars?)?$`);
const FEET_PATTERN = new RegExp(`^(${DECIMAL})'?$`);
const INCHES_PATTERN = new RegExp(`^(${DECIMAL})"$`);
const FEET_AND_INCHES_PATTERN = new RegExp(String.raw`^(\d+)'[ ,-]*(${DECIMAL})"?$`);
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

const AMBIGUOUS_COMMA_MESSAGE =
  'That comma could mean a decimal or thousands. Use a period for decimals, like 1.5.';

/** Parses "$1,200" or "1200.5" into whole cents. */
export function parseMoney(typedText) {
  const text = normalizeNumberText(typedText);
  if (text === '') return { value: null };
  if (/,\d/.test(text)) return { error: AMBIGUOUS_COMMA_MESSAGE };

  const [, dollars] = text.match(DOLLARS_PATTERN) ?? [];
  if (!dollars) return { error: 'Enter an amount like 120 or $1,200.50.' };
  if (/\.\d{3}/.test(dollars)) return { error: 'Use at most two digits after the period.' };
  return { value: Math.round(Number(dollars) * 100) };
}

/** Parses `10.5`, `10'6"`, `10 ft 6 in` or `126 in` into feet, rounded to two decimals. */
export function parseFeet(typedText) {
  const text = normalizeLengthUnits(normalizeNumberText(typedText));
  if (text === '') return { value: null };

  const [, feet, inches] = text.match(FEET_AND_INCHES_PATTERN) ?? text.match(FEET_PATTERN) ?? [];
  if (Number(inches) >= INCHES_PER_FOOT) return { error: 'Inches after feet must be under 12.' };
  if (feet) return { value: convertToFeet(feet, inches) };

  const [, totalInches] = text.match(INCHES_PATTERN) ?? [];
  if (totalInches) return { value: convertToFeet(0, totalInches) };

  if (/,\d/.test(text)) return { error: AMBIGUOUS_COMMA_MESSAGE };
  return { error: 'Enter feet like 10.5, or feet and inches like 10\'6".' };
}

export function parseCount(typedText) {
  const text = normalizeNumberText(typedText);
  if (text === '') return { value: null };
  return /^\d+$/.test(text) ? { value: Number(text) } : { error: 'Enter a whole number.' };
}

/** Checks a parser's result against a number `rule`. Returns a message, or undefined when valid. */
export function validateParsedNumber({ value, error }, rule, { isOptional = false } = {}) {
  if (error) return error;
  if (value === null) return isOptional ? undefined : `${rule.label} is required.`;
  return validateNumber(value, rule);
}

/** Rounds to the inch: 10.5 is "10 ft 6 in", 10 is "10 ft" and 0.5 is "6 in". */
export function formatFeet(lengthFt) {
  const totalInches = Math.round(lengthFt * INCHES_PER_FOOT);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = totalInches % INCHES_PER_FOOT;
  if (inches === 0) return `${feet} ft`;
  return feet === 0 ? `${inches} in` : `${feet} ft ${inches} in`;
}

/** "10 × 20.5 ft", or "10 × 20.5 × 8 ft" when `heightFt` is given. */
export function formatDimensions({ widthFt, lengthFt, heightFt }) {
  const sides = [widthFt, lengthFt, heightFt].filter(Boolean);
  return `${sides.map((side) => Number(side.toFixed(1))).join(' × ')} ft`;
}

export function formatArea(areaSqFt) {
  return `${Math.round(areaSqFt).toLocaleString('en-US')} sq ft`;
}

/** The text that an input shows for a stored amount: 12000 is "120" and 12050 is "120.50". */
export function formatMoneyInput(cents) {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

/** The text that an input shows for a stored length: 8.58 is `8'7"`, while 8 and 8.1 stay decimal. */
export function formatFeetInput(lengthFt) {
  const feet = Math.floor(lengthFt);
  const inches = Math.round((lengthFt - feet) * INCHES_PER_FOOT);
  const hasWholeInches = inches > 0 && convertToFeet(feet, inches) === lengthFt;
  return hasWholeInches ? `${feet}'${inches}"` : String(lengthFt);
}

// Removes only the commas that group thousands, so that any other comma can be reported.
function normalizeNumberText(text) {
  return text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\d,.]+/g, (number) =>
      GROUPED_THOUSANDS.test(number) ? number.replace(/,/g, '') : number,
    );
}

// Phone keyboards substitute curly quotes for ' and ".
function normalizeLengthUnits(text) {
  return text
    .replace(/ ?(inches|inch|in\.?|["“”″]|['‘’]{2})/g, '"')
    .replace(/ ?(feet|foot|ft\.?|['‘’′])/g, "'");
}

function convertToFeet(feet, inches = 0) {
  return Math.round((Number(feet) + Number(inches) / INCHES_PER_FOOT) * 100) / 100;
}
