import { SetMetadata } from '@nestjs/common';

export const SAFE_TO_RERUN_METADATA = Symbol('safeToRerun');

/**
 * Marks a write whose second run is harmless, or is refused with a 404 or 409. A prompt retry under
 * the same Idempotency-Key then runs it again if the first run's outcome is unknown.
 */
export function SafeToRerun() {
  return SetMetadata(SAFE_TO_RERUN_METADATA, true);
}
