import { parse } from 'mrz';
import { buildCalendarDate } from './build-calendar-date.js';

export const MRZ_LINE_LENGTH = 44;

// What each position of the second line holds: a digit (9), a letter (A) or either (*).
const DATA_LINE_FORMAT = '*********9AAA9999999A9999999**************99';
const DIGIT_BY_LOOKALIKE = { O: '0', Q: '0', D: '0', I: '1', Z: '2', S: '5', G: '6', B: '8' };
const LETTER_BY_LOOKALIKE = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
const REQUIRED_CHECKS = [
  'documentNumberCheckDigit',
  'birthDateCheckDigit',
  'expirationDateCheckDigit',
  'compositeCheckDigit',
];

/**
 * Parses the OCR text of a passport MRZ's second line into `{ documentNumber, birthDate,
 * expiryDate }`. Returns null unless its check digits hold. `today` settles the century of birth.
 */
export function parseDataLine(text, today) {
  if (text.length !== MRZ_LINE_LENGTH) return null;
  const { details, fields } = parse(['P'.padEnd(MRZ_LINE_LENGTH, '<'), correctDigits(text)]);
  const isValid = (name) => details.find(({ field }) => field === name).valid;
  if (!REQUIRED_CHECKS.every(isValid)) return null;

  const recentBirthDate = parseDate(fields.birthDate, '20');
  const birthDate = recentBirthDate > today ? parseDate(fields.birthDate, '19') : recentBirthDate;
  const expiryDate = parseExpiryDate(fields.expirationDate);
  if (!birthDate || !expiryDate) return null;
  return { documentNumber: fields.documentNumber, birthDate, expiryDate };
}

/** Parses the first line into `{ issuer, fullName }`. No check digit covers either. */
export function parseNameLine(text) {
  const line = text.replace(/\d/g, (digit) => LETTER_BY_LOOKALIKE[digit] ?? '<');
  const [familyName, givenNames = ''] = line.slice(5).split('<<');
  return {
    issuer: line.slice(2, 5).replaceAll('<', ''),
    fullName: `${givenNames} ${familyName}`.replaceAll('<', ' ').trim(),
  };
}

function correctDigits(text) {
  return text.replace(/[A-Z]/g, (letter, index) =>
    DATA_LINE_FORMAT[index] === '9' ? (DIGIT_BY_LOOKALIKE[letter] ?? letter) : letter,
  );
}

// Machine-readable passports date from 1980, so "99" is a passport that expired in 1999.
function parseExpiryDate(text) {
  return parseDate(text, text >= '80' ? '19' : '20');
}

function parseDate(text, century) {
  const [, year, month, day] = text?.match(/^(\d\d)(\d\d)(\d\d)$/) ?? [];
  return year ? buildCalendarDate({ year: century + year, month, day }) : null;
}
