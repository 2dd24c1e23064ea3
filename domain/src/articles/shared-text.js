/** Text that several articles state, and that must read the same in each. */
import { TERMS_EFFECTIVE_DATE, TERMS_VERSION } from '../account.js';
import { formatCalendarDate } from '../calendar-dates.js';
import { HOST_GUARANTEE_CENTS } from '../claim-rules.js';
import { formatPrice } from '../money.js';

export const LEGAL_EDITION = `Version ${TERMS_VERSION} · Effective ${formatCalendarDate(TERMS_EFFECTIVE_DATE)}`;

export const GUARANTEE_AMOUNT = formatPrice(HOST_GUARANTEE_CENTS);

export const GUARANTEE_EXCLUSIONS = [
  'Normal wear of the space, and damage that was there before the rental',
  'Damage by the host, their household or their guests',
  'Damage by a prohibited item that the host knew was there',
  'Storage that was arranged or paid for outside Stowhood',
];

export const PLAN_EXCLUSIONS = [
  'Prohibited items, and items that the request didn’t describe',
  'Cash, securities, jewelry and lost data',
  'Rust, mold, mechanical failure and other gradual wear',
  'Damage on the way to or from the space, or by the renter or their helpers',
];
