import { disclosesAddress, hasHouseNumber } from '../src/address-disclosure.js';

const DAMEN_ADDRESS = '2140 N Damen Ave, Chicago, IL 60647';

test.each([
  ['Garage at 2140 N Damen Ave', DAMEN_ADDRESS],
  ['Behind 2140 NORTH DAMEN AVENUE.', DAMEN_ADDRESS],
  ['Ring at 2140 damen', DAMEN_ADDRESS],
  ['2140 N. Damen', `Apt 2, ${DAMEN_ADDRESS}`],
  ['Lot at 1600 North Avenue', '1600 W North Ave, Chicago, IL'],
  ['12 Saint James Place', '12 St. James Pl'],
  ['Shed, 410 E 5th', '410 East 5th Street, Austin, TX'],
])('"%s" discloses %s', (text, address) => {
  expect(disclosesAddress(text, address)).toBe(true);
});

test.each([
  ['Garage just off Damen Ave', DAMEN_ADDRESS],
  ['2140 sq ft near Damen', DAMEN_ADDRESS],
  ['In Chicago, IL 60647', DAMEN_ADDRESS],
  ['Near the park at 12140 N Damen', DAMEN_ADDRESS],
  ['Garage at 2140 N Damen Ave', ''],
])('"%s" does not disclose "%s"', (text, address) => {
  expect(disclosesAddress(text, address)).toBe(false);
});

test.each([
  [DAMEN_ADDRESS, true],
  ['Chicago, IL 60647', false],
])('hasHouseNumber("%s") is %s', (address, expected) => {
  expect(hasHouseNumber(address)).toBe(expected);
});
