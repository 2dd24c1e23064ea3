import { hasAcceptedCurrentTerms, isFullyVerified } from '@stowhood/domain/account';
import { ForbiddenError } from '../http/api-errors.js';

export function assertNotSuspended(user) {
  if (user.status !== 'active') {
    throw new ForbiddenError(
      'account_suspended',
      'You can’t do this while your account is suspended.',
    );
  }
}

/** Required to message, react, request, approve and publish. */
export function assertGoodStanding(user) {
  assertNotSuspended(user);
  if (!hasAcceptedCurrentTerms(user)) {
    throw new ForbiddenError('terms_required', 'Accept the current terms of service to continue.');
  }
}

/** Required to request and publish. */
export function assertVerified(user) {
  if (!isFullyVerified(user)) {
    throw new ForbiddenError('verification_required', 'Verify your ID and phone number first.');
  }
}
