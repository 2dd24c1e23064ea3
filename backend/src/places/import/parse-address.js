import { splitWords } from '../search-keys.js';
import { findStateCode } from '../us-states.js';

const FIELD_NAMES = ['lon', 'lat', 'number', 'street', 'city', 'region', 'postcode'];
export const REQUIRED_FIELD_NAMES = ['lon', 'lat', 'number', 'street'];
const MAX_FIELD_LENGTH = 100;
const INVALID_CHARACTER_PATTERN = /[\p{Control}\ufffd\p{Surrogate}]/u;
const COORDINATE_PATTERN = /^[-+−]?\d+([.,]\d+)?(e[-+]?\d+)?$/i;
const HOUSE_NUMBER_PATTERN = /^\d+(-\d+)?[A-Z]?( 1\/2)?$/;
// A spreadsheet drops a ZIP code's leading zeros, and may add ".0".
const POSTCODE_PATTERN = /^(?:(\d{5})[- ]?\d{4}|(\d{3,5})(?:\.0+)?)$/;

/** Validates one record's `fields`. Returns `{ address }`, or `{ cause }` if it must be rejected. */
export function parseAddress(fields) {
  const text = {};
  for (const name of FIELD_NAMES) {
    text[name] = String(fields[name] ?? '')
      .replace(/\s+/g, ' ')
      .trim();
    const problem = findTextProblem(name, text[name]);
    if (problem) return { cause: `${name.toUpperCase()} ${problem}` };
  }
  const rejectField = (name, expected) => ({
    cause: `${name.toUpperCase()} ${JSON.stringify(text[name])} is not ${expected}`,
  });

  const lng = parseCoordinate(text.lon, 180);
  if (lng === undefined) return rejectField('lon', 'a number from -180 to 180');
  const lat = parseCoordinate(text.lat, 90);
  if (lat === undefined) return rejectField('lat', 'a number from -90 to 90');
  const houseNumber = normalizeHouseNumber(text.number);
  if (!HOUSE_NUMBER_PATTERN.test(houseNumber)) return rejectField('number', 'a house number');
  if (splitWords(text.street).length === 0) return rejectField('street', 'a street name');
  const stateCode = text.region && findStateCode(text.region);
  if (stateCode === undefined) return rejectField('region', 'a US state');
  const zipCode = text.postcode && parseZipCode(text.postcode);
  if (zipCode === undefined) return rejectField('postcode', 'a ZIP code');

  const [street, city] = [text.street, text.city].map(formatName);
  return { address: { houseNumber, street, city, stateCode, zipCode, lat, lng } };
}

function findTextProblem(name, text) {
  if (!text && REQUIRED_FIELD_NAMES.includes(name)) return 'is empty';
  if (text.length > MAX_FIELD_LENGTH) return `is longer than ${MAX_FIELD_LENGTH} characters`;
  if (INVALID_CHARACTER_PATTERN.test(text)) return 'is not valid text; save the file as UTF-8';
  return undefined;
}

// A coordinate is under 1,000, so a comma in it can only be a decimal comma.
function parseCoordinate(text, limit) {
  if (!COORDINATE_PATTERN.test(text)) return undefined;
  const degrees = Number(text.replace(',', '.').replace('−', '-'));
  return Math.abs(degrees) <= limit ? degrees : undefined;
}

function normalizeHouseNumber(text) {
  return text
    .toUpperCase()
    .replace(/\.00?$/, '')
    .replace(/^(\d{1,3}),(\d{3})$/, '$1$2')
    .replace(/[- ]([A-Z])$/, '$1');
}

function parseZipCode(text) {
  const match = text.match(POSTCODE_PATTERN);
  return match ? (match[1] ?? match[2].padStart(5, '0')) : undefined;
}

/** "SW MCKINLEY AVE" gives "SW McKinley Ave". */
function formatName(text) {
  return text
    .toLowerCase()
    .replace(/(?<=^|[\s\-/.]|\bmc|\b[od]['’])\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(/(?<=^| )[NS][ew](?= |$)/g, (direction) => direction.toUpperCase());
}
