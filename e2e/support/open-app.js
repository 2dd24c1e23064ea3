import { expect } from '@playwright/test';
import { SESSION_STORAGE_KEY } from '@stowhood/dev/app/browser/tokenStore.js';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  regular: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

function buildStorageState(origin, member) {
  const value = JSON.stringify({ token: member.token, userId: member.id });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: SESSION_STORAGE_KEY, value }] }],
  };
}

/**
 * The `openApp(member?, { path, ...contextOptions })` fixture. It resolves to a phone-sized page in
 * its own browser context, signed in as `member`. Location permission is granted only when
 * `geolocation` (`{ latitude, longitude }`) is given. An uncaught page error fails the test.
 */
export async function provideOpenApp({ browser, stack }, use) {
  const contexts = [];
  const pageErrors = [];

  await use(async (member, { path = '/', ...contextOptions } = {}) => {
    const context = await browser.newContext({
      viewport: VIEWPORTS.regular,
      locale: 'en-US',
      timezoneId: 'America/Chicago',
      reducedMotion: 'reduce',
      permissions: contextOptions.geolocation ? ['geolocation'] : [],
      storageState: member ? buildStorageState(stack.appUrl, member) : undefined,
      ...contextOptions,
    });
    contexts.push(context);
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack));

    const page = await context.newPage();
    await page.goto(path);
    return page;
  });

  await Promise.all(contexts.map((context) => context.close()));
  expect(pageErrors).toEqual([]);
}
