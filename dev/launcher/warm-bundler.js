import pWaitFor from 'p-wait-for';

const POLL_INTERVAL_MS = 250;
const BUNDLE_PATH_PATTERN = /<script src="([^"]+\.bundle[^"]*)"/;

export function waitForBundler(bundlerUrl) {
  const isListening = () =>
    fetch(`${bundlerUrl}/status`).then(
      (response) => response.ok,
      () => false,
    );
  return pWaitFor(isListening, { interval: POLL_INTERVAL_MS });
}

/** Metro builds on the first request. Requesting the bundle here avoids a blank first page load. */
export async function warmWebBundle(bundlerUrl) {
  await waitForBundler(bundlerUrl);
  const page = await fetch(bundlerUrl);
  const [, bundlePath] = (await page.text()).match(BUNDLE_PATH_PATTERN);
  // With this header Metro streams its progress, so a slow build does not reach fetch's timeout.
  const headers = { Accept: 'multipart/mixed' };
  const bundleUrl = new URL(bundlePath, bundlerUrl);
  const progressStream = await fetch(bundleUrl, { headers });
  await progressStream.arrayBuffer();

  // Not fatal: Metro rebuilds as soon as the file is fixed.
  const { ok } = await fetch(bundleUrl, { method: 'HEAD' });
  if (!ok) console.warn('The app has a build error. Open it, and the error is printed here.');
}
