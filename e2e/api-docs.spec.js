import { expect, test } from './support/test.js';
import { WEB_BUILD_URLS } from './support/web-build.js';

test('the API reference lists the routes', async ({ page }) => {
  await page.goto(`${WEB_BUILD_URLS.apiUrl}/docs`);

  await expect(page.getByRole('button', { name: /^GET \/\S+ \w+/ }).first()).toBeVisible();
});
