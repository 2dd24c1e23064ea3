import { createMember } from '@stowhood/dev/fixtures/members.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { expect, test } from './support/test.js';

// Starts with no results, so that a count can only belong to the typed text.
const EMPTY_SEARCH = { path: '/members?q=nobody' };
const SUSPENSION = { status: 'suspended', suspensionReason: 'Asked for cash.' };

/** Holds the page's search requests, and resolves to a function that releases them. */
async function holdSearchRequests(page) {
  let releaseRequests;
  const released = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(/[?&]q=/, (route) => released.then(() => route.continue()));
  return releaseRequests;
}

async function submitSearch(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

test('Enter opens the only result once it arrives', async ({ stack, openConsole }) => {
  const member = await createMember(stack, { displayName: 'Odile Vasquez' });
  const page = await openConsole(await createStaff(stack), EMPTY_SEARCH);
  const releaseRequests = await holdSearchRequests(page);

  await submitSearch(page, 'odile');
  releaseRequests();

  await expect(page).toHaveURL(new RegExp(`/members/${member.id}$`));
});

test('typing after Enter keeps the results open', async ({ stack, openConsole }) => {
  await createMember(stack, { displayName: 'Thaddeus Brandt' });
  const page = await openConsole(await createStaff(stack), EMPTY_SEARCH);
  const releaseRequests = await holdSearchRequests(page);

  await submitSearch(page, 'thaddeus');
  await page.keyboard.press('Space');
  releaseRequests();

  await expect(page.getByText('1 found', { exact: true })).toBeVisible();
});

test('Enter on several results opens none of them later', async ({ stack, openConsole }) => {
  await createMember(stack, { displayName: 'Ines Zubiri' });
  await createMember(stack, { displayName: 'Mateo Zubiri', ...SUSPENSION });
  const page = await openConsole(await createStaff(stack), EMPTY_SEARCH);
  await submitSearch(page, 'zubiri');
  await page.getByText('2 found', { exact: true }).waitFor();

  await page.getByRole('button', { name: 'Suspended' }).click();

  await expect(page.getByText('1 found', { exact: true })).toBeVisible();
});
