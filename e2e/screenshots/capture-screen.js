import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

const FAILING_IMPACTS = ['serious', 'critical'];
// The axe rules whose result depends on the color scheme or the viewport.
const APPEARANCE_RULES = ['color-contrast', 'link-in-text-block', 'scrollable-region-focusable'];
const MIN_OVERFLOW_PX = 40;
const MAX_HEIGHT_PX = 4200;

// Runs in the page. The app scrolls inside elements, which Playwright's `fullPage` does not expand.
function measureOverflow() {
  const dialog = [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].at(-1);
  const scrollers = [...(dialog ?? document).querySelectorAll('*')].filter(
    (element) =>
      element.scrollHeight > element.clientHeight &&
      (element === document.scrollingElement || getComputedStyle(element).overflowY === 'auto'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

async function findSeriousViolations(page, axeOptions) {
  // Evaluating axe's source takes longer than running its rules, so each document gets it once.
  const hasAxe = await page.evaluate(() => 'axe' in window);
  const axeSource = hasAxe ? '/* already evaluated */' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // Preloading fetches the map's cross-origin style sheet, which logs a console error.
    .options({ resultTypes: ['violations'], preload: false, ...axeOptions })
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
 * Writes `<name>.<color scheme>.<width>x<height>.png` for each color scheme and viewport, and
 * `<name>.light.full.png` if the screen scrolls. Resolves to the serious accessibility violations.
 * `waitForRender()` runs after each change of viewport or color scheme.
 */
export async function captureScreen(page, { name, viewports, waitForRender }) {
  const [mainViewport] = viewports;

  async function saveImage(colorScheme, viewport, size = `${viewport.width}x${viewport.height}`) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForRender();
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${size}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled' });
  }

  for (const viewport of viewports) await saveImage('light', viewport);
  for (const viewport of viewports.toReversed()) await saveImage('dark', viewport);
  const darkViolations = await findSeriousViolations(page, { runOnly: APPEARANCE_RULES });

  const overflow = await page.evaluate(measureOverflow);
  if (overflow >= MIN_OVERFLOW_PX) {
    const height = Math.min(mainViewport.height + overflow, MAX_HEIGHT_PX);
    await saveImage('light', { ...mainViewport, height }, 'full');
  } else {
    await page.emulateMedia({ colorScheme: 'light' });
    await waitForRender();
  }
  const lightViolations = await findSeriousViolations(page);

  await page.setViewportSize(mainViewport);
  return [...new Set([...lightViolations, ...darkViolations])];
}
