import { getCalendarDate } from './calendar-dates.js';

export const IDENTITY_LINK_TTL_MINUTES = 30;
export const IDENTITY_ATTEMPTS_PER_DAY = 3;
export const IDENTITY_IMAGE_RETENTION_DAYS = 30;
export const MINIMUM_AGE = 18;

/** `imageKinds` is in capture order. `readableKind` has the barcode or the machine-readable zone. */
export const DOCUMENT_TYPES = {
  license: {
    label: 'US driver’s license or state ID',
    imageKinds: ['front', 'back'],
    readableKind: 'back',
  },
  passport: { label: 'Passport', imageKinds: ['photo_page'], readableKind: 'photo_page' },
};

export const IDENTITY_IMAGE_LABELS = {
  front: 'Front',
  back: 'Back',
  photo_page: 'Photo page',
  selfie: 'Selfie',
};

/** `label` is for staff and `message` for the member. */
export const REJECTION_REASONS = {
  unclear_photos: {
    label: 'The photos are unclear',
    message: 'We couldn’t make out your photos. Take new ones in good light, without glare.',
  },
  face_mismatch: {
    label: 'The selfie does not match',
    message: 'We couldn’t match your selfie to the photo on your ID.',
  },
  details_mismatch: {
    label: 'The details do not match',
    message: 'The details on your ID don’t match each other or the name on your profile.',
  },
  document_expired: {
    label: 'The document has expired',
    message: 'That ID has expired. Try again with one that’s still valid.',
  },
  under_age: {
    label: `The holder is under ${MINIMUM_AGE}`,
    message: `You must be at least ${MINIMUM_AGE} to rent or host on Stowhood.`,
  },
  duplicate_document: {
    label: 'Another account uses the document',
    message: 'That ID is already used by another Stowhood account.',
  },
  document_not_accepted: {
    label: 'The document is not acceptable',
    message: 'We can’t accept that document.',
  },
};

export const REVIEW_FLAGS = {
  duplicate_document: { label: 'ID used by another account', tone: 'bad' },
  member_suspended: { label: 'Member is suspended', tone: 'bad' },
  unreadable: { label: 'ID could not be read', tone: 'caution' },
  name_mismatch: { label: 'Name differs from profile', tone: 'caution' },
  previously_rejected: { label: 'Has a rejected check', tone: 'caution' },
};

export const IDENTITY_RULES = {
  rejectionNote: { label: 'Note to the member', maxLength: 300 },
  fullName: { label: 'Name', minLength: 2, maxLength: 120 },
  documentNumber: {
    label: 'Document number',
    minLength: 4,
    maxLength: 25,
    pattern: /^[a-z\d][a-z\d *-]+$/i,
    patternMessage: 'Enter the number as it is printed, in letters and digits.',
  },
};

/** Today in the last US state to reach it, so that no ID expires and no one comes of age early. */
export function getEligibilityDate(instant) {
  return getCalendarDate(instant, 'Pacific/Honolulu');
}

/** Returns the key in REJECTION_REASONS that a document's dates call for on `today`, or null. */
export function findIneligibilityReason({ birthDate, expiryDate }, today) {
  const adulthoodDate = `${Number(birthDate.slice(0, 4)) + MINIMUM_AGE}${birthDate.slice(4)}`;
  if (adulthoodDate > today) return 'under_age';
  return expiryDate < today ? 'document_expired' : null;
}

/** A display name is often a first name or has an initial, so one shared word is a match. */
export function doNamesMatch(displayName, documentName) {
  const documentWords = splitName(documentName);
  return splitName(displayName).some((word) => documentWords.includes(word));
}

// Barcodes and passport zones hold names without accents or apostrophes.
function splitName(name) {
  const plainName = name.normalize('NFD').replace(/['’]|[\u0300-\u036f]/g, '');
  return plainName.toUpperCase().match(/[A-Z]{2,}/g) ?? [];
}

/** The statuses of a check that reached staff or was decided. */
export const STAFF_VISIBLE_CHECK_STATUSES = ['in_review', 'verified', 'rejected'];
