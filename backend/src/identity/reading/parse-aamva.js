import { buildCalendarDate } from './build-calendar-date.js';

// File type, issuer number, versions and entry count, subfile designators, first subfile's type.
const HEADER_PATTERN = /(?:ANSI ?|AAMVA)\d{10,12}(?:[A-Z]{2}\d{8})+\s*(?:DL|ID|EN)?/;

/**
 * Parses the text of a US license or state ID barcode, in any version of the AAMVA standard.
 * Returns `{ documentNumber, fullName, birthDate, expiryDate, issuer }`, or null.
 */
export function parseAamva(text) {
  const header = text.match(HEADER_PATTERN);
  if (!header) return null;

  const elements = parseElements(text.slice(header.index + header[0].length));
  const fields = {
    documentNumber: elements.DAQ,
    fullName: parseName(elements),
    birthDate: parseDate(elements.DBB),
    expiryDate: parseDate(elements.DBA),
    issuer: elements.DAJ ?? null,
  };
  return fields.documentNumber && fields.birthDate && fields.expiryDate ? fields : null;
}

// A code counts only at the start of an element: the name GOLDBACH contains DBA, the expiry code.
function parseElements(body) {
  const lines = body.split(/[\n\r]/).map((line) => line.trim());
  return Object.fromEntries(lines.map((line) => [line.slice(0, 3), line.slice(3).trim()]));
}

function parseName(elements) {
  // Version 1 may hold the whole name in DAA, as "FAMILY,GIVEN,MIDDLE".
  const [leadingName, ...otherNames] = (elements.DAA ?? '').split(',');
  const familyName = elements.DCS ?? elements.DAB ?? leadingName;
  const givenName = elements.DAC ?? elements.DCT ?? otherNames.join(' ');
  return `${givenName} ${familyName}`.replace(/[\s,]+/g, ' ').trim();
}

// Version 1 writes CCYYMMDD and later ones MMDDCCYY. No month is 19 or 20, so the two never clash.
function parseDate(text = '') {
  const match =
    text.match(/^(?<year>(19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/) ??
    text.match(/^(?<month>\d\d)(?<day>\d\d)(?<year>\d{4})$/);
  return match && buildCalendarDate(match.groups);
}
