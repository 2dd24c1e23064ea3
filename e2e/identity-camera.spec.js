import { createUnverifiedMember } from '@stowhood/dev/fixtures/members.js';
import { buildLaunchOptions } from './support/chromium.js';
import { chooseDocument } from './support/identity-page.js';
import { VIEWPORTS } from './support/open-app.js';
import { expect, test } from './support/test.js';

const FAKE_CAMERA_FLAGS = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

test.use({
  viewport: VIEWPORTS.regular,
  launchOptions: [
    ({ stack }, use) => use(buildLaunchOptions(stack, FAKE_CAMERA_FLAGS)),
    { scope: 'worker' },
  ],
});

test('camera photos that cannot be read can be sent for review anyway', async ({ stack, page }) => {
  const member = await createUnverifiedMember(stack);
  await page.goto((await member.api.post('/verification/start')).body.url);
  await chooseDocument(page, 'Passport');

  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use this photo' }).click();
  await page.getByRole('button', { name: 'Send for review anyway' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page.getByRole('heading', { name: 'Sent for review' })).toBeVisible();
});
