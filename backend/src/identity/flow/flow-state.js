import { DOCUMENT_TYPES } from '@stowhood/domain/identity';

/**
 * Derives what the hosted page shows from `check` and its images. `imageKind` is the photo that the
 * check accepts next, if any; at the step 'unreadable' it is the one to retake.
 */
export function getFlowState(check) {
  if (check.status !== 'in_progress') return { step: 'finished' };
  if (!check.consentedAt) return { step: 'consent' };
  if (!check.documentType) return { step: 'document_type' };

  const { imageKinds, readableKind } = DOCUMENT_TYPES[check.documentType];
  const missingKind = imageKinds.find((kind) => !check.images.some((image) => image.kind === kind));
  if (missingKind) return { step: 'capture', imageKind: missingKind };

  if (check.readingStatus === 'pending') return { step: 'reading' };
  if (check.readingStatus === 'unreadable') return { step: 'unreadable', imageKind: readableKind };
  return { step: 'capture', imageKind: 'selfie' };
}
