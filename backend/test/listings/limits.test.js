import { createDraftListing, createHost } from '@stowhood/dev/fixtures/listings.js';
import { setUpTestStack } from '../support/test-stack.js';

const MONDAY_HOURS = { day: 1, opensAt: '08:00', closesAt: '18:00' };

const stack = setUpTestStack();
let host;
let draft;

beforeAll(async () => {
  host = await createHost(stack);
  draft = await createDraftListing(stack, host);
});

function patchDraft(fields) {
  return host.api.patch(`/listings/${draft.id}`, fields);
}

async function listRefusedFields(fields) {
  const { status, body } = await patchDraft(fields);
  expect(status).toBe(422);
  return Object.keys(body.fields);
}

test.each([
  ['title', 5, 4],
  ['title', 80, 81],
  ['description', 2000, 2001],
  ['address', 5, 4],
  ['address', 200, 201],
  ['accessNotes', 500, 501],
  ['accessInstructions', 1000, 1001],
  ['houseRules', 1000, 1001],
])('%s accepts %d characters and refuses %d', async (field, validLength, invalidLength) => {
  const validText = '📦'.repeat(validLength);

  expect((await patchDraft({ [field]: validText })).body[field]).toBe(validText);
  expect(await listRefusedFields({ [field]: '📦'.repeat(invalidLength) })).toEqual([field]);
});

test.each([
  ['monthlyPriceCents', 500, 499],
  ['monthlyPriceCents', 500_000, 500_001],
  ['spotCount', 1, 0],
  ['spotCount', 100, 101],
  ['widthFt', 1, 0.99],
  ['widthFt', 1000, 1000.01],
  ['lengthFt', 1, 0.99],
  ['lengthFt', 1000, 1000.01],
  ['heightFt', 1, 0.99],
  ['heightFt', 100, 100.01],
  ['entranceWidthFt', 1, 0.99],
  ['entranceWidthFt', 1000, 1000.01],
  ['entranceHeightFt', 1, 0.99],
  ['entranceHeightFt', 100, 100.01],
])('%s accepts %d and refuses %d', async (field, validValue, invalidValue) => {
  expect((await patchDraft({ [field]: validValue })).body[field]).toBe(validValue);
  expect(await listRefusedFields({ [field]: invalidValue })).toEqual([field]);
});

test.each([
  [
    { lat: 85, lng: 180 },
    { lat: 85.01, lng: 180.01 },
  ],
  [
    { lat: -85, lng: -180 },
    { lat: -85.01, lng: -180.01 },
  ],
])('the location accepts %j and refuses %j', async (validPoint, invalidPoint) => {
  expect((await patchDraft(validPoint)).body).toMatchObject(validPoint);
  expect(await listRefusedFields(invalidPoint)).toEqual(['lat', 'lng']);
});

test.each([
  ['a fraction of a cent', 'monthlyPriceCents', 1000.5],
  ['a number sent as text', 'widthFt', '10'],
  ['a title of spaces', 'title', '        '],
  ['a NUL character', 'description', 'dry\0'],
  ['an unknown space type', 'spaceType', 'attic'],
  ['an unknown item category', 'allowedItems', ['piano']],
  ['a repeated item category', 'allowedItems', ['boat', 'boat']],
  ['another currency', 'currency', 'EUR'],
  ['lat without lng', 'lat', 41.9],
  ['a public point chosen by the host', 'approxLat', 41.9],
  ['a status change', 'status', 'active'],
  ['a repeated day', 'accessHours', [MONDAY_HOURS, MONDAY_HOURS]],
  ['hours that end before they start', 'accessHours', [{ ...MONDAY_HOURS, closesAt: '07:00' }]],
])('%s is refused', async (_description, field, value) => {
  expect(await listRefusedFields({ [field]: value })).toEqual([field]);
});

test('a time past 24:00 is refused', async () => {
  const accessHours = [{ ...MONDAY_HOURS, closesAt: '24:01' }];

  expect(await listRefusedFields({ accessHours })).toEqual(['accessHours.0.closesAt']);
});

test('the currency code is accepted in lowercase', async () => {
  expect((await patchDraft({ currency: 'usd' })).body.currency).toBe('USD');
});
