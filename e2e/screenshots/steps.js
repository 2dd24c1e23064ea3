/** Builders of the steps in the screen tables. A step is `async (page) => void`. */
import { createHolder } from '@stowhood/dev/specimens/specimens.js';
import { uploadSpecimen } from '../support/identity-page.js';
import { fillTextFields } from '../support/request-steps.js';

/** `name` is a whole accessible name or a regular expression. */
export function pressControl(name, role = 'button') {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

export function fillFields(textsByLabel) {
  return (page) => fillTextFields(page, textsByLabel);
}

export function openPath(path) {
  return (page) => page.goto(path);
}

export function waitForText(text) {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function uploadIdImage(imageKind) {
  return (page) => uploadSpecimen(page, imageKind, createHolder('good', new Date()));
}

export function abortRequests(urlPattern) {
  return (page) => page.route(urlPattern, (route) => route.abort());
}

export function stubResponse(urlPattern, response) {
  return (page) => page.route(urlPattern, (route) => route.fulfill(response));
}
