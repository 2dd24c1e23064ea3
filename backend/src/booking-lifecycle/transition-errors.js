import { ConflictError, ForbiddenError } from '../http/api-errors.js';

const STATUS_MESSAGES = {
  requested: 'This request is still waiting for the host.',
  approved: 'This request was approved and its payment is under way.',
  active: 'This rental is already active.',
  ending: 'This rental is already ending.',
  completed: 'This rental is over.',
  cancelled: 'This booking was cancelled.',
  declined: 'This request was declined.',
};
const REQUIRED_ROLES = { approve: 'host', decline: 'host', pay: 'renter' };

/** Explains why the lifecycle table has no transition for `event` by `actor` from `state`. */
export function buildTransitionError(state, event, actor) {
  const requiredRole = REQUIRED_ROLES[event];
  if (requiredRole && actor !== requiredRole) {
    return new ForbiddenError('wrong_role', `Only the ${requiredRole} can do that.`);
  }
  if (state.isExpired) return new ConflictError('request_expired', 'This request has expired.');

  if (state.status === 'active' && event === 'cancel') {
    return new ConflictError('rental_started', 'This rental has started. You can end it instead.');
  }
  if (state.status === 'active' && event === 'pay') {
    return state.isChargePending
      ? new ConflictError('payment_pending', 'A payment is already under way.')
      : new ConflictError('nothing_due', 'Nothing is due on this rental.');
  }
  return new ConflictError('wrong_status', STATUS_MESSAGES[state.status]);
}
