export const CODE_LENGTH = 6;
export const CODE_TTL_MINUTES = 10;
export const CODE_MAX_ATTEMPTS = 5;
export const CODE_RESEND_SECONDS = 30;
export const SESSION_IDLE_DAYS = 90;

/** Raising it makes every member accept the terms and the privacy notice again. */
export const TERMS_VERSION = 1;
export const TERMS_EFFECTIVE_DATE = '2027-01-08';

export const DELETED_MEMBER_NAME = 'Former member';

export const ACCOUNT_RULES = {
  email: {
    label: 'E-mail address',
    minLength: 1,
    maxLength: 254,
    pattern: /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/i,
    patternMessage: 'Enter an e-mail address like name@example.com.',
  },
  phone: { label: 'Phone number', minLength: 1, maxLength: 40 },
  code: {
    label: 'Code',
    minLength: 1,
    maxLength: 20,
    pattern: new RegExp(`^\\d{${CODE_LENGTH}}$`),
    patternMessage: `Enter the ${CODE_LENGTH}-digit code.`,
  },
  displayName: { label: 'Name', minLength: 2, maxLength: 40 },
  city: { label: 'City', minLength: 2, maxLength: 100 },
  bio: { label: 'About you', maxLength: 300 },
  deviceName: { label: 'Device name', maxLength: 80 },
};

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

export function hasAcceptedCurrentTerms(user) {
  return user.termsVersion === TERMS_VERSION;
}

export function isFullyVerified(user) {
  return user.idVerified && user.phoneVerified;
}
