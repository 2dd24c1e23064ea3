import { createMember, generateEmail } from '@stowhood/dev/fixtures/members.js';
import { createPlainImage } from '@stowhood/dev/fixtures/photos.js';
import { findAccessibilityViolations } from './support/accessibility.js';
import { expect, test } from './support/test.js';

const NEW_PROFILE = { displayName: '', city: '', termsAcceptedAt: null, termsVersion: null };

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getSelectedTab(page, name) {
  return page.getByRole('tab', { name, selected: true });
}

async function requestEmailCode(page, email) {
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
}

async function enterReceivedCode(page, stack, destination) {
  await expect.poll(() => stack.inbox.findLatestCode(destination)).toBeDefined();
  await page.getByRole('textbox', { name: 'Code' }).fill(stack.inbox.findLatestCode(destination));
}

test('acceptance check 1: a new user gets Profile setup, and Continue needs the terms', async ({
  openApp,
  stack,
}) => {
  const email = generateEmail();
  const page = await openApp();
  await requestEmailCode(page, email);
  await enterReceivedCode(page, stack, email);

  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await page.getByLabel('Name').fill('Maya Chen');
  await page.getByRole('textbox', { name: 'City' }).fill('Chicago, IL');
  await expect(getButton(page, 'Continue')).toBeDisabled();

  await page.getByRole('checkbox', { name: /I accept the terms/ }).check();
  await getButton(page, 'Continue').click();
  await expect(getSelectedTab(page, 'Search')).toBeVisible();
});

test('a member signs in by SMS and skips Profile setup', async ({ openApp, stack }) => {
  const member = await createMember(stack);
  const page = await openApp();

  await getButton(page, 'Continue with phone').click();
  await page.getByLabel('Phone number').pressSequentially(member.phone.replace('+1', ''));
  await getButton(page, 'Send code').click();
  await enterReceivedCode(page, stack, member.phone);

  await expect(getSelectedTab(page, 'Search')).toBeVisible();
});

test('Profile setup saves the chosen photo', async ({ openApp, stack }) => {
  const member = await createMember(stack, { termsAcceptedAt: null, termsVersion: null });
  const buffer = await createPlainImage().jpeg().toBuffer();
  const page = await openApp(member);

  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await page.getByRole('checkbox').check();
  await getButton(page, 'Continue').click();

  await expect(getSelectedTab(page, 'Search')).toBeVisible();
  expect((await member.api.get('/me')).body.photoUrl).toMatch(/^http/);
});

test('a link opened while signed out is followed after sign-in', async ({ openApp, stack }) => {
  const member = await createMember(stack);
  const page = await openApp(undefined, { path: '/rentals' });

  await requestEmailCode(page, member.email);
  await enterReceivedCode(page, stack, member.email);

  await expect(getSelectedTab(page, 'Rentals')).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ openApp, stack }) => {
  const member = await createMember(stack);
  await member.api.delete('/auth/session');

  const page = await openApp(member);

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
});

test('a member accepts a new version of the terms', async ({ openApp, stack }) => {
  const member = await createMember(stack, { termsVersion: null });
  const page = await openApp(member);

  await page.getByRole('checkbox', { name: /I accept the terms/ }).check();
  await getButton(page, 'Continue').click();

  await expect(getSelectedTab(page, 'Search')).toBeVisible();
  expect((await member.api.get('/me')).body.hasAcceptedCurrentTerms).toBe(true);
});

for (const colorScheme of ['light', 'dark']) {
  test(`Profile setup has no accessibility violations in ${colorScheme} mode`, async ({
    openApp,
    stack,
  }) => {
    const page = await openApp(await createMember(stack, NEW_PROFILE), { colorScheme });
    await expect(getButton(page, 'Continue')).toBeVisible();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
