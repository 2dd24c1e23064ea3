import { ALLOWED_CALLERS, CALLER_GROUPS } from '@stowhood/dev/routes/access-table.js';
import { listRoutes } from '@stowhood/dev/routes/list-routes.js';
import { createRouteHarness } from '@stowhood/dev/routes/route-harness.js';
import openApiDocument from '../../../openapi/openapi.json';
import { setUpTestStack } from '../support/test-stack.js';
import { findLeakedValues } from './private-values.js';

const { ALL_CALLERS, PARTIES } = CALLER_GROUPS;
const ROUTES = listRoutes(openApiDocument);
const REFUSAL_STATUSES = [401, 403, 404];
// These reveal that the record exists and what state it is in.
const PARTY_REFUSAL_STATUSES = [...REFUSAL_STATUSES, 409, 422];

const stack = setUpTestStack();
let harness;

beforeAll(async () => {
  harness = await createRouteHarness(stack);
});

function findRoute(routeName) {
  return ROUTES.find(({ name }) => name === routeName);
}

function describeAccess(callerName, { status, text }) {
  const leakedValues = findLeakedValues(harness.records, callerName, text);
  if (leakedValues.length > 0) return `leaked ${leakedValues.join(', ')}`;
  if (status < 400) return 'allowed';
  const refusalStatuses = PARTIES.includes(callerName) ? PARTY_REFUSAL_STATUSES : REFUSAL_STATUSES;
  return refusalStatuses.includes(status) ? 'refused' : `${status} ${text}`;
}

test('the access table lists exactly the routes of the OpenAPI document', () => {
  expect(Object.keys(ALLOWED_CALLERS).sort()).toEqual(ROUTES.map(({ name }) => name).sort());
});

test.each(ROUTES)('$name serves only its allowed callers and leaks nothing', async (route) => {
  const actual = {};
  const expected = {};

  for (const callerName of ALL_CALLERS) {
    const { example, sendRequest } = await harness.prepareCall(route, callerName);
    actual[callerName] = describeAccess(callerName, await sendRequest(example));
    expected[callerName] = ALLOWED_CALLERS[route.name]?.includes(callerName)
      ? 'allowed'
      : 'refused';
  }

  expect(actual).toEqual(expected);
});

test.each([
  ['GET /photos/{id}/{variant}', 'query', 404],
  ['POST /gateway/events', 'signingSecret', 401],
  ['GET /identity/{token}', 'headers', 410],
  ...ROUTES.filter(({ path }) => path.startsWith('/identity/{token}/')).map(({ name }) => [
    name,
    'headers',
    404,
  ]),
])('%s is refused without the credential in its %s', async (routeName, part, expectedStatus) => {
  const { example, sendRequest } = await harness.prepareCall(findRoute(routeName), 'anonymous');

  const { status } = await sendRequest({ ...example, [part]: undefined });

  expect(status).toBe(expectedStatus);
});

test.each([
  ['GET /listings/{id}', 'rentedListing'],
  ['GET /listings/{id}', 'vacatedListing'],
  ['GET /listings/{id}', 'draftListing'],
  ['GET /listings/{id}', 'takenDownListing'],
  ['GET /bookings/{id}', 'activeBooking'],
  ['GET /bookings/{id}', 'completedBooking'],
])('%s leaks nothing of %s', async (routeName, recordName) => {
  const { records } = harness;

  for (const callerName of ALL_CALLERS) {
    const { sendRequest } = await harness.prepareCall(findRoute(routeName), callerName);
    const response = await sendRequest({ params: { id: records[recordName].id } });

    expect(findLeakedValues(records, callerName, response.text)).toEqual([]);
  }
});

test('the leak scan detects the private fields in a host’s own view of a listing', () => {
  const { records } = harness;

  const leakedValues = findLeakedValues(records, 'member', JSON.stringify(records.rentedListing));

  expect(leakedValues).toEqual([
    '2141 N Damen Ave',
    '41.920917',
    '-87.670043',
    'The keypad code is 4820.',
  ]);
});
