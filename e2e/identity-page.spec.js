import { createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { createPlainImage } from '@stowhood/dev/fixtures/photos.js';
import { createHolder } from '@stowhood/dev/specimens/specimens.js';
import { findAccessibilityViolations } from './support/accessibility.js';
import { chooseDocument, chooseFile, uploadSpecimen } from './support/identity-page.js';
import { VIEWPORTS } from './support/open-app.js';
import { expect, test } from './support/test.js';

test.use({ viewport: VIEWPORTS.regular });

test.beforeEach(async ({ stack, page }) => {
  const member = await createUnverifiedMember(stack);
  await page.goto((await member.api.post('/verification/start')).body.url);
});

test('an expired passport fails before the selfie, with the reason', async ({ stack, page }) => {
  await chooseDocument(page, 'Passport');

  await uploadSpecimen(page, 'photo_page', createHolder('expired', stack.clock.now()));

  await expect(page.getByText('That ID has expired.')).toBeVisible();
});

test('a file that is no image is refused accessibly', async ({ page }) => {
  await chooseDocument(page, 'license');

  await chooseFile(page, Buffer.from('%PDF-1.7'));

  await expect(page.getByRole('alert')).toContainText('couldn’t open that file');
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a photo survives a lost connection and can be sent again', async ({ page, context }) => {
  await chooseDocument(page, 'license');
  await chooseFile(page, await createPlainImage({ width: 640, height: 480 }).jpeg().toBuffer());
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Use this photo' }).click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Use this photo' }).click();

  await expect(page.getByRole('heading', { name: 'Back of your ID' })).toBeVisible();
});
