import { doNamesMatch, findIneligibilityReason, getEligibilityDate } from '../src/identity.js';

test.each([
  ['an 18th birthday', '2009-01-11', '2030-01-01', '2027-01-11', null],
  ['the day before an 18th birthday', '2009-01-12', '2030-01-01', '2027-01-11', 'under_age'],
  ['February 28 after a leap-day birth', '2008-02-29', '2030-01-01', '2026-02-28', 'under_age'],
  ['March 1 after a leap-day birth', '2008-02-29', '2030-01-01', '2026-03-01', null],
  ['the day of expiry', '1990-01-01', '2027-01-11', '2027-01-11', null],
  ['the day after expiry', '1990-01-01', '2027-01-10', '2027-01-11', 'document_expired'],
])('eligibility on %s', (_name, birthDate, expiryDate, today, expected) => {
  expect(findIneligibilityReason({ birthDate, expiryDate }, today)).toBe(expected);
});

test('the eligibility date does not turn during a US evening', () => {
  expect(getEligibilityDate(new Date('2027-01-12T04:00:00Z'))).toBe('2027-01-11');
});

test.each([
  ['Jordan L.', 'JORDAN LEE', true],
  ['José', 'JOSE GARCIA', true],
  ['Pat O’Brien', 'PATRICK OBRIEN', true],
  ['Sam A.', 'ALEX A SAMPLE', false],
])('whether "%s" matches "%s" is %s', (displayName, documentName, expected) => {
  expect(doNamesMatch(displayName, documentName)).toBe(expected);
});
