import { seedMarketplace } from '@stowhood/dev/marketplace/seed-marketplace.js';
import { ALLOWED_CALLERS } from '@stowhood/dev/routes/access-table.js';
import { listRoutes } from '@stowhood/dev/routes/list-routes.js';
import { createRouteHarness } from '@stowhood/dev/routes/route-harness.js';
import pg from 'pg';
import openApiDocument from '../../../openapi/openapi.json';
import { setUpTestStack } from '../support/test-stack.js';

// Enough for every list to gain rows, and too few for search to change its plan.
const LISTING_COUNT = 700;
const UNPAGED_LIST_PATHS = [
  '/earnings/csv',
  '/me/deletion-preview',
  '/me/export',
  '/saved-spaces/ids',
];
const LIST_ROUTES = listRoutes(openApiDocument).filter(
  ({ path, parameters }) =>
    UNPAGED_LIST_PATHS.includes(path) || parameters.some(({ name }) => name === 'cursor'),
);
// The examples' year and map area hold too few of the seeded rows.
const QUERIES = { 'GET /earnings/csv': { year: 2025 }, 'GET /listings': { bbox: '-95,37,-82,46' } };

const stack = setUpTestStack();
let shortLists;
let longLists;

beforeAll(async () => {
  const harness = await createRouteHarness(stack);
  shortLists = await fetchLists(harness);
  await seedMarketplace(stack, harness.records, LISTING_COUNT);
  longLists = await fetchLists(harness);
});

async function fetchLists(harness) {
  const listsByRouteName = {};
  for (const route of LIST_ROUTES) {
    const [callerName] = ALLOWED_CALLERS[route.name];
    const { example, sendRequest } = await harness.prepareCall(route, callerName);

    const querySpy = jest.spyOn(pg.Client.prototype, 'query');
    const { text } = await sendRequest({ ...example, query: QUERIES[route.name] ?? example.query });
    listsByRouteName[route.name] = { text, statementCount: querySpy.mock.calls.length };
    querySpy.mockRestore();
  }
  return listsByRouteName;
}

test.each(LIST_ROUTES)('$name runs no more SQL statements for a longer list', ({ name }) => {
  const [shortList, longList] = [shortLists[name], longLists[name]];

  expect(longList.text.length).toBeGreaterThan(1.5 * shortList.text.length);
  expect(shortList.statementCount).toBeGreaterThan(0);
  expect(longList.statementCount).toBeLessThanOrEqual(shortList.statementCount);
});
