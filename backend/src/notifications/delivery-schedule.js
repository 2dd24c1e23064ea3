/**
 * A mail or SMS that is owed is a due time on its row. A job claims the row by moving that time to
 * `getRetryTime`, and clears it after sending. If the send fails or the worker dies, the time passes
 * and a sweep enqueues a new job, so recovery never waits for the old job's lock.
 */
import { addMinutes } from 'date-fns/addMinutes';

export const SWEEP_BATCH_SIZE = 5000;

// Longer than a send can take before its timeouts end it, so that attempts never overlap.
export const RETRY_DELAY_MINUTES = 2;

export function getRetryTime(now) {
  return addMinutes(now, RETRY_DELAY_MINUTES);
}
