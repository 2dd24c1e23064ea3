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
