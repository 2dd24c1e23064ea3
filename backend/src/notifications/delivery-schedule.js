/**
 * A pending mail or SMS is a due time on its row. A worker claims the row by moving that time to
 * `getClaimExpiry`, so a sweep sends it if the worker exits. After the send, the worker clears the
 * time or sets `findRetryTime`. Sweeps enqueue no jobs, so an outage does not fill the job queue.
 */
import { addMinutes } from 'date-fns/addMinutes';

// Longer than a send can take before its timeouts end it, so that attempts never overlap.
export const MIN_RETRY_DELAY_MINUTES = 2;
export const MAX_RETRY_DELAY_MINUTES = 60;
// About 4 days, which is as long as mail servers usually retry.
export const MAX_DELIVERY_ATTEMPTS = 100;

export function getClaimExpiry(now) {
  return addMinutes(now, MIN_RETRY_DELAY_MINUTES);
}

/** Backs off exponentially. Returns null when `attemptCount` has reached the limit. */
export function findRetryTime(now, attemptCount) {
  if (attemptCount >= MAX_DELIVERY_ATTEMPTS) return null;
  const delayMinutes = MIN_RETRY_DELAY_MINUTES * 2 ** (attemptCount - 1);
  return addMinutes(now, Math.min(delayMinutes, MAX_RETRY_DELAY_MINUTES));
}
