/** Builders of the steps in the screen tables. A step is `async (page, { account, demo })`. */
import { createApiClient, requireSuccess } from '@stowhood/dev/fixtures/api-client.js';
import { createHolder, renderSpecimenImage } from '@stowhood/dev/specimens/specimens.js';
import { chooseFile } from '../support/identity-page.js';
import { fillTextFields } from '../support/request-steps.js';
import { WEB_BUILD_URLS } from '../support/web-build.js';

/** Chromium logs this for each request that fails or gets an error status. */
export const FAILED_REQUEST = /^Failed to load resource/;

export function resolvePath(path, { pathParameters }) {
  return path.replace(/\{(\w+)\}/g, (_placeholder, key) => pathParameters[key]);
}

/** `name` is a whole accessible name or a regular expression. */
export function pressControl(name, role = 'button') {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

export function fillFields(textsByLabel) {
  return (page) => fillTextFields(page, textsByLabel);
}

export function openPath(path) {
  return (page, { demo }) => page.goto(resolvePath(path, demo));
}

/** Opens the URL that the API's `route` returns to the row's account. */
export function openHostedPage(route) {
  return async (page, { account, demo }) => {
    const api = createApiClient(demo.urls.apiUrl, account.token);
    await page.goto((await requireSuccess(api.post(route))).url);
  };
}

export function showMail({ html }) {
  return (page) => page.setContent(html);
}

export function waitForText(text) {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function waitForSkeleton(page) {
  return page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
}

/** `specimen` is a key of SPECIMENS. */
export function chooseIdImage(imageKind, specimen = 'good') {
  const holder = createHolder(specimen, new Date());
  return async (page) => chooseFile(page, await renderSpecimenImage(specimen, imageKind, holder));
}

function routeApiPath(apiPath, handleRoute) {
  return (page, { demo }) =>
    page.route(`${WEB_BUILD_URLS.apiUrl}${resolvePath(apiPath, demo)}*`, handleRoute);
}

export function abortRequests(apiPath) {
  return routeApiPath(apiPath, (route) => route.abort());
}

export function stallRequests(apiPath) {
  return routeApiPath(apiPath, () => {});
}

export function stubResponse(apiPath, response) {
  return routeApiPath(apiPath, (route) => route.fulfill(response));
}
