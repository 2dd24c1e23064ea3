import fc from 'fast-check';
import { formatAmount, formatPrice } from '../src/money.js';
import {
  formatArea,
  formatDimensions,
  formatFeet,
  formatFeetInput,
  formatMoneyInput,
  parseFeet,
  parseMoney,
  validateParsedNumber,
} from '../src/typed-numbers.js';

fc.configureGlobal({ seed: 20_270_108 });

const cents = fc.integer({ min: 0, max: 100_000_000 });
const wholeFeet = fc.integer({ min: 1, max: 1000 });
const inches = fc.integer({ min: 0, max: 11 });

describe('parseMoney', () => {
  test.each([
    ['$1,200', 120_000],
    ['1200.5', 120_050],
    [' $ 85 ', 8500],
    ['85$', 8500],
    ['120 dollars', 12_000],
    ['120.', 12_000],
    ['.99', 99],
    ['', null],
  ])('reads "%s" as %s cents', (text, expectedCents) => {
    expect(parseMoney(text)).toEqual({ value: expectedCents });
  });

  test.each([
    ['1,5', /comma/],
    ['12,00', /comma/],
    ['0,500', /comma/],
    ['1.200,50', /comma/],
    ['1.200', /two digits/],
    ['-5', /Enter an amount/],
    ['1e3', /Enter an amount/],
    ['1 200', /Enter an amount/],
  ])('explains why "%s" is refused', (text, expectedMessage) => {
    expect(parseMoney(text).error).toMatch(expectedMessage);
  });

  test.each([formatPrice, formatAmount, formatMoneyInput])('inverts %p', (format) => {
    fc.assert(
      fc.property(cents, (value) => {
        expect(parseMoney(format(value))).toEqual({ value });
      }),
    );
  });
});

describe('parseFeet', () => {
  test.each([
    '10.5',
    `10'6"`,
    `10' 6`,
    '10’6”',
    `10'6''`,
    `10'-6"`,
    '10 ft 6 in',
    '10 Feet, 6 inches',
    '10.5ft.',
    '126 in',
  ])('reads %s as 10.5 feet', (text) => {
    expect(parseFeet(text)).toEqual({ value: 10.5 });
  });

  test.each([
    ['1,5', /comma/],
    [`10'12"`, /under 12/],
    ['10 6', /Enter feet/],
    [`10.5'6"`, /Enter feet/],
    ['10x20', /Enter feet/],
    ['3 m', /Enter feet/],
    ['-4', /Enter feet/],
  ])('explains why %s is refused', (text, expectedMessage) => {
    expect(parseFeet(text).error).toMatch(expectedMessage);
  });

  test('gives every notation of one length the same value', () => {
    fc.assert(
      fc.property(wholeFeet, inches, (feet, inchCount) => {
        const expected = parseFeet(`${feet * 12 + inchCount} in`);
        expect(expected.value).toBeCloseTo(feet + inchCount / 12);
        expect(parseFeet(`${feet}'${inchCount}"`)).toEqual(expected);
        expect(parseFeet(`${feet} ft ${inchCount} in`)).toEqual(expected);
      }),
    );
  });

  test('inverts formatFeetInput', () => {
    fc.assert(
      fc.property(fc.nat(100_000), (hundredths) => {
        const lengthFt = hundredths / 100;
        expect(parseFeet(formatFeetInput(lengthFt))).toEqual({ value: lengthFt });
      }),
    );
  });

  test('inverts formatFeet for whole inches', () => {
    fc.assert(
      fc.property(fc.nat(12_000), (inchCount) => {
        const parsed = parseFeet(`${inchCount}"`);
        expect(parseFeet(formatFeet(parsed.value))).toEqual(parsed);
      }),
    );
  });
});

test.each([parseMoney, parseFeet])(
  '%p yields an error, a blank or a non-negative number',
  (parse) => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(...`0123456789.,$'" -ftine`) });
    fc.assert(
      fc.property(numberLikeText, (text) => {
        const { value, error } = parse(text);
        return error ? value === undefined : value === null || value >= 0;
      }),
      { numRuns: 2000 },
    );
  },
);

test('blank text is valid only for an optional number', () => {
  const rule = { label: 'Width', min: 1, max: 10 };

  expect(validateParsedNumber(parseFeet(' '), rule)).toBe('Width is required.');
  expect(validateParsedNumber(parseFeet(' '), rule, { isOptional: true })).toBeUndefined();
});

test.each([
  [10, '10 ft'],
  [10.5, '10 ft 6 in'],
  [0.5, '6 in'],
  [9.99, '10 ft'],
])('formatFeet shows %s as %s', (lengthFt, expectedText) => {
  expect(formatFeet(lengthFt)).toBe(expectedText);
});

test.each([
  [8, '8'],
  [8.1, '8.1'],
  [8.58, `8'7"`],
])('formatFeetInput shows %s as %s', (lengthFt, expectedText) => {
  expect(formatFeetInput(lengthFt)).toBe(expectedText);
});

test('formatDimensions leaves out an unknown height', () => {
  expect(formatDimensions({ widthFt: 10, lengthFt: 20.5, heightFt: null })).toBe('10 × 20.5 ft');
});

test('formatArea rounds and groups thousands', () => {
  expect(formatArea(1200.4)).toBe('1,200 sq ft');
});
