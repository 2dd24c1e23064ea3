import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'];
const FAILING_IMPACTS = ['serious', 'critical'];
// Longer than the app's debounces and image fades.
const IDLE_INTERVAL_MS = 400;

// Runs in the page.
function isPageRendered() {
  const indicators = [...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])')];
  return (
    document.body.innerText.trim() !== '' &&
    document.fonts.status === 'loaded' &&
    !indicators.some((indicator) => indicator.checkVisibility()) &&
    [...document.images].every((image) => image.complete || image.loading === 'lazy')
  );
}

// Runs in the page. Changes of viewport and color scheme take effect with the next frame.
function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Resolves once `page` is rendered and has sent no request for IDLE_INTERVAL_MS. */
async function waitUntilIdle(page) {
  const requests = await page.requests();
  await Promise.all(requests.map((request) => request.response()));
  await page.waitForFunction(isPageRendered, undefined, { polling: 100 });
  await page.evaluate(waitForNextFrame);
  await page.waitForTimeout(IDLE_INTERVAL_MS);
  await page.evaluate(waitForNextFrame);
  if ((await page.requests()).at(-1) !== requests.at(-1)) await waitUntilIdle(page);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // No screen has a cross-origin frame, and the default mode opens a second page for each run.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/**
 * Writes `<name>.<color scheme>.<width>x<height>.png` for each color scheme and viewport. Resolves
 * to the serious accessibility violations in both color schemes, at the first of `viewports`.
 */
export async function captureScreen(page, name, viewports) {
  const violations = new Set();
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle(page);
      const fileName = `${name}.${colorScheme}.${viewport.width}x${viewport.height}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        animations: 'disabled',
      });

      if (viewport !== viewports[0]) continue;
      for (const violation of await findSeriousViolations(page)) violations.add(violation);
    }
  }
  await page.setViewportSize(viewports[0]);
  return [...violations];
}
