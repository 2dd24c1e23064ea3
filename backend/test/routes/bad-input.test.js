import { fuzzRoute } from '@stowhood/dev/routes/fuzz-route.js';
import { listFields } from '@stowhood/dev/routes/generate-corruption.js';
import { listRoutes } from '@stowhood/dev/routes/list-routes.js';
import { createRouteHarness } from '@stowhood/dev/routes/route-harness.js';
import openApiDocument from '../../../openapi/openapi.json';
import { setUpTestStack } from '../support/test-stack.js';

const { schemas } = openApiDocument.components;
// `npm run bench -- faults` sends many more.
const REQUESTS_PER_FIELD = 2;

const stack = setUpTestStack();
let harness;

beforeAll(async () => {
  harness = await createRouteHarness(stack);
});

test.each(listRoutes(openApiDocument))('$name answers bad input without a 5xx', async (route) => {
  const requestCount = REQUESTS_PER_FIELD * (listFields(route, schemas).length + 1);

  const results = await fuzzRoute(harness, route, { schemas, requestCount, seed: 1 });

  expect(results.filter(({ status }) => status >= 500)).toEqual([]);
});
