import { submitIdentityCheck } from '@stowhood/dev/fixtures/identity.js';
import { createHost, createListing } from '@stowhood/dev/fixtures/listings.js';
import { createUnverifiedMember, generatePhone } from '@stowhood/dev/fixtures/members.js';
import { createStaff } from '@stowhood/dev/fixtures/staff.js';
import { createHolder, generateDocumentNumber } from '@stowhood/dev/specimens/specimens.js';
import { findAccessibilityViolations } from './support/accessibility.js';
import { chooseDocument, uploadSpecimen } from './support/identity-page.js';
import { expect, test } from './support/test.js';

async function requestPhoneCode(page, phone) {
  await page.getByRole('button', { name: 'Verify phone number' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone.replace('+1', ''));
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('heading', { name: 'Enter your code' }).waitFor();
}

test('acceptance check 3: an unverified renter is sent to Verification, and no booking is created', async ({
  stack,
  openApp,
}) => {
  const listing = await createListing(stack, await createHost(stack));
  const renter = await createUnverifiedMember(stack);
  const page = await openApp(renter, { path: `/listings/${listing.id}` });

  await page.getByRole('button', { name: 'Request to book' }).click();

  await expect(page.getByRole('heading', { name: 'Get verified to book' })).toBeVisible();
  expect(await stack.prisma.booking.count({ where: { renterId: renter.id } })).toBe(0);
});

test('a new user passes both checks and returns to the listing', async ({
  stack,
  openApp,
  openConsole,
}) => {
  const listing = await createListing(stack, await createHost(stack));
  const renter = await createUnverifiedMember(stack, { displayName: 'Alex Sample' });
  const holder = createHolder('good', stack.clock.now());
  const page = await openApp(renter, { path: `/listings/${listing.id}` });
  await page.getByRole('button', { name: 'Request to book' }).click();

  await test.step('the user confirms a phone number', async () => {
    const phone = generatePhone();
    await requestPhoneCode(page, phone);
    await page.getByRole('textbox', { name: 'Code' }).fill(stack.inbox.findLatestCode(phone));
  });

  await test.step('the user uploads a license and a selfie', async () => {
    const popup = page.waitForEvent('popup');
    await page.getByRole('button', { name: 'Start ID check' }).click();
    const hostedPage = await popup;
    await chooseDocument(hostedPage, 'license');
    for (const kind of ['front', 'back', 'selfie']) await uploadSpecimen(hostedPage, kind, holder);
    await hostedPage.getByRole('link', { name: 'Back to Stowhood' }).click();
    await expect(page.getByRole('heading', { name: 'We’re checking your ID' })).toBeVisible();
  });

  await test.step('staff approve the check in the console', async () => {
    const consolePage = await openConsole(await createStaff(stack), { path: '/identity-checks' });
    await consolePage
      .getByRole('region', { name: 'ID checks queue' })
      .getByText('Alex Sample')
      .click();
    await expect(consolePage.getByText('ALEX SAMPLE', { exact: true })).toBeVisible();
    await expect(consolePage.getByRole('img', { name: 'Front' })).toBeVisible();
    await expect(consolePage.getByRole('img', { name: 'Selfie' })).toBeVisible();
    await consolePage.getByRole('button', { name: 'Approve' }).click();
    await consolePage.getByLabel('Document number').fill(holder.documentNumber);
    await consolePage.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  });

  await test.step('the app returns by itself, and the request form opens', async () => {
    await page.getByRole('button', { name: 'Request to book' }).click();
    await expect(page.getByRole('textbox', { name: 'Estimated value' })).toBeVisible();
  });

  await test.step('the badges show on the public profile', async () => {
    await page.goto(`/users/${renter.id}`);
    await expect(page.getByText('ID verified')).toBeVisible();
    await expect(page.getByText('Phone verified')).toBeVisible();
  });
});

test('the code step has no accessibility violations', async ({ stack, openApp }) => {
  const page = await openApp(await createUnverifiedMember(stack), { path: '/verification' });
  await requestPhoneCode(page, generatePhone());

  await page.getByRole('textbox', { name: 'Code' }).fill('123');

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('staff approve a number that differs from the reading only after confirming it', async ({
  stack,
  openConsole,
}) => {
  const check = await submitIdentityCheck(stack, await createUnverifiedMember(stack));
  const page = await openConsole(await createStaff(stack), {
    path: `/identity-checks/${check.id}`,
  });
  const dialog = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Approve' }).click();
  await dialog.getByLabel('Document number').fill(generateDocumentNumber());
  await dialog.getByRole('button', { name: 'Approve' }).click();
  await expect(dialog).toContainText('differs from what was read');

  await dialog.getByLabel('What I typed is what the ID shows').check();
  await dialog.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('ID check approved.')).toBeVisible();
});

test('a rejection in the console shows in the app with its reason', async ({
  stack,
  openApp,
  openConsole,
}) => {
  const member = await createUnverifiedMember(stack);
  const check = await submitIdentityCheck(stack, member);
  const page = await openApp(member, { path: '/verification' });
  const consolePage = await openConsole(await createStaff(stack), {
    path: `/identity-checks/${check.id}`,
  });

  await consolePage.getByRole('button', { name: 'Reject' }).click();
  await consolePage.getByRole('radio', { name: 'The selfie does not match' }).check();
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

  await expect(page.getByRole('group', { name: 'Photo ID check' })).toContainText(
    'We couldn’t match your selfie',
  );
});
