/**
 * A pending mail or SMS is a due time on its row. A worker claims the row by moving that time to
 * `getRetryTime`, and clears it after sending. If the send fails or the worker exits, the time passes
 * and a sweep sends it. Sweeps enqueue no jobs, so an outage does not fill the job queue.
 */
import { addMinutes } from 'date-fns/addMinutes';

// Longer than a send can take before its timeouts end it, so that attempts never overlap.
export const RETRY_DELAY_MINUTES = 2;

export function getRetryTime(now) {
  return addMinutes(now, RETRY_DELAY_MINUTES);
}
