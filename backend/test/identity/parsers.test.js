import { encodeAamva } from '@stowhood/dev/specimens/encode-aamva.js';
import { encodeMrz } from '@stowhood/dev/specimens/encode-mrz.js';
import fc from 'fast-check';
import { parseAamva } from '../../src/identity/reading/parse-aamva.js';
import { parseDataLine, parseNameLine } from '../../src/identity/reading/parse-mrz.js';

const TODAY = '2027-01-11';
const FIELDS = { documentNumber: 'X40318276', birthDate: '1988-12-05', expiryDate: '2031-03-27' };
const HOLDER = { ...FIELDS, givenName: 'ALEX', familyName: 'SAMPLE' };

describe('parseAamva', () => {
  test.each([1, 2, 3, 4, 8, 10])('reads version %i', (version) => {
    expect(parseAamva(encodeAamva(HOLDER, version))).toEqual({
      ...FIELDS,
      fullName: 'ALEX SAMPLE',
      issuer: 'FK',
    });
  });

  test('does not mistake part of a name for an element code', () => {
    const text = encodeAamva({ ...HOLDER, givenName: 'DAQUAN', familyName: 'GOLDBACH' }, 10);

    expect(parseAamva(text)).toMatchObject(FIELDS);
  });

  test('refuses a date that does not exist', () => {
    expect(parseAamva(encodeAamva(HOLDER, 10).replace('DBA0327', 'DBA0230'))).toBeNull();
  });

  test('refuses a barcode that is not from a license', () => {
    expect(parseAamva('M1SAMPLE/ALEX EABC123 ORDSFO')).toBeNull();
  });
});

describe('parseDataLine', () => {
  // The specimen in ICAO Doc 9303.
  const ICAO_LINE = 'L898902C36UTO7408122F1204159ZE184226B<<<<<10';
  const ICAO_FIELDS = {
    documentNumber: 'L898902C3',
    birthDate: '1974-08-12',
    expiryDate: '2012-04-15',
  };

  test('reads the standard’s specimen', () => {
    expect(parseDataLine(ICAO_LINE, TODAY)).toEqual(ICAO_FIELDS);
  });

  test('corrects letters that stand where digits belong', () => {
    expect(parseDataLine(ICAO_LINE.replace('7408122', '74OBIZ2'), TODAY)).toEqual(ICAO_FIELDS);
  });

  test.each([
    ['birthDate', '2010-06-30'],
    ['birthDate', '1930-06-30'],
    ['expiryDate', '1999-06-30'],
  ])('finds the century of the %s %s', (name, date) => {
    const [, dataLine] = encodeMrz({ ...HOLDER, [name]: date });

    expect(parseDataLine(dataLine, TODAY)[name]).toBe(date);
  });

  test('never returns a wrong date after one misread character', () => {
    const { birthDate, expiryDate } = ICAO_FIELDS;
    const characters = fc.constantFrom(...'0123456789ABDGIOSZ<');
    const property = fc.property(fc.nat(43), characters, (index, character) => {
      const line = ICAO_LINE.slice(0, index) + character + ICAO_LINE.slice(index + 1);
      const fields = parseDataLine(line, TODAY);
      return !fields || (fields.birthDate === birthDate && fields.expiryDate === expiryDate);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('parseNameLine puts the given names first', () => {
  expect(parseNameLine('P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<')).toEqual({
    issuer: 'UTO',
    fullName: 'ANNA MARIA ERIKSSON',
  });
});
