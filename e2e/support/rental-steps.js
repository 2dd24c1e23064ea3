import { createApiClient, requireSuccess } from '@stowhood/dev/fixtures/api-client.js';

/** `scope` is a page or a locator. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function confirmDialog(page, buttonName) {
  return pressButton(page.getByRole('alertdialog'), buttonName);
}

/** Runs `openHostedPage`, then taps the sandbox's test card or account named `instrumentLabel`. */
export async function completeHostedSetup(page, openHostedPage, instrumentLabel) {
  const [hostedPage] = await Promise.all([page.waitForEvent('popup'), openHostedPage()]);
  await Promise.all([
    hostedPage.waitForEvent('close'),
    hostedPage.getByRole('button', { name: instrumentLabel }).click(),
  ]);
}

export async function approveRequest(hostPage) {
  await pressButton(hostPage, 'Approve');
  await confirmDialog(hostPage, 'Approve request');
}

export async function writeReview(page, text) {
  await pressButton(page, 'Write a review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Your review').fill(text);
  await pressButton(page, 'Submit review');
}

/** Moves the toolbox's clock, and resolves once the jobs that became due have run. */
export function advanceClock(stack, { days = 0, hours = 0 }) {
  const toolbox = createApiClient(stack.toolboxUrl);
  return requireSuccess(toolbox.post('/api/clock', { advanceHours: days * 24 + hours }));
}
