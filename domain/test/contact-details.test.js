import { hasContactDetails, needsContactWarning } from '../src/contact-details.js';

test.each([
  '(312) 555-0142',
  'call 312.555.0142 after six',
  'my cell is 3125550142',
  'phone:312-555-0142',
  '+1 312 555 0142',
  '+13125550142',
  '1-312-555-0142',
  '312–555–0142',
  '3 1 2 5 5 5 0 1 4 2',
  'three one two five five five zero one four two',
  'text me at 555-0142',
  '+44 20 7946 0958',
  'Maya.Ortiz+garage@Example.co.uk',
  'maya (at) example (dot) com',
  'maya at example dot com',
  'mayaortiz at gmail',
  'josé@example.com',
  'maya @ example . com',
  'my number is 555-0142',
  '312/555-1420',
  '312/555/0142',
  '312/555/1420',
  '(650) 250-1000',
  '1-800-250-1000',
  'call me at 650 250 1000',
  'my cell is 312/555/1420',
])('detects a contact detail in "%s"', (text) => {
  expect(hasContactDetails(text)).toBe(true);
});

test.each([
  '$1,200 for 12 months',
  'worth $2000-3000',
  'it weighs 800-1200 lbs',
  'covered up to $1,000,000.00',
  '10x20x8',
  `10'6" by 20.5 ft`,
  'boxes are 18 18 24 and 24 24 30',
  '2027-01-15',
  '01/15/2027 - 02/15/2027',
  '3.12.2027 10:30',
  '60647',
  'Chicago, IL 60647-1234',
  '60614 60647',
  '2140 N Damen Ave, unit 301',
  'see you @ 5.30',
  'meet @ 5.pm',
  'I’m @ home.Thanks',
  'text me, is it 500-1000 sq ft',
  'they weigh 250 300 1000 lbs',
  '200/250/1000',
  'prices are 219 / 349 / 1299',
  'tiers of 225-450-1200',
  'the safes weigh 300 450 1100',
  '+100.00 2027-01-08',
  'I’ll be at home. Come by',
  'look at the blue dot on the map',
  'VIN 1HGCM82633A004352',
])('ignores "%s"', (text) => {
  expect(hasContactDetails(text)).toBe(false);
});

test.each([
  [undefined, true],
  ['requested', true],
  ['declined', true],
  ['approved', false],
  ['active', false],
  ['completed', false],
])('with booking status %s, needsContactWarning is %s', (bookingStatus, expected) => {
  expect(needsContactWarning('312-555-0142', bookingStatus)).toBe(expected);
});
