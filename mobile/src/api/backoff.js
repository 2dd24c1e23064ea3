import { onlineManager } from '@tanstack/react-query';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Exponential, with jitter so that clients do not all return at once after an outage. */
function computeBackoffMs(failureCount) {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return ceilingMs * (0.5 + Math.random() / 2);
}

export function waitUntilOnline() {
  if (onlineManager.isOnline()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = onlineManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves when an operation that has failed `failureCount` times in a row may be tried again. */
export async function waitBeforeRetry(failureCount) {
  await new Promise((resolve) => setTimeout(resolve, computeBackoffMs(failureCount)));
  await waitUntilOnline();
}
