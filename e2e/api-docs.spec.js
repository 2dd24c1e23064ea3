import { expect, test } from './support/test.js';
import { WEB_BUILD_URLS } from './support/web-build.js';

test('the API reference lists the routes', async ({ page }) => {
  await page.goto(`${WEB_BUILD_URLS.apiUrl}/docs`);

  await expect(page.getByText('Exchange a sign-in code for a session token')).toBeVisible();
});
