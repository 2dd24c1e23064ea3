const LINE_LENGTH = 44;
const CHECK_WEIGHTS = [7, 3, 1];

// Utopia, the fictional state of ICAO's own specimens.
export const COUNTRY_CODE = 'UTO';

function computeCheckDigit(text) {
  const values = [...text].map((character) => (character === '<' ? 0 : parseInt(character, 36)));
  return values.reduce((sum, value, index) => sum + value * CHECK_WEIGHTS[index % 3], 0) % 10;
}

function appendCheckDigit(text) {
  return text + computeCheckDigit(text);
}

/** Returns the two lines of a passport's machine-readable zone. */
export function encodeMrz({ familyName, givenName, documentNumber, birthDate, expiryDate }) {
  const encodeDate = (date) => appendCheckDigit(date.slice(2).replaceAll('-', ''));
  const name = `${familyName}<<${givenName}`.replaceAll("'", '').replace(/[^A-Z<]/g, '<');
  const number = appendCheckDigit(documentNumber.padEnd(9, '<'));
  const [birth, expiry] = [encodeDate(birthDate), encodeDate(expiryDate)];
  const personalNumber = appendCheckDigit('184226'.padEnd(14, '<'));
  const compositeDigit = computeCheckDigit(number + birth + expiry + personalNumber);
  return [
    `P<${COUNTRY_CODE}${name}`.padEnd(LINE_LENGTH, '<').slice(0, LINE_LENGTH),
    `${number}${COUNTRY_CODE}${birth}<${expiry}${personalNumber}${compositeDigit}`,
  ];
}
