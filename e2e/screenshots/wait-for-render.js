// Longer than the app's debounces and image fades, and than the map's debounce after a resize.
const DEBOUNCE_INTERVAL_MS = 400;
const LAYOUT_INTERVAL_MS = 50;

// Runs in the page.
function isPageRendered() {
  const indicators = [...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])')];
  return (
    document.body.innerText.trim() !== '' &&
    document.fonts.status === 'loaded' &&
    !indicators.some((indicator) => indicator.checkVisibility()) &&
    !document.getAnimations().some((animation) => animation instanceof CSSTransition) &&
    [...document.images].every((image) => image.complete || image.loading === 'lazy')
  );
}

// Runs in the page. Changes of viewport and color scheme take effect with the next frame.
function waitAfterFrame(intervalMs) {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, intervalMs)));
}

/** Resolves once `page` is rendered and has sent no request for `intervalMs`. */
export async function waitUntilIdle(page, intervalMs = DEBOUNCE_INTERVAL_MS) {
  const requests = await page.requests();
  await Promise.all(requests.map((request) => request.response()));
  await page.evaluate(waitAfterFrame, intervalMs);
  await page.waitForFunction(isPageRendered, undefined, { polling: 100 });
  if ((await page.requests()).at(-1) !== requests.at(-1)) await waitUntilIdle(page);
}

/** Resolves once `page` has applied a change of viewport or color scheme. */
export async function waitForLayout(page) {
  const hasMap = await page.locator('.leaflet-container:visible').first().isVisible();
  await waitUntilIdle(page, hasMap ? DEBOUNCE_INTERVAL_MS : LAYOUT_INTERVAL_MS);
}

/** For a loading state, whose requests never finish. */
export function waitForPaint(page) {
  return page.evaluate(waitAfterFrame, DEBOUNCE_INTERVAL_MS);
}
