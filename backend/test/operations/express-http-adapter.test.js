import { setUpTestStack } from '../support/test-stack.js';

const stack = setUpTestStack();

test('a request and its response are created with the prototypes that Express gives them', async () => {
  const expressApp = stack.app.getHttpAdapter().getInstance();
  let prototypes;
  stack.app.getHttpServer().prependOnceListener('request', (request, response) => {
    prototypes = {
      request: Object.getPrototypeOf(request),
      response: Object.getPrototypeOf(response),
    };
  });

  await fetch(`${stack.apiUrl}/health`);

  expect(prototypes.request).toBe(expressApp.request);
  expect(prototypes.response).toBe(expressApp.response);
});
