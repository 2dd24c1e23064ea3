import { listPathParameterNames, listRoutes } from '@stowhood/dev/routes/list-routes.js';
import openApiDocument from '../../../openapi/openapi.json';
import { setUpTestStack } from '../support/test-stack.js';

const ROUTES = listRoutes(openApiDocument);

const stack = setUpTestStack();

function listRouteNames(isMatch) {
  return ROUTES.filter(isMatch).map(({ name }) => name);
}

test('openapi/openapi.json is current (update it with `npm run openapi`)', async () => {
  const { body } = await stack.api.get('/docs-json');

  expect(openApiDocument).toEqual(body);
});

test('every route has a summary', () => {
  expect(listRouteNames(({ summary }) => !summary)).toEqual([]);
});

test('every path parameter is declared with a type', () => {
  const isDeclared = ({ parameters }, name) =>
    parameters.some((item) => item.in === 'path' && item.name === name && item.schema?.type);

  const routeNames = listRouteNames((route) =>
    listPathParameterNames(route).some((name) => !isDeclared(route, name)),
  );

  expect(routeNames).toEqual([]);
});
